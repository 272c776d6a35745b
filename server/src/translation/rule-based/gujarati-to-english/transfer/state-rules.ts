import { parseWordSet } from '@/common/english/word-list';
import { parseTable } from '../../parse-table';
import { createPhrase, createWord, hasCategory, removeMarker, removePhrases } from '../phrases';
import { ERGATIVE, type Phrase } from '../tree';
import type { Roles } from './roles';

/** Nouns that, with the copula, English expresses as an adjective: ભીડ છે, "it is crowded". */
const STATE_ADJECTIVES = parseTable(`
  crowd = crowded; heat = hot; cold = cold; darkness = dark; wind = windy; noise = noisy
  peace = quiet; humidity = humid; sunlight = sunny`);

/** Nouns that, with the copula, say what is allowed, each with its participle. */
const RULING_PARTICIPLES = parseTable('ban, prohibition = prohibited; permission = allowed');

const MEASURED_PROPERTIES = parseWordSet(`
  age rate price number temperature speed length height weight distance population size`);

/** The verb whose passive describes the result of an intransitive one: આવેલું છે, "is located". */
const STATE_VERBS = parseTable('come = locate; become = make; join = connect');

const FEELINGS = parseWordSet(`
  hungry thirsty tired cold hot afraid dizzy bored angry late worried glad sorry surprised sick
  shy lonely nervous jealous proud lazy sleepy shocked`);

const AGE_ADJECTIVES = parseTable('મોટું = old; નાનું = young');

function createAdjective(english: string, dependents: Phrase[] = []): Phrase {
  return createPhrase(createWord(english, 'adjective'), dependents);
}

/** બજારમાં બહુ ભીડ છે, "the market is very crowded". */
export function convertState(roles: Roles): Roles | undefined {
  const { verb, subject, predicate, adjuncts } = roles;
  const adjective = STATE_ADJECTIVES.get(subject?.head.english ?? '');
  if (verb !== 'be' || predicate || !subject || !adjective) return undefined;
  if (!subject.dependents.every((other) => hasCategory(other, 'determiner'))) return undefined;
  const degrees = subject.dependents.map(({ head }) => {
    const english = head.english
      .replace('a lot of', 'very')
      .replace(' much', '')
      .replace('some', 'a little');
    return createPhrase({ ...head, category: 'degree', english });
  });
  const location =
    adjective === 'crowded'
      ? adjuncts.findLast(({ marker }) => marker === 'માં' || marker === 'પર')
      : undefined;
  return {
    ...roles,
    isExistential: false,
    subject: location
      ? removeMarker(location)
      : createPhrase(createWord('', 'pronoun', { english: 'it' })),
    predicate: createAdjective(adjective, degrees),
    adjuncts: removePhrases(adjuncts, location),
  };
}

/** થેલીઓ પર પ્રતિબંધ છે, "bags are prohibited". */
export function convertRuling(roles: Roles): Roles | undefined {
  const { verb, subject, predicate, adjuncts } = roles;
  const participle = RULING_PARTICIPLES.get(subject?.head.english ?? '');
  if (verb !== 'be' || predicate || !subject || !participle) return undefined;
  const topic =
    subject.dependents.find(({ isAttributive }) => isAttributive) ??
    adjuncts.findLast(({ marker }) => marker === 'પર');
  if (!topic) return undefined;
  const gerund = topic.verb && { ...topic.verb, nonFiniteForm: 'gerund' as const };
  const strictness = subject.dependents.some((other) => hasCategory(other, 'adjective'))
    ? 'strictly '
    : '';
  return {
    ...roles,
    isExistential: false,
    subject: { ...removeMarker(topic), verb: gerund },
    predicate: createPhrase(createWord(strictness + participle, 'adverb')),
    adjuncts: removePhrases(adjuncts, topic),
  };
}

/** ખુરશી તૂટેલી છે is "is broken", and ગાય બેઠી છે is "is sitting". */
export function convertResultative(roles: Roles): Roles | undefined {
  const { verb, features, subject, object } = roles;
  if (!features.isResultative || !subject || object || subject.head.marker === ERGATIVE)
    return undefined;
  const state = { ...features, isPerfect: false };
  if (/^(sit|sleep|lie|hang)/.test(verb))
    return { ...roles, features: { ...state, isProgressive: true } };
  const isEvent = features.isPassive
    ? !roles.isUncertain
    : /^(happen|be\b|get|go|increase|decrease|start|begin|end)/.test(verb);
  if (isEvent || (subject.head.nounClass === 'person' && !features.isPassive)) return undefined;
  return {
    ...roles,
    verb: STATE_VERBS.get(verb) ?? verb,
    features: { ...state, isPassive: true },
    isUncertain: false,
  };
}

/** બહુ ભૂખ લાગી છે is the present state "am very hungry". */
export function convertFeeling(roles: Roles): Roles | undefined {
  const [, copula, adjective] = /^(be|feel|get) ([a-z]+)$/.exec(roles.verb) ?? [];
  if (!adjective || !FEELINGS.has(adjective)) return undefined;
  const degree = roles.adjuncts.find(({ head }) => /^(a lot|a little)$/.test(head.english));
  const verb = degree
    ? `${copula} ${degree.head.english.replace('a lot', 'very')} ${adjective}`
    : roles.verb;
  return {
    ...roles,
    verb,
    features: { ...roles.features, isPerfect: roles.features.isPerfect && copula === 'get' },
    adjuncts: removePhrases(roles.adjuncts, degree),
  };
}

/** With a bare copula, કેમ is "how": તબિયત કેમ છે. */
export function convertStateQuestion(roles: Roles): Roles | undefined {
  const question = roles.adjuncts.at(-1);
  if (
    roles.verb !== 'be' ||
    roles.predicate ||
    question?.head.lemma !== 'કેમ' ||
    roles.features.isNegative
  )
    return undefined;
  const predicate = { ...question, head: { ...question.head, english: 'how' } };
  return {
    ...roles,
    predicate,
    isExistential: false,
    adjuncts: removePhrases(roles.adjuncts, question),
  };
}

/** ઉંમર કેટલી છે asks "what", not "how much". */
export function convertMeasureQuestion(roles: Roles): Roles | undefined {
  const { subject, predicate } = roles;
  if (
    predicate?.head.english !== 'how much' ||
    !MEASURED_PROPERTIES.has(subject?.head.english ?? '')
  )
    return undefined;
  return { ...roles, predicate: { ...predicate, head: { ...predicate.head, english: 'what' } } };
}

/** Between persons, મોટું and નાનું compare age: મારાથી મોટો, "older than me". */
export function convertAgeComparison(roles: Roles): Roles | undefined {
  const { subject, predicate, adjuncts } = roles;
  const english = AGE_ADJECTIVES.get(predicate?.head.lemma ?? '');
  const comparesPersons = adjuncts.some(
    (phrase) => phrase.marker.startsWith('કરતા') && phrase.head.nounClass === 'person',
  );
  if (!predicate || !english || !comparesPersons || subject?.head.nounClass !== 'person')
    return undefined;
  return { ...roles, predicate: { ...predicate, head: { ...predicate.head, english } } };
}
