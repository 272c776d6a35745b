import { parsePhraseSet } from '../../parse-table';
import type { VerbSense } from '../lexicon/verb-index';
import { containsWord, hasCategory, isAnimate, isTime } from '../phrases';
import { MEASURE_NOUNS, VEHICLES } from '../tables/noun-classes';
import { GOVERNED_PREPOSITIONS, INSTRUMENTS, OBJECT_PREPOSITIONS } from '../tables/postpositions';
import { DATIVE, ERGATIVE, GENITIVE, type Phrase, type Word } from '../tree';
import type { Roles } from './roles';
import { isIntransitive } from './verb-frames';

/** Beyond this many words, some attachment is usually wrong. */
const MAXIMUM_RELIABLE_WORD_COUNT = 14;

/** Default senses of verbs that are mostly used in idioms. A collocation replaces them. */
const VAGUE_SENSES = parsePhraseSet(`કરવું do, થવું happen, થવું become, રાખવું keep, ભરવું fill,
  રહેવું stay, આવવું get, પડવું fall, પડવું fall down, પડવું be, લાગવું seem, લાગવું feel, ચાલવું last,
  ચાલવું work, પાડવું make, પાડવું refuse, મારવું hit, કાઢવું take out, ચડવું climb, ચડાવવું put on, નીકળવું come out,
  ફરવું go around, ઊતરવું come down, ઉપાડવું pick up, ગણવું count, બનવું happen, મળવું be available,
  વાગવું get hurt, ભરાવું fill, જામવું freeze, બંધાવું build`);

const PREDICATE_VERB_PATTERN = /^(be|become|look|remain|seem|feel|have|taste|keep|make)$/;

/** Verbs after which -થી is "from". */
const SOURCE_VERB_PATTERN =
  /^(be|come|go|get|bring|send|start|return|suffer|protect|save|stay away)$/;

/** Intransitive verbs whose goal, game or amount has no postposition in Gujarati. */
const BARE_COMPLEMENT_PATTERN =
  /^(go|come|reach|return|stop|leave|join|enter|climb|move|get off|play|increase|decrease|walk)\b/;

/** Words of constructions that have no rule: જેટલું ... એટલું, જેમ ... તેમ. */
const UNSUPPORTED_WORDS = parsePhraseSet('જેટલું, જેમ, તેમ, જ્યાં, ખરું');

/** Before a noun, પહેલા is "first" as often as it is "before". */
function canBeOrdinal({ text, category }: Word, next: Word | undefined): boolean {
  return text === 'પહેલા' && category !== 'adjective' && next?.category === 'noun';
}

/** Returns whether the choice of readings, or the length of the sentence, makes errors likely. */
export function hasDoubtfulWords(words: Word[]): boolean {
  const contentWords = words.filter(({ category }) => category !== 'punctuation');
  return (
    contentWords.length > MAXIMUM_RELIABLE_WORD_COUNT ||
    contentWords.some(
      ({ isGuess, isContested, lemma }) => isGuess || isContested || UNSUPPORTED_WORDS.has(lemma),
    ) ||
    contentWords.some((word, index) => canBeOrdinal(word, contentWords[index + 1]))
  );
}

/** An agent or a recipient that found no role shows that the verb was misread. */
function isStranded(phrase: Phrase): boolean {
  // A connective without -ને is often a noun: મરી, પૂરી.
  if (phrase.verb)
    return (
      phrase.verb.nonFiniteForm === 'conjunctive' &&
      !phrase.verb.vector &&
      !phrase.head.text.endsWith('ને')
    );
  if (isTime(phrase)) return false;
  return (
    (phrase.marker === 'નીચે' && phrase.head.nounClass === 'person') ||
    phrase.marker === GENITIVE ||
    phrase.marker === DATIVE ||
    (phrase.marker === ERGATIVE && (isAnimate(phrase) || hasCategory(phrase, 'name')))
  );
}

/** Returns whether a noun inside `phrase` probably belongs to the clause: તાપી | નદી સુરતમાંથી. */
function hasDoubtfulCompound(phrase: Phrase): boolean {
  if (phrase.verb) return false;
  const isName = hasCategory(phrase, 'name');
  return phrase.dependents.some((other, index) => {
    if (other.marker || !hasCategory(other, 'noun')) return hasDoubtfulCompound(other);
    if (MEASURE_NOUNS.has(other.head.english)) return false;
    const { nounClass } = other.head;
    if (isName) return nounClass !== 'person';
    const followsGenitive = phrase.dependents
      .slice(0, index)
      .some(({ marker, head }) => marker === GENITIVE && head.category === 'noun');
    return followsGenitive || (nounClass === 'person' && !isAnimate(phrase));
  });
}

/** A subject or an object before a comma is usually a term of address or a separate statement. */
function hasDoubtfulArgument({ subject, object, predicate, adjuncts }: Roles): boolean {
  return (
    [subject, object].some(
      (phrase) => phrase?.hasComma && !phrase.relativeClause && !phrase.verb,
    ) ||
    [subject, object, predicate, ...adjuncts].some(
      (phrase) => phrase && hasDoubtfulCompound(phrase),
    )
  );
}

/** Returns whether a thing that cannot move is said to come, walk or ring: જંગલમાં નેટવર્ક આવતું નથી. */
function isFigurativeMotion({ verb, subject, adjuncts, features }: Roles): boolean {
  const isMotion = /^(come|arrive|go)$/.test(verb);
  if (isMotion && hasCategory(subject, 'name'))
    return features.nonFiniteForm === 'perfective' && subject?.head.nounClass === 'location';
  if (!subject || !hasCategory(subject, 'noun') || isAnimate(subject)) return false;
  const { english } = subject.head;
  if (verb === 'ring') return !/(bell|phone|alarm|mobile|siren)$/.test(english);
  if (!isMotion || VEHICLES.has(english)) return false;
  const isDenied =
    features.isNegative &&
    features.tense === 'present' &&
    !features.isPerfect &&
    !features.isSubjunctive;
  return (
    Boolean(isDenied) ||
    adjuncts.some(
      ({ marker, head }) =>
        marker === 'માં' &&
        head.category === 'noun' &&
        !/^(time|location)$/.test(head.nounClass ?? ''),
    )
  );
}

/** Returns whether -થી marks a cause or a means that would be rendered as the source "from". */
function hasUnresolvedCause({ verb, predicate, adjuncts }: Roles): boolean {
  const isGoverned = [verb, predicate?.head.english].some((governor) =>
    GOVERNED_PREPOSITIONS.has(`${governor} થી`),
  );
  if (isGoverned || SOURCE_VERB_PATTERN.test(verb)) return false;
  return adjuncts.some(
    (phrase) =>
      phrase.marker === 'થી' &&
      hasCategory(phrase, 'noun') &&
      !/^(time|location)$/.test(phrase.head.nounClass ?? '') &&
      !INSTRUMENTS.has(phrase.head.english),
  );
}

/** Returns whether કરતાં, "than", has no adjective or quantity to compare. */
function hasEmptyComparison({ verb, object, predicate, adjuncts }: Roles): boolean {
  const isGraded = ({ category, english }: Word): boolean =>
    category === 'adjective' || /(more|less|er)$/.test(english);
  const others = [object, predicate, ...adjuncts].filter((phrase) => phrase !== undefined);
  return (
    verb !== 'prefer' &&
    adjuncts.some(({ marker }) => marker.startsWith('કરતા')) &&
    !others.some((phrase) => containsWord(phrase, isGraded))
  );
}

/** Returns whether an intransitive verb is left with a noun that is neither its subject nor a complement. */
export function hasUnexpectedObject({ verb, subject, object }: Roles, sense: VerbSense): boolean {
  const takesObject =
    verb !== sense.english || OBJECT_PREPOSITIONS.has(verb) || BARE_COMPLEMENT_PATTERN.test(verb);
  return (
    isIntransitive(sense) &&
    !takesObject &&
    Boolean(subject) &&
    hasCategory(object, 'noun', 'name') &&
    !(object && isTime(object))
  );
}

/** Returns whether the verb or a role of `clause` is a default that is often wrong. */
export function hasDoubtfulRoles(clause: Phrase, roles: Roles): boolean {
  const { verb, predicate, adjuncts, features } = roles;
  const isVague =
    VAGUE_SENSES.has(`${clause.head.lemma} ${verb}`) &&
    !(/^(become|keep|feel)$/.test(verb) && hasCategory(predicate, 'adjective'));
  const hasLooseAdjective = predicate && !PREDICATE_VERB_PATTERN.test(verb);
  const isLooselyLinked =
    features.nonFiniteForm === 'conjunctive' ||
    (features.nonFiniteForm === 'imperfective' && !clause.marker);
  return Boolean(
    roles.isUncertain ||
    isVague ||
    hasLooseAdjective ||
    isLooselyLinked ||
    hasDoubtfulArgument(roles) ||
    isFigurativeMotion(roles) ||
    hasUnresolvedCause(roles) ||
    hasEmptyComparison(roles) ||
    predicate?.marker === 'વાળું' ||
    (predicate?.marker === GENITIVE && !hasCategory(predicate, 'pronoun')) ||
    adjuncts.some(isStranded),
  );
}
