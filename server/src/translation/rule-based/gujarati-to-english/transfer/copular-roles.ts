import {
  hasCategory,
  isAnimate,
  isNominal,
  isPersonalPronoun,
  isQuestionPhrase,
  isTime,
  removeMarker,
  removePhrases,
} from '../phrases';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type VerbGroup } from '../tree';
import { detachSubject } from './detach-subject';
import type { Roles } from './roles';

const EXISTENTIAL_MARKERS = /^(માં|પર|ઉપર|પાસે|નજીક|નીચે|અંદર|બહાર|વચ્ચે|સામે|પાછળ|આસપાસ)$/;
const EXISTENTIAL_ADVERBS = /^(here|there|nearby|inside|outside|today|tomorrow|ahead)$/;

function isDirectNominal(phrase: Phrase): boolean {
  return !phrase.marker && isNominal(phrase);
}

function isPredicative(phrase: Phrase): boolean {
  if (phrase.verb) return phrase.verb.nonFiniteForm === 'perfective' && !phrase.marker;
  return (hasCategory(phrase, 'adjective') && !phrase.marker) || Boolean(phrase.isAttributive);
}

function isDefinite(phrase: Phrase): boolean {
  if (hasCategory(phrase, 'name') || isPersonalPronoun(phrase)) return true;
  const isDemonstrative = ({ head }: Phrase): boolean =>
    /^(this|that|which|what|who)$/.test(head.english);
  const isPossessor = (other: Phrase): boolean => other.marker === GENITIVE && isAnimate(other);
  return (
    isDemonstrative(phrase) ||
    phrase.dependents.some((other) => isDemonstrative(other) || isPossessor(other))
  );
}

function isQuantified({ dependents, head }: Phrase): boolean {
  const isQuantifier = (other: Phrase): boolean => hasCategory(other, 'determiner', 'numeral');
  return dependents.some(isQuantifier) || /^(some|any)/.test(head.english);
}

function isOwner(phrase: Phrase): boolean {
  return [DATIVE, ERGATIVE, 'પાસે'].includes(phrase.marker) && !phrase.verb && isAnimate(phrase);
}

function isExistential(subject: Phrase, phrases: Phrase[], features: VerbGroup): boolean {
  if (isDefinite(subject) || subject.verb) return false;
  const following = phrases.slice(phrases.indexOf(subject) + 1);
  if (following.some((phrase) => phrase.marker || isQuestionPhrase(phrase))) return false;
  const hasSetting = phrases.some(
    ({ marker, head }) =>
      EXISTENTIAL_MARKERS.test(marker) || EXISTENTIAL_ADVERBS.test(head.english),
  );
  return (
    hasSetting || isQuantified(subject) || Boolean(features.isNegative) || following.length === 0
  );
}

/** Assigns the roles of a clause whose verb is "be", "become" or "seem". */
export function assignCopularRoles(
  verb: string,
  features: VerbGroup,
  dependents: Phrase[],
  canOmitSubject: boolean,
): Roles {
  const isComplete = (phrases: Phrase[]): boolean => {
    const count = phrases.filter(
      (phrase) => isDirectNominal(phrase) || isPredicative(phrase),
    ).length;
    const hasOther = phrases.some((phrase) => phrase.marker || hasCategory(phrase, 'adverb'));
    const last = phrases.at(-1);
    return (
      count > 1 ||
      (count === 1 &&
        hasOther &&
        phrases.some(isDirectNominal) &&
        !(last && isPersonalStart(phrases)))
    );
  };
  const phrases =
    (!isComplete(dependents) && !canOmitSubject && detachSubject(dependents, false)) || dependents;
  const nominals = phrases.filter(isDirectNominal);
  const arguments_ =
    nominals.length > 1 && phrases.some(isPredicative)
      ? nominals.filter((phrase) => !isTime(phrase) || phrase === nominals[0])
      : nominals;
  const owner = verb === 'be' ? phrases.find(isOwner) : undefined;
  let [subject] = arguments_;
  let predicate =
    phrases.findLast(isPredicative) ?? (arguments_.length > 1 ? arguments_.at(-1) : undefined);
  if (
    owner &&
    subject &&
    !predicate &&
    (owner.marker !== 'પાસે' || phrases.indexOf(owner) < phrases.indexOf(subject))
  ) {
    const adjuncts = removePhrases(phrases, owner, subject);
    return { verb: 'have', features, subject: removeMarker(owner), object: subject, adjuncts };
  }
  const isFirstOrSecondPerson = features.agreements.every(({ person }) => person < 3);
  if (subject && !predicate && !isPersonalPronoun(subject)) {
    const isPredicate =
      isFirstOrSecondPerson || verb !== 'be' || (canOmitSubject && phrases.length === 1);
    if (isPredicate) [subject, predicate] = [undefined, subject];
  }
  if (!subject && predicate && owner?.marker === DATIVE) {
    return {
      verb,
      features,
      subject: removeMarker(owner),
      predicate,
      adjuncts: removePhrases(phrases, owner, predicate),
    };
  }
  return {
    verb,
    features,
    subject,
    predicate,
    adjuncts: removePhrases(phrases, subject, predicate),
    isExistential:
      verb === 'be' && !predicate && subject && isExistential(subject, phrases, features),
  };
}

/** Returns whether the clause starts with તે as a determiner of its only noun: તે ડૉક્ટર છે. */
function isPersonalStart([first]: Phrase[]): boolean {
  return first !== undefined && !first.marker && first.dependents[0]?.head.english === 'that';
}
