import { parseWordSet } from '@/common/english/word-list';
import { parseTable } from '../../parse-table';
import {
  createPhrase,
  createWord,
  findOwner,
  hasCategory,
  isAnimate,
  isDuration,
  isPersonalPronoun,
  removeMarker,
  removePhrases,
} from '../phrases';
import { DATIVE, GENITIVE } from '../tree';
import type { Roles } from './roles';

/** The transitive verb for an accident whose agent is in -થી. */
const ACCIDENT_VERBS = parseTable(`
  break = break; fall, fall down = drop; get lost = lose; tear = tear; spill = spill
  get burnt, burn = burn; be left = forget`);

/** The verb that takes the possessor of the Gujarati subject as its subject. */
const POSSESSOR_VERBS = parseTable(
  'get lost, be lost = lose; be sprained = sprain; be missed = miss; be left = leave',
);

/** Events that their possessor undergoes: તેની સર્જરી થઈ, "he had a surgery". */
const UNDERGONE_EVENTS = parseWordSet(`
  surgery accident quarrel fight delivery check-up test interview argument miscarriage fracture`);

/** Experiences whose negation is an inability, each with the verb after "cannot". */
const INABILITY_VERBS = parseTable(
  'feel sleepy = sleep; believe = believe; see = see; hear = hear',
);
const INABILITY_LEMMAS = parseWordSet('આવવું થવું દેખાવું સંભળાવું');

/** મારાથી ગ્લાસ તૂટી ગયો, "I broke the glass". */
export function promoteAccidentalAgent(roles: Roles): Roles | undefined {
  const { subject, object, adjuncts } = roles;
  const agent = adjuncts.find((phrase) => phrase.marker === 'થી' && isPersonalPronoun(phrase));
  if (!agent || object) return undefined;
  const promoted = {
    ...roles,
    subject: removeMarker(agent),
    adjuncts: removePhrases(adjuncts, agent),
  };
  if (roles.verb === 'make a mistake' && !subject) return promoted;
  const verb = ACCIDENT_VERBS.get(roles.verb);
  return verb && subject ? { ...promoted, verb, object: subject } : undefined;
}

/** મારી ચાવી ખોવાઈ ગઈ, "I lost my key". */
export function promotePossessor(roles: Roles): Roles | undefined {
  const { subject, object } = roles;
  const owner = findOwner(subject);
  if (!subject || !owner || object || isAnimate(subject)) return undefined;
  const event = { ...subject, dependents: removePhrases(subject.dependents, owner) };
  if (/^(happen|take place)$/.test(roles.verb) && UNDERGONE_EVENTS.has(subject.head.english))
    return { ...roles, verb: 'have', subject: removeMarker(owner), object: event };
  const verb = POSSESSOR_VERBS.get(roles.verb);
  if (!verb || (verb === 'leave' && roles.adjuncts.length === 0)) return undefined;
  const features = { ...roles.features, isPassive: false };
  const possession = isPersonalPronoun(owner) ? subject : event;
  return { ...roles, verb, features, subject: removeMarker(owner), object: possession };
}

/** અમારી પાસે દૂધ ખલાસ થઈ ગયું, "we ran out of milk". */
export function promoteHolder(roles: Roles): Roles | undefined {
  const { verb, subject, adjuncts } = roles;
  const holder = adjuncts.find((phrase) => phrase.marker === 'પાસે' && isAnimate(phrase));
  if (!/^(run out|remain)$/.test(verb) || !holder || !subject || roles.predicate) return undefined;
  return {
    ...roles,
    ...(verb === 'remain'
      ? { verb: 'have', resultVerb: 'left', features: { ...roles.features, isPerfect: false } }
      : { verb: 'run out of' }),
    subject: removeMarker(holder),
    object: subject,
    adjuncts: removePhrases(adjuncts, holder),
  };
}

/** મને ચા ચાલશે, "tea is fine for me". */
export function convertAcceptance(roles: Roles, lemma: string): Roles | undefined {
  const { subject, indirectObject, adjuncts, features } = roles;
  const dative = adjuncts.find(({ marker, verb }) => marker === DATIVE && !verb);
  const experiencer = dative ?? indirectObject;
  if (lemma !== 'ચાલવું' || features.tense !== 'future' || !experiencer || !isAnimate(experiencer))
    return undefined;
  return {
    ...roles,
    verb: 'be',
    features: { ...features, tense: 'present' },
    subject: subject ?? roles.object,
    object: undefined,
    indirectObject: undefined,
    predicate: createPhrase(createWord('', 'adjective', { english: 'fine' })),
    adjuncts: [...removePhrases(adjuncts, dative), { ...experiencer, marker: 'માટે' }],
  };
}

/** મને ઊંઘ આવતી નથી, "I cannot sleep". */
export function convertFailedExperience(roles: Roles, lemma: string): Roles | undefined {
  const { features } = roles;
  const verb = INABILITY_VERBS.get(roles.verb);
  const isPlainDenial = features.isNegative && !features.modality && features.tense !== 'future';
  if (!verb || !isPlainDenial || !INABILITY_LEMMAS.has(lemma)) return undefined;
  return { ...roles, verb, features: { ...features, modality: 'ability', isPerfect: false } };
}

/** With a vector verb, ઊંઘ આવવું is "fall asleep". */
export function convertSleepOnset(roles: Roles): Roles | undefined {
  return roles.verb === 'feel sleepy' && roles.features.vector
    ? { ...roles, verb: 'fall asleep' }
    : undefined;
}

/** મારી ચાવી મળતી નથી, "I cannot find my key". */
export function convertFailedSearch(roles: Roles, lemma: string): Roles | undefined {
  const { verb, subject, features } = roles;
  const isPlainDenial = features.isNegative && !features.modality && features.tense === 'present';
  if (!/^(મળવું|જડવું)$/.test(lemma) || !isPlainDenial || features.isPerfect) return undefined;
  const search = {
    ...roles,
    verb: 'find',
    features: { ...features, modality: 'ability' as const },
  };
  if (verb === 'find') return search;
  const owner = findOwner(subject);
  if (verb !== 'be available' || !owner || !isPersonalPronoun(owner)) return undefined;
  return { ...search, subject: removeMarker(owner), object: subject };
}

/** ચાવી ટેબલ પર પડી છે, "the key is lying on the table". */
export function convertPosition(roles: Roles): Roles | undefined {
  const { verb, subject, features, adjuncts } = roles;
  const hasLocation = adjuncts.some(
    ({ marker, head }) =>
      /^(પર|માં|નીચે|પાસે)$/.test(marker) || /^(here|there|where)$/.test(head.english),
  );
  const hasSource = adjuncts.some(({ marker }) => marker.endsWith('થી'));
  if (verb !== 'fall' || !features.isPerfect || features.vector || !hasLocation || hasSource)
    return undefined;
  if (!subject || !hasCategory(subject, 'noun') || isAnimate(subject)) return undefined;
  return { ...roles, verb: 'be lying', features: { ...features, isPerfect: false } };
}

/** લગ્નને દસ વર્ષ થયાં is "it has been ten years since the wedding", and an age after a person. */
export function convertElapsedTime(roles: Roles, lemma: string): Roles | undefined {
  const { verb, subject, object, adjuncts, features } = roles;
  const duration = adjuncts.find(
    (phrase) =>
      !phrase.marker &&
      isDuration(phrase) &&
      phrase.dependents.some((other) => hasCategory(other, 'numeral')),
  );
  const isElapsed = verb === 'have' || (verb === 'happen' && !subject);
  if (lemma !== 'થવું' || !isElapsed || !duration || object || !features.isPerfective)
    return undefined;
  const others = removePhrases(adjuncts, duration);
  const isAge = subject !== undefined && isAnimate(subject) && duration.head.english === 'year';
  const state = {
    ...roles,
    verb: 'be',
    features: { ...features, tense: 'present' as const, isPerfect: !isAge },
  };
  if (isAge) return { ...state, predicate: { ...duration, marker: GENITIVE }, adjuncts: others };
  return {
    ...state,
    subject: createPhrase(createWord('', 'pronoun', { english: 'it' })),
    predicate: duration,
    adjuncts: subject ? [...others, { ...subject, marker: DATIVE }] : others,
  };
}

/** મને સારું નથી, "I am not well". */
export function convertHealth(roles: Roles): Roles | undefined {
  const { verb, subject, predicate } = roles;
  if (verb !== 'be' || subject?.head.marker !== DATIVE || predicate?.head.english !== 'good')
    return undefined;
  return { ...roles, predicate: { ...predicate, head: { ...predicate.head, english: 'well' } } };
}
