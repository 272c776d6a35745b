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
import { DATIVE, GENITIVE, type VerbGroup } from '../tree';
import {
  convertAcceptance,
  convertElapsedTime,
  convertFailedExperience,
  convertFailedSearch,
  convertHealth,
  convertPosition,
  convertSleepOnset,
  promoteAccidentalAgent,
  promoteHolder,
  promotePossessor,
} from './experiencer-rules';
import { IDIOM_RULES } from './idiom-rules';
import { convertFlavour, convertPrice, convertProduction } from './product-rules';
import type { Roles, Rule } from './roles';
import {
  convertAgeComparison,
  convertFeeling,
  convertMeasureQuestion,
  convertResultative,
  convertRuling,
  convertState,
  convertStateQuestion,
} from './state-rules';

/** The transitive verb for an intransitive one whose cause is in -થી. */
const CAUSATIVE_VERBS = parseTable(`
  happen, climb = cause; decrease = reduce; increase = increase; go bad = spoil; spread = spread
  improve = improve; remain = save; burn, get burnt = burn; heal = cure`);
/** The same for a verb with an adjective: યોગથી શરીર તંદુરસ્ત રહે છે, "yoga keeps the body healthy". */
const CAUSATIVE_COPULAS = parseTable('remain = keep; become = make');

/** તમાકુથી કેન્સર થાય છે, "tobacco causes cancer". */
function promoteCause(roles: Roles): Roles | undefined {
  const verbs = hasCategory(roles.predicate, 'adjective') ? CAUSATIVE_COPULAS : CAUSATIVE_VERBS;
  const verb = verbs.get(roles.verb);
  const cause = roles.adjuncts.find(
    (phrase) => phrase.marker === 'થી' && !isTime(phrase) && !isAnimate(phrase),
  );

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
  // કેટલા રૂપિયા થશે, "how many rupees will it be".
  if (subject.head.english === 'rupee')
    return { ...roles, verb: 'be', subject: undefined, predicate: subject };
  const isDefinite = subject.dependents.some(
    (other) => other.marker === GENITIVE || /^(this|that|which)$/.test(other.head.english),
  );
  return isDefinite ? undefined : { ...roles, verb: 'be', isExistential: true };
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
  if (!agent || (!features.isPassive && roles.verb !== 'happen')) return undefined;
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
    verb: roles.verb.replace('happen', 'do'),
    features: active,
    subject: removeMarker(agent),
    object: subject,
    adjuncts: removePhrases(adjuncts, agent),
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

/** બાળકોને બગીચામાં લઈ જાઓ: after લઈ જવું, a location in -માં is a destination. */
function convertLocativeDestination(roles: Roles): Roles | undefined {
  const destination = roles.adjuncts.find(
    ({ head, marker }) => marker === 'માં' && head.nounClass === 'location',
  );
  if (roles.verb !== 'take' || roles.features.vector !== 'જવું' || !destination) return undefined;
  const adjuncts = roles.adjuncts.map((phrase) =>
    phrase === destination ? { ...phrase, marker: 'સુધી' } : phrase,
  );
  return { ...roles, adjuncts };
}

/** પોલીસનું કહેવું છે કે, "the police say that". */
function promoteSpeaker(roles: Roles): Roles | undefined {
  const speaker = roles.adjuncts.findLast(({ marker }) => marker === GENITIVE);
  if (!speaker || roles.features.modality !== 'desire' || !/^(say|believe)$/.test(roles.verb))
    return undefined;
  const adjuncts = removePhrases(
    [...(roles.subject ? [roles.subject] : []), ...roles.adjuncts],
    speaker,
  );
  return {
    ...roles,
    subject: removeMarker(speaker),
    features: { ...roles.features, modality: undefined },
    adjuncts,
  };
}

/** મીઠું ઓછું ખાઓ, "eat less salt". */
function attachQuantity(roles: Roles): Roles | undefined {
  const { object, adjuncts } = roles;
  const quantity = adjuncts.at(-1);
  if (
    !object ||
    !quantity ||
    quantity.marker ||
    !/^(more|less|too much)$/.test(quantity.head.english)
  )
    return undefined;
  if (object.head.nounClass !== 'food' && object.head.nounClass !== 'substance') return undefined;
  if (
    object.dependents.some((other) => !hasCategory(other, 'adjective')) ||
    object.coordination ||
    /^(like|prefer)$/.test(roles.verb)
  )
    return undefined;
  const determiner = createPhrase({ ...quantity.head, category: 'determiner' });
  return {
    ...roles,
    object: { ...object, dependents: [determiner, ...object.dependents] },
    adjuncts: adjuncts.slice(0, -1),
  };
}

/** જતું રહેવું is "go away", not "keep going". */
function convertDeparture(roles: Roles): Roles | undefined {
  if (!/^(go|go out|come off)$/.test(roles.verb) || roles.features.catenative !== 'keep')
    return undefined;
  return {
    ...roles,
    verb: roles.verb === 'go' ? 'go away' : roles.verb,
    features: { ...roles.features, catenative: undefined },
  };
}

/** જવાની તૈયારીમાં છે, "is about to go". */
function convertImminence(roles: Roles): Roles | undefined {
  const noun = roles.adjuncts.find(({ head, marker }) => head.lemma === 'તૈયારી' && marker === 'માં');
  const [clause, ...others] = noun?.dependents ?? [];
  if (roles.verb !== 'be' || !clause?.verb || others.length > 0) return undefined;
  return { ...roles, verb: 'be about', adjuncts: [...removePhrases(roles.adjuncts, noun), clause] };
}

const RULES: Rule[] = [
  convertSleepOnset,
  promoteAccidentalAgent,
  promotePossessor,
  promoteHolder,
  convertAcceptance,
  convertFailedExperience,
  convertFailedSearch,
  convertPosition,
  convertAgeComparison,
  convertDeparture,
  convertImminence,
  promoteSpeaker,
  attachQuantity,
  convertStateQuestion,
  convertFeeling,
  convertDestination,
  convertLocativeDestination,
  convertResultative,
  convertInability,
  convertMeasureQuestion,
  convertProduction,
  convertFlavour,
  convertPrice,
  promoteCause,
  convertOccurrence,
  convertState,
  convertRuling,
  convertImpersonalNeed,
  promoteNamedPhrase,
  ...IDIOM_RULES,
  convertElapsedTime,
  convertHealth,
];

/** Applies the first rule for a construction that English builds around another subject or verb. */
export function restructureClause(roles: Roles, lemma: string): Roles {
  if (roles.features.nonFiniteForm) return roles;
  for (const rule of RULES) {
    const result = rule(roles, lemma);
    if (result) return result;
  }
  return roles;
}
