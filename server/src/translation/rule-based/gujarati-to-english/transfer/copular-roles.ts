import {
  hasCategory,
  isAnimate,
  isDirectNominal,
  isPersonalPronoun,
  isQuestionPhrase,
  isTime,
  removeMarker,
  removePhrases,
} from '../phrases';
import { GRADED_ADJECTIVES } from '../tables/postpositions';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type VerbGroup } from '../tree';
import { detachSubject } from './detach-phrases';
import { agreesWithSpeechParticipant } from './find-subject';
import type { ClauseSetting, Roles } from './roles';

const DEMONSTRATIVE_PATTERN = /^(this|that|which|what|who)$/;
const PREDICATIVE_ADVERB_PATTERN =
  /^(here|there|nearby|inside|outside|away|up|down|ahead|behind|on time)$/;

function isPredicative(phrase: Phrase): boolean {
  if (phrase.verb) return phrase.verb.nonFiniteForm === 'perfective' && !phrase.marker;
  return (hasCategory(phrase, 'adjective') && !phrase.marker) || Boolean(phrase.isAttributive);
}

function findPossessor({ dependents }: Phrase): Phrase | undefined {
  return dependents.find(
    (other) =>
      other.marker === GENITIVE &&
      isAnimate(other) &&
      (hasCategory(other, 'pronoun') || other.head.nounClass === 'person'),
  );
}

function isDefinite(phrase: Phrase): boolean {
  if (hasCategory(phrase, 'name') || isPersonalPronoun(phrase) || findPossessor(phrase))
    return true;
  return [phrase, ...phrase.dependents].some(({ head }) =>
    DEMONSTRATIVE_PATTERN.test(head.english),
  );
}

function isQuantified({ dependents }: Phrase): boolean {
  return dependents.some(
    (other) =>
      hasCategory(other, 'numeral') ||
      /^(some|any|any other|how much|a lot of|many)$/.test(other.head.english),
  );
}

/** Returns whether a phrase after the subject says where or what it is. */
function isFollowedByPredicate(subject: Phrase, phrases: Phrase[]): boolean {
  return phrases
    .slice(phrases.indexOf(subject) + 1)
    .some(
      (phrase) =>
        phrase.marker ||
        isQuestionPhrase(phrase) ||
        PREDICATIVE_ADVERB_PATTERN.test(phrase.head.english),
    );
}

/** Returns whether the clause has both a subject and something to say about it. */
function isComplete(phrases: Phrase[]): boolean {
  const count = phrases.filter((phrase) => isDirectNominal(phrase) || isPredicative(phrase)).length;
  const nominal = phrases.find(isDirectNominal);
  if (nominal?.verb && !nominal.verb.nonFiniteForm) return true;
  const startsWithPronoun =
    phrases[0]?.dependents[0]?.head.english === 'that' && nominal?.head.nounClass === 'person';
  if (count === 1 && startsWithPronoun) return false;
  // વાપરવાની મનાઈ છે is complete: the nouns inside belong to the infinitive.
  if (nominal?.dependents.some(({ verb }) => verb?.nonFiniteForm === 'infinitive')) return true;
  if (nominal?.dependents.some(({ head }) => head.lemma === 'કોઈ') && count === 1) return true;
  if (count > 1 || !nominal) return count > 1 && nominal !== undefined;
  return (
    phrases.length > 1 &&
    !(
      nominal === phrases[0] &&
      nominal.dependents[0]?.head.english === 'that' &&
      !isFollowedByPredicate(nominal, phrases)
    )
  );
}

/** મારી પાસે X છે, મને X છે, and તેની કોઈ X છે all become "have". */
function assignPossession(
  subject: Phrase,
  phrases: Phrase[],
  features: VerbGroup,
): Roles | undefined {
  const owner = phrases.find((phrase) => {
    const isBefore = phrases.indexOf(phrase) < phrases.indexOf(subject) || isQuestionPhrase(phrase);
    if (phrase.verb || isTime(phrase)) return false;
    return (
      phrase.marker === DATIVE ||
      (isAnimate(phrase) && (phrase.marker === ERGATIVE || (phrase.marker === 'પાસે' && isBefore)))
    );
  });
  const adjuncts = removePhrases(phrases, owner, subject);
  if (owner)
    return { verb: 'have', features, subject: removeMarker(owner), object: subject, adjuncts };
  const possessor =
    isQuantified(subject) && !isFollowedByPredicate(subject, phrases)
      ? findPossessor(subject)
      : undefined;
  if (!possessor) return undefined;
  const object = { ...subject, dependents: removePhrases(subject.dependents, possessor) };
  return { verb: 'have', features, subject: removeMarker(possessor), object, adjuncts };
}

/** Assigns the only noun phrase of a clause without a predicate: "there is X", "it is X", "X is here". */
function assignSoleNominal(
  roles: Roles,
  nominal: Phrase,
  phrases: Phrase[],
  setting: ClauseSetting,
): Roles {
  const asPredicate = { ...roles, subject: undefined, predicate: nominal };
  if (phrases.length === 1 && hasCategory(nominal, 'pronoun') && isQuestionPhrase(nominal))
    return asPredicate;
  if (
    isPersonalPronoun(nominal) ||
    isFollowedByPredicate(nominal, phrases) ||
    setting.hasComplement
  )
    return roles;
  if (roles.verb !== 'be') return roles.verb === 'become' ? asPredicate : roles;
  const isExclaimed = nominal.dependents.some(
    (other) => hasCategory(other, 'adjective') && isQuestionPhrase(other),
  );
  if (
    agreesWithSpeechParticipant(roles.features) ||
    (isTime(nominal) && nominal.head.lemma !== 'સમય') ||
    isExclaimed
  )
    return asPredicate;
  const question = nominal.dependents.find(({ head }) => head.english === 'what');
  if (
    question &&
    (findPossessor(nominal) ||
      /^(difference|problem|reason|price|plan|meaning|matter|solution)$/.test(nominal.head.english))
  ) {
    const subject = { ...nominal, dependents: removePhrases(nominal.dependents, question) };
    return { ...roles, subject, predicate: question };
  }
  if (isQuestionPhrase(nominal) && isDefinite(nominal)) return roles;
  if (
    isDefinite(nominal) ||
    nominal.verb ||
    (setting.canOmitSubject && phrases.length === 1 && !roles.features.isNegative)
  ) {
    return phrases.some(({ marker }) => marker === 'માં' || marker === 'પર') ? roles : asPredicate;
  }
  return { ...roles, isExistential: true };
}

/** -થી before an adjective of size or quality is "than": મારાથી નાનો. */
function markComparison(phrases: Phrase[]): Phrase[] {
  const isGraded = phrases.some(
    ({ head }) => head.category === 'adjective' && GRADED_ADJECTIVES.has(head.english),
  );
  return phrases.map((phrase) =>
    isGraded && phrase.marker === 'થી' && !isTime(phrase) && !phrase.verb
      ? { ...phrase, marker: 'કરતાં' }
      : phrase,
  );
}

/** Assigns the roles of a clause whose verb is "be", "become" or "seem". */
export function assignCopularRoles(
  verb: string,
  features: VerbGroup,
  dependents: Phrase[],
  setting: ClauseSetting,
): Roles {
  const needsSubject =
    !isComplete(dependents) && !agreesWithSpeechParticipant(features) && !setting.hasComplement;
  const phrases = markComparison(
    (needsSubject && detachSubject(dependents, setting.canOmitSubject ?? false)) || dependents,
  );
  const nominals = phrases.filter(isDirectNominal);
  const subject =
    nominals.find(
      (phrase) => isPersonalPronoun(phrase) || (!isTime(phrase) && !isQuestionPhrase(phrase)),
    ) ?? nominals[0];
  const predicate =
    phrases.findLast(isPredicative) ?? nominals.findLast((phrase) => phrase !== subject);
  const roles = {
    verb,
    features,
    subject,
    predicate,
    adjuncts: removePhrases(phrases, subject, predicate),
  };
  if (
    subject &&
    predicate &&
    verb === 'be' &&
    hasCategory(predicate, 'adjective') &&
    subject.dependents[0]?.head.lemma === 'કોઈ'
  ) {
    // કોઈ રૂમ ખાલી છે? asks whether there is one.
    return { ...roles, isExistential: true };
  }
  const owner = phrases[0]?.marker === 'પાસે' && isAnimate(phrases[0]) ? phrases[0] : undefined;
  if (owner && subject && verb === 'be' && hasCategory(predicate, 'adjective')) {
    return {
      ...roles,
      verb: 'have',
      subject: removeMarker(owner),
      object: subject,
      adjuncts: removePhrases(roles.adjuncts, owner),
    };
  }
  if (subject && !predicate) {
    const possession = verb === 'be' ? assignPossession(subject, phrases, features) : undefined;
    return possession ?? assignSoleNominal(roles, subject, phrases, setting);
  }
  const experiencer = subject ? undefined : phrases.find(({ marker }) => marker === DATIVE);
  if (!experiencer) return roles;
  return {
    ...roles,
    subject: removeMarker(experiencer),
    adjuncts: removePhrases(roles.adjuncts, experiencer),
  };
}
