import { parseTable } from '../../parse-table';
import {
  createPhrase,
  createWord,
  hasCategory,
  isAnimate,
  isPersonalPronoun,
  isQuestionPhrase,
  isTime,
  removeMarker,
  removePhrases,
} from '../phrases';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type VerbGroup } from '../tree';
import type { Roles } from './roles';
import { parseWordSet } from '@/common/english/word-list';

/** Returns new roles where the rule applies. */
type Rule = (roles: Roles) => Roles | undefined;

/** The transitive verb for an intransitive one whose cause is in -થી. */
const CAUSATIVE_VERBS = parseTable('happen, climb = cause; decrease = reduce; increase = increase');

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
  hungry thirsty tired cold hot afraid dizzy bored angry late worried glad sorry surprised sick`);

function createAdjective(english: string, dependents: Phrase[] = []): Phrase {
  return createPhrase(createWord(english, 'adjective'), dependents);
}

/** તમાકુથી કેન્સર થાય છે, "tobacco causes cancer". */
function promoteCause(roles: Roles): Roles | undefined {
  const verb = CAUSATIVE_VERBS.get(roles.verb);
  const cause = roles.adjuncts.find((phrase) => phrase.marker === 'થી' && !isTime(phrase));

  if (!verb || !cause || !roles.subject || roles.object || hasCategory(cause, 'name', 'adverb'))
    return undefined;
  if (isAnimate(roles.subject) || hasCategory(roles.subject, 'pronoun')) return undefined;
  const subject = cause.verb
    ? { ...removeMarker(cause), verb: { ...cause.verb, nonFiniteForm: 'gerund' as const } }
    : removeMarker(cause);
  return {
    ...roles,
    verb,
    subject,
    object: roles.subject,
    adjuncts: removePhrases(roles.adjuncts, cause),
  };
}

/** ગેરસમજ થઈ, "there was a misunderstanding". */
function convertOccurrence(roles: Roles): Roles | undefined {
  const { verb, subject } = roles;
  if (
    verb !== 'happen' ||
    roles.adjuncts.some(isQuestionPhrase) ||
    !subject ||
    !hasCategory(subject, 'noun')
  )
    return undefined;
  const isDefinite = subject.dependents.some(
    (other) => other.marker === GENITIVE || /^(this|that|which)$/.test(other.head.english),
  );
  return isDefinite ? undefined : { ...roles, verb: 'be', isExistential: true };
}

/** બજારમાં બહુ ભીડ છે, "the market is very crowded". */
function convertState(roles: Roles): Roles | undefined {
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
      ? adjuncts.find(({ marker }) => marker === 'માં' || marker === 'પર')
      : undefined;
  return {
    ...roles,
    isExistential: false,
    subject: location && removeMarker(location),
    predicate: createAdjective(adjective, degrees),
    adjuncts: removePhrases(adjuncts, location),
  };
}

/** થેલીઓ પર પ્રતિબંધ છે, "bags are prohibited". */
function convertRuling(roles: Roles): Roles | undefined {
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

/** Without an experiencer, જરૂર નથી is "there is no need". */
function convertImpersonalNeed(roles: Roles): Roles | undefined {
  const { verb, subject, object, features } = roles;
  if (
    verb !== 'need' ||
    subject ||
    !object ||
    !features.isNegative ||
    (!object.verb && object.head.marker === '')
  )
    return undefined;
  const need = createPhrase(createWord('જરૂર', 'noun', { english: 'need' }), [
    { ...object, marker: object.verb ? '' : GENITIVE, isAttributive: true },
  ]);
  return { ...roles, verb: 'be', subject: need, object: undefined, isExistential: true };
}

/** આને શું કહેવાય, "what is this called". */
function promoteNamedPhrase(roles: Roles): Roles | undefined {
  const named = roles.adjuncts.find(({ marker }) => marker === DATIVE);
  if (!named || !/^be (called|considered|known)$/.test(roles.verb)) return undefined;
  return {
    ...roles,
    subject: removeMarker(named),
    predicate: roles.subject ?? roles.predicate,
    adjuncts: removePhrases(roles.adjuncts, named),
  };
}

/** મારાથી ઊંચકાતું નથી, "I cannot lift it". */
function convertInability(roles: Roles): Roles | undefined {
  const { features, subject, adjuncts } = roles;
  const agent = adjuncts.find(
    (phrase) => phrase.marker === 'થી' && isPersonalPronoun(phrase) && phrase.head.english !== 'he',
  );
  if (!agent || !features.isPassive) return undefined;
  const active: VerbGroup = {
    ...features,
    isPassive: false,
    ...(features.isNegative && {
      modality: 'ability',
      tense: features.tense === 'past' ? 'past' : 'present',
    }),
  };
  return {
    ...roles,
    features: active,
    subject: removeMarker(agent),
    object: subject,
    adjuncts: removePhrases(adjuncts, agent),
  };
}

/** ઉંમર કેટલી છે asks "what", not "how much". */
function convertMeasureQuestion(roles: Roles): Roles | undefined {
  const { subject, predicate } = roles;
  if (
    predicate?.head.english !== 'how much' ||
    !MEASURED_PROPERTIES.has(subject?.head.english ?? '')
  )
    return undefined;
  return { ...roles, predicate: { ...predicate, head: { ...predicate.head, english: 'what' } } };
}

/** ખુરશી તૂટેલી છે is "is broken", and ગાય બેઠી છે is "is sitting". */
function convertResultative(roles: Roles): Roles | undefined {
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

/** મને સ્ટેશન લઈ જાઓ: the dative is the object, and the bare noun is a destination. */
function convertDestination(roles: Roles): Roles | undefined {
  const { verb, object, indirectObject, adjuncts } = roles;
  const isPlace =
    object &&
    (object.head.nounClass === 'location' || (hasCategory(object, 'name') && !isAnimate(object)));
  if (!/^(take|bring|drop|send)$/.test(verb) || !indirectObject || !isPlace) return undefined;
  return {
    ...roles,
    object: indirectObject,
    indirectObject: undefined,
    adjuncts: [...adjuncts, { ...object, marker: DATIVE }],
  };
}

/** With a bare copula, કેમ is "how": તબિયત કેમ છે. */
function convertStateQuestion(roles: Roles): Roles | undefined {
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

/** બહુ ભૂખ લાગી છે is the present state "am very hungry". */
function convertFeeling(roles: Roles): Roles | undefined {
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

const RULES: Rule[] = [
  convertStateQuestion,
  convertFeeling,
  convertDestination,
  convertResultative,
  convertInability,
  convertMeasureQuestion,
  promoteCause,
  convertOccurrence,
  convertState,
  convertRuling,
  convertImpersonalNeed,
  promoteNamedPhrase,
];

/** Applies the first rule for a construction that English builds around another subject or verb. */
export function restructureClause(roles: Roles): Roles {
  if (roles.features.nonFiniteForm) return roles;
  for (const rule of RULES) {
    const result = rule(roles);
    if (result) return result;
  }
  return roles;
}
