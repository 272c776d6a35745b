import { parsePhraseSet } from '../../parse-table';
import { hasCategory, isAnimate, isTime } from '../phrases';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type Word } from '../tree';
import type { Roles } from './roles';

/** Beyond this many words, some attachment is usually wrong. */
const MAXIMUM_RELIABLE_WORD_COUNT = 14;

/** Default senses of verbs that are mostly used in idioms. A collocation replaces them. */
const VAGUE_SENSES = parsePhraseSet(`કરવું do, થવું happen, થવું become, રાખવું keep, ભરવું fill,
  રહેવું stay, આવવું get, પડવું fall, પડવું fall down, પડવું be, લાગવું seem, લાગવું feel, ચાલવું last,
  ચાલવું work, પાડવું make, મારવું kill, કાઢવું take out, ચડવું climb, ચડાવવું put on, નીકળવું come out,
  ફરવું go around, ઊતરવું come down, ઉપાડવું pick up, ગણવું count, બનવું happen, મળવું be available`);

/** Words of constructions that have no rule: જેટલું ... એટલું, જેમ ... તેમ. */
const UNSUPPORTED_WORDS = parsePhraseSet('જેટલું, જેમ, તેમ, જ્યાં, ખરું');

/** Returns whether the choice of readings, or the length of the sentence, makes errors likely. */
export function hasDoubtfulWords(words: Word[]): boolean {
  const contentWords = words.filter(({ category }) => category !== 'punctuation');
  return (
    contentWords.length > MAXIMUM_RELIABLE_WORD_COUNT ||
    contentWords.some(
      ({ isGuess, isContested, lemma }) => isGuess || isContested || UNSUPPORTED_WORDS.has(lemma),
    )
  );
}

/** An agent or a recipient that found no role shows that the verb was misread. */
function isStranded(phrase: Phrase): boolean {
  if (phrase.verb || isTime(phrase)) return false;
  return (
    phrase.marker === GENITIVE ||
    phrase.marker === DATIVE ||
    (phrase.marker === ERGATIVE && (isAnimate(phrase) || hasCategory(phrase, 'name')))
  );
}

/** Returns whether the verb or a role of `clause` is a default that is often wrong. */
export function hasDoubtfulRoles(clause: Phrase, roles: Roles): boolean {
  const { verb, predicate, adjuncts, features } = roles;
  const isVague =
    VAGUE_SENSES.has(`${clause.head.lemma} ${verb}`) &&
    !(verb === 'become' && hasCategory(predicate, 'adjective'));
  const hasLooseAdjective = predicate && !/^(be|become|look|remain|seem|feel|have)$/.test(verb);
  const isLooselyLinked =
    features.nonFiniteForm === 'conjunctive' ||
    (features.nonFiniteForm === 'imperfective' && !clause.marker);
  return Boolean(
    roles.isUncertain ||
    isVague ||
    hasLooseAdjective ||
    isLooselyLinked ||
    (predicate?.marker === GENITIVE && !hasCategory(predicate, 'pronoun')) ||
    adjuncts.some(isStranded),
  );
}
