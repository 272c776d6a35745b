import { parseWordSet } from '@/common/english/word-list';
import { parseTable } from '../../parse-table';
import {
  createPhrase,
  createWord,
  findOwner,
  hasCategory,
  isAnimate,
  removeMarker,
  removePhrases,
} from '../phrases';
import { BODY_PARTS } from '../tables/noun-classes';
import { DATIVE, GENITIVE, type Phrase } from '../tree';
import type { Roles, Rule } from './roles';

/** What is said of a person whose વાત has this quality. */
const JUDGEMENTS = parseTable('સાચું, બરાબર = right; ખોટું = wrong');

/** The predicate for an obligation without an agent: વેચવાનું છે, "is for sale". */
const OFFERS = parseTable('sell = for sale; rent out = for rent');

/** Verbs whose Gujarati passive has no subject: બેસાય, "one can sit". */
const IMPERSONAL_PASSIVE_VERBS = parseWordSet('sit go come stay live reach walk sleep stand swim');

function replaceEnglish(phrase: Phrase, english: string): Phrase {
  return { ...phrase, head: { ...phrase.head, english } };
}

/** તમને શું થયું, "what happened to you". */
function convertMishap(roles: Roles, lemma: string): Roles | undefined {
  const { verb, subject, object } = roles;
  if (lemma !== 'થવું' || verb !== 'have' || !subject || !object) return undefined;
  if (!/^(what|something)$/.test(object.head.english)) return undefined;
  return {
    ...roles,
    verb: 'happen',
    subject: roles.features.isNegative ? replaceEnglish(object, 'nothing') : object,
    features: { ...roles.features, isNegative: false },
    object: subject,
  };
}

function selectQuantifier({ head, dependents }: Phrase, noun: Phrase): string {
  const degree = dependents.at(-1)?.head.english;
  if (head.lemma !== 'ઓછું') return degree === 'a little' ? 'a little too much' : 'too much';
  const quantifier = noun.head.isPlural ? 'few' : 'little';
  if (degree === 'very') return `very ${quantifier}`;
  return noun.head.nounClass === 'food' ? `too ${quantifier}` : quantifier;
}

/** દાળમાં મીઠું વધારે છે, "there is too much salt in the dal". */
function convertAmount(roles: Roles): Roles | undefined {
  const { verb, predicate, adjuncts, features } = roles;
  const noun = verb === 'have' ? roles.object : roles.subject;
  if (!/^(be|have)$/.test(verb) || !noun || !predicate || features.isNegative) return undefined;
  const isScarce = predicate.head.lemma === 'ઓછું';
  const isIngredient = /^(food|substance)$/.test(noun.head.nounClass ?? '');
  const isCountable = verb === 'have' || (noun.head.nounClass === 'person' && noun.head.isPlural);
  const isAmount = isScarce
    ? isIngredient || isCountable
    : isIngredient && /^(વધારે|વધુ)$/.test(predicate.head.lemma);
  const isCompared = adjuncts.some(({ marker }) => marker.startsWith('કરતા'));
  if (!isAmount || isCompared || noun.dependents.length > 0 || !hasCategory(noun, 'noun'))
    return undefined;
  const english = selectQuantifier(predicate, noun);
  const amount = { ...noun, dependents: [createPhrase(createWord('', 'determiner', { english }))] };
  return verb === 'have'
    ? { ...roles, object: amount, predicate: undefined }
    : { ...roles, subject: amount, predicate: undefined, isExistential: true };
}

/** તમારી વાત સાચી છે, "you are right". */
function convertJudgement(roles: Roles): Roles | undefined {
  const { verb, subject, predicate } = roles;
  const speaker = subject?.head.lemma === 'વાત' ? findOwner(subject) : undefined;
  const english = JUDGEMENTS.get(predicate?.head.lemma ?? '');
  if (verb !== 'be' || !speaker || !predicate || !english) return undefined;
  return {
    ...roles,
    subject: removeMarker(speaker),
    predicate: replaceEnglish(predicate, english),
  };
}

/** The વાત of a person is what that person says: મારી વાત ગમી, "liked my words". */
function convertUtterance(roles: Roles): Roles | undefined {
  const { object } = roles;
  if (object?.head.lemma !== 'વાત' || !findOwner(object)) return undefined;
  const head = { ...object.head, english: 'word', isPlural: true };
  return { ...roles, object: { ...object, head } };
}

/** યાદ આવવું is "miss" after a genitive or for an absent person or location, and otherwise "remember". */
function convertRecollection(roles: Roles, lemma: string): Roles | undefined {
  if (lemma !== 'આવવું' || roles.verb !== 'miss' || roles.object?.head.marker === GENITIVE)
    return undefined;
  const { object, features } = roles;
  const isAbsent = /^(person|location)$/.test(object?.head.nounClass ?? '');
  if (isAbsent && features.tense === 'present' && !features.isNegative) return undefined;
  return { ...roles, verb: 'remember' };
}

/** મારા હાથમાં વાગ્યું, "I hurt my hand". */
function convertInjury(roles: Roles, lemma: string): Roles | undefined {
  const { subject, object, adjuncts } = roles;
  const bodyPart = adjuncts.find(({ head }) => BODY_PARTS.has(head.english));
  if (lemma !== 'વાગવું' || !bodyPart) return undefined;
  const others = removePhrases(adjuncts, bodyPart);
  const isPatient = subject && isAnimate(subject);
  const cause = isPatient ? object : subject;
  const patient = isPatient ? subject : findOwner(bodyPart);
  if (!patient) return undefined;
  return {
    ...roles,
    verb: 'hurt',
    subject: removeMarker(patient),
    object: removeMarker(bodyPart),
    adjuncts: cause ? [...others, { ...cause, marker: 'વડે' }] : others,
  };
}

/** મકાન વેચવાનું છે, "the building is for sale". */
function convertOffer(roles: Roles): Roles | undefined {
  const { verb, features } = roles;
  const english = OFFERS.get(verb);
  if (!english || !features.isPassive || features.modality !== 'obligation' || !roles.isUncertain)
    return undefined;
  return {
    ...roles,
    verb: 'be',
    features: { ...features, isPassive: false, modality: undefined },
    predicate: createPhrase(createWord(english, 'adverb')),
  };
}

/** અહીં બેસાય?, "can one sit here?". */
function convertImpersonalPassive(roles: Roles): Roles | undefined {
  const { verb, subject, features } = roles;
  const isPossibility = features.modality === 'ability' || features.isSubjunctive;
  if (subject || !features.isPassive || !isPossibility || !IMPERSONAL_PASSIVE_VERBS.has(verb))
    return undefined;
  return {
    ...roles,
    subject: createPhrase(createWord('', 'pronoun', { english: 'one', nounClass: 'person' })),
    features: { ...features, isPassive: false, isSubjunctive: false, modality: 'ability' },
  };
}

/** માથું ભારે લાગે છે, "the head feels heavy". */
function convertSensation(roles: Roles, lemma: string): Roles | undefined {
  const isSensed = /^(heavy|hot|cold|weak|numb|dry|tight|stiff|soft|warm)$/.test(
    roles.predicate?.head.english ?? '',
  );
  return lemma === 'લાગવું' && roles.verb === 'look' && isSensed
    ? { ...roles, verb: 'feel' }
    : undefined;
}

/** આને શું કહે છે, "what is this called". */
function convertNamingQuestion(roles: Roles): Roles | undefined {
  const { verb, subject, object, indirectObject, features } = roles;
  const nominals = [subject, object, indirectObject].filter((phrase) => phrase !== undefined);
  const question = nominals.find(({ head }) => head.lemma === 'શું');
  const named = nominals.find(({ head }) => head.marker === DATIVE);
  const isGeneric =
    features.tense === 'present' &&
    !features.isPerfect &&
    !features.modality &&
    !features.isSubjunctive;
  if (verb !== 'tell' || !isGeneric || nominals.length !== 2 || !question || !named)
    return undefined;
  if (named.head.nounClass === 'person') return undefined;
  return {
    ...roles,
    verb: 'be called',
    subject: named,
    predicate: question,
    object: undefined,
    indirectObject: undefined,
  };
}

/** In a command, સાથે ચાલવું is "come with". */
function convertInvitation(roles: Roles): Roles | undefined {
  const hasCompanion = roles.adjuncts.some(({ marker }) => marker === 'સાથે');
  return roles.verb === 'walk' && roles.features.isImperative && hasCompanion
    ? { ...roles, verb: 'come' }
    : undefined;
}

/** Without a destination, પહોંચવું is "arrive". */
function convertArrival(roles: Roles): Roles | undefined {
  const hasDestination = roles.adjuncts.some(
    ({ head }) =>
      head.nounClass !== 'time' &&
      (head.category !== 'adverb' || /here|home|how long/.test(head.english)),
  );
  return roles.verb === 'reach' && !roles.object && !hasDestination
    ? { ...roles, verb: 'arrive' }
    : undefined;
}

/** પહેર્યું છે is the state "is wearing". */
function convertAttire(roles: Roles): Roles | undefined {
  const { verb, features } = roles;
  if (verb !== 'wear' || !features.isPerfect || features.isPassive) return undefined;
  if (roles.adjuncts.some(({ head }) => /^(ever|first)$/.test(head.english))) return undefined;
  return { ...roles, features: { ...features, isPerfect: false, isProgressive: true } };
}

/** Drops the modifier of a noun that joined the verb: તમારી in તમારી સહી કરો, કંઈ in કંઈ ફરક પડે. */
function removeRedundantObject(roles: Roles): Roles | undefined {
  const { verb, object } = roles;
  if (!object) return undefined;
  const isSigner = verb === 'sign' && object.head.marker === GENITIVE && isAnimate(object);
  const isExtent = verb.endsWith('a difference') && object.head.english === 'something';
  return isSigner || isExtent ? { ...roles, object: undefined } : undefined;
}

/** બધા ઊભા થાઓ: in a command, બધા addresses the hearers and is no object. */
function convertAddressee(roles: Roles): Roles | undefined {
  const { verb, object, features, adjuncts } = roles;
  const isAddressee = object?.head.english === 'everyone' && !object.head.marker;
  if (
    !features.isImperative ||
    !isAddressee ||
    !/^(stand|sit|come|go|listen|keep quiet|clap|applaud|wait)/.test(verb)
  )
    return undefined;
  const addressee = createPhrase(createWord('', 'adverb', { english: ', everyone' }));
  return { ...roles, object: undefined, adjuncts: [addressee, ...adjuncts] };
}

/** મારો મૂડ નથી, "I am not in the mood": the possessor of the state is its experiencer. */
function promoteStateOwner(roles: Roles): Roles | undefined {
  const { verb, subject, object } = roles;
  if (subject || !/^(be in the mood|be confident|be used to|want)$/.test(verb)) return undefined;
  const isOwner = object?.head.marker === GENITIVE && isAnimate(object);
  return isOwner ? { ...roles, subject: object, object: undefined } : undefined;
}

/** પરીક્ષાની તૈયારી કરવી, "prepare for the exam". */
function convertPreparation(roles: Roles): Roles | undefined {
  const hasGoal = roles.object?.head.marker === GENITIVE && !roles.object.verb;
  return roles.verb === 'prepare' && hasGoal ? { ...roles, verb: 'prepare for' } : undefined;
}

export const IDIOM_RULES: Rule[] = [
  convertPreparation,
  promoteStateOwner,
  convertMishap,
  convertAmount,
  convertJudgement,
  convertUtterance,
  convertRecollection,
  convertInjury,
  convertOffer,
  convertImpersonalPassive,
  convertSensation,
  convertNamingQuestion,
  convertInvitation,
  convertArrival,
  convertAttire,
  removeRedundantObject,
  convertAddressee,
];
