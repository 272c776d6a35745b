import { TIME_UNITS } from './tables/noun-classes';
import {
  HUMAN_PRONOUNS,
  PARADIGM_PRONOUNS,
  PERSONAL_PRONOUNS,
  QUANTIFIER_PRONOUNS,
  QUESTION_WORDS,
  RELATIVE_PRONOUNS,
} from './tables/pronouns';
import { ERGATIVE, GENITIVE, type Category, type Phrase, type Word } from './tree';

const NOMINAL_CATEGORIES: Category[] = ['noun', 'name', 'pronoun'];
const ANIMATE_CLASSES = ['person', 'animal', 'group'];

export function createWord(text: string, category: Category, fields: Partial<Word> = {}): Word {
  return { text, category, lemma: text, english: text, marker: '', cost: 0, ...fields };
}

export function createPhrase(head: Word, dependents: Phrase[] = []): Phrase {
  const { marker, isAttributive, clitic } = head;
  return { head, dependents, marker, isAttributive, particle: clitic };
}

export function hasCategory(phrase: Phrase | undefined, ...categories: Category[]): boolean {
  return phrase !== undefined && categories.includes(phrase.head.category);
}

/** Returns whether `phrase` is a nominal without a postposition. */
export function isDirectNominal(phrase: Phrase): boolean {
  return !phrase.marker && isNominal(phrase);
}

export function isNominalWord(word: Word | undefined): boolean {
  return word !== undefined && NOMINAL_CATEGORIES.includes(word.category);
}

/** Returns whether `phrase` can be a subject or an object, given a suitable marker. */
export function isNominal(phrase: Phrase): boolean {
  if (phrase.verb) return (phrase.verb.nonFiniteForm ?? 'gerund') === 'gerund';
  return isNominalWord(phrase.head) || hasCategory(phrase, 'numeral', 'determiner');
}

export function isPersonalPronoun({ head }: Phrase): boolean {
  return head.category === 'pronoun' && PERSONAL_PRONOUNS.has(head.lemma);
}

/** Returns whether `phrase` denotes something that acts: a person, an animal or an institution. */
export function isAnimate({ head }: Phrase): boolean {
  if (head.category === 'pronoun') return head.nounClass === 'person';
  if (head.category === 'name' && head.nounClass === undefined)
    return !/^[A-Z\d]+$/.test(head.english) || head.marker === ERGATIVE;
  return ANIMATE_CLASSES.includes(head.nounClass ?? '');
}

/** Returns the animate possessor of `noun`. */
export function findOwner(noun: Phrase | undefined): Phrase | undefined {
  return noun?.dependents.find((other) => other.marker === GENITIVE && isAnimate(other));
}

export function isTime({ head }: Phrase): boolean {
  return head.nounClass === 'time';
}

/** Searches `phrase` and its dependents, but not the clauses that modify a noun. */
export function containsWord(phrase: Phrase, matches: (word: Word) => boolean): boolean {
  return (
    matches(phrase.head) ||
    phrase.dependents.some((dependent) => !dependent.verb && containsWord(dependent, matches))
  );
}

export function isQuestionPhrase(phrase: Phrase): boolean {
  return !phrase.verb && containsWord(phrase, ({ lemma }) => QUESTION_WORDS.has(lemma));
}

export function isRelativePhrase(phrase: Phrase): boolean {
  return !phrase.verb && containsWord(phrase, ({ lemma }) => RELATIVE_PRONOUNS.has(lemma));
}

export function removePhrases(phrases: Phrase[], ...removed: (Phrase | undefined)[]): Phrase[] {
  return phrases.filter((phrase) => !removed.includes(phrase));
}

export function removeMarker(phrase: Phrase): Phrase {
  return { ...phrase, marker: '', isAttributive: false };
}

/** Returns whether `phrase` measures time: આખી રાત, બે કલાક. */
export function isDuration(phrase: Phrase): boolean {
  const isUnit = TIME_UNITS.has(phrase.head.english) || /^(વાર|વખત)$/.test(phrase.head.lemma);
  return isTime(phrase) && isUnit && phrase.dependents.length > 0;
}

/** Returns whether `phrase` can be a subject or an object as it stands. */
export function isArgument(phrase: Phrase): boolean {
  return !phrase.marker && isNominal(phrase) && !isDuration(phrase);
}

export function convertToPronoun(determiner: Phrase): Phrase {
  const { lemma, text } = determiner.head;

  const english =
    PERSONAL_PRONOUNS.get(lemma) ??
    PARADIGM_PRONOUNS.get(lemma) ??
    QUANTIFIER_PRONOUNS.get(text) ??
    QUANTIFIER_PRONOUNS.get(lemma) ??
    determiner.head.english;
  const nounClass = HUMAN_PRONOUNS.has(english) ? 'person' : undefined;
  return { ...determiner, head: { ...determiner.head, category: 'pronoun', english, nounClass } };
}
