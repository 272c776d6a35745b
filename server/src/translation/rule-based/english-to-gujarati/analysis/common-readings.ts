/** The readings of words and multi-word expressions, from the tables and the lexicon. */
import { parseWordSet } from '@/common/english/word-list';
import { findEntry, TRANSLATION_ENTRIES } from '../../lexicon/lexicon';
import { ADVERB_MEANINGS } from '../tables/adverbs';
import { COORDINATORS, SUBORDINATORS } from '../tables/conjunctions';
import { DETERMINER_MEANINGS, POSSESSIVE_DETERMINERS } from '../tables/determiners';
import { ABBREVIATIONS } from '../tables/noun-kinds';
import { POSTPOSITIONS } from '../tables/prepositions';
import { PRONOUN_MEANINGS } from '../tables/pronouns';
import type { Reading, Token } from './token';
import { listLexiconReadings } from './word-readings';

const MAXIMUM_PHRASE_LENGTH = 5;
/** Subtracted for each further word, so that a multi-word expression beats its parts. */
const PHRASE_BONUS = 0.9;

/** Idioms that name a place far more often than not: "under the table". */
const LITERAL_PLACE_PATTERN =
  /^(under|behind|over|above|below|against|off|up|down|out of) the |^on the (house|table|road|ball|line|floor|side)$/;

const CLOSED_CLASS_TABLES = [
  ['pronoun', PRONOUN_MEANINGS],
  ['determiner', DETERMINER_MEANINGS],
  ['preposition', POSTPOSITIONS],
  ['adverb', ADVERB_MEANINGS],
  ['conjunction', COORDINATORS],
  ['conjunction', SUBORDINATORS],
] as const;

/** Words that only the grammar's own rules and tables interpret. */
export const GRAMMAR_WORDS = parseWordSet(`
  a an the i it he us me in on at to of as by for or and but if so no not that this there 's 'd let's am is
  are was were be been being has had does did shall would could should might must may all some any how
  what who why when where while more most very too much about than with here whether whom whose nor ought my her his up one's`);
/** Words whose open-class readings are rare beside their grammatical use. */
const MAINLY_GRAMMAR_WORDS = parseWordSet(
  'can will outside inside over under off out down after before since till near like then only even just but please today tomorrow yesterday tonight',
);

/** Adverbs of the table that are more often another part of speech. */
const RARE_ADVERB_COSTS: Record<string, number> = {
  all: 4,
  both: 4,
  left: 1.2,
  right: 0.3,
  so: 2,
  either: 1,
  much: 1,
  more: 0.2,
  first: 1,
  home: 0.5,
  back: 0.3,
  too: 0.5,
};

/** The words of multi-word headwords. A phrase with any other word needs no look-up. */
const PHRASE_WORDS = TRANSLATION_ENTRIES.map(({ headword }) =>
  headword.toLowerCase().split(/[ -]/),
).filter((words) => words.length > 1);
const PHRASE_CONTINUATIONS = new Set([
  ...PHRASE_WORDS.flatMap((words) => words.slice(1)),
  ...POSSESSIVE_DETERMINERS,
]);
const PHRASE_STARTS = new Set(PHRASE_WORDS.map(([firstWord]) => firstWord));

function isInPhrases(word: string, phraseWords: ReadonlySet<string | undefined>): boolean {
  return (
    phraseWords.has(word) ||
    (!GRAMMAR_WORDS.has(word) &&
      listLexiconReadings(word, 1).some(({ lemma }) => phraseWords.has(lemma))) ||
    /^(has|had|does|did)$/.test(word)
  );
}

export function isCapitalised(token: Token | undefined): boolean {
  return token?.kind === 'word' && /^\p{Lu}/u.test(token.text) && token.key !== 'i';
}

function listClosedClassReadings(phrase: string, tokenCount: number): Reading[] {
  return CLOSED_CLASS_TABLES.filter(([, table]) => table.has(phrase)).map(([partOfSpeech]) => ({
    partOfSpeech,
    lemma: phrase,
    tokenCount,
    cost: partOfSpeech === 'adverb' ? (RARE_ADVERB_COSTS[phrase] ?? 0) : 0,
  }));
}

export function listPhraseReadings(tokens: Token[], start: number): Reading[] {
  const readings: Reading[] = [];
  const words = [tokens[start]?.key ?? ''];
  let canBeHeadword = isInPhrases(words[0] ?? '', PHRASE_STARTS);
  for (const token of tokens.slice(start + 1, start + MAXIMUM_PHRASE_LENGTH)) {
    if (token.kind !== 'word') break;
    words.push(token.key);
    const phrase = words.join(' ');
    readings.push(...listClosedClassReadings(phrase, words.length));
    canBeHeadword &&= isInPhrases(token.key, PHRASE_CONTINUATIONS);
    if (canBeHeadword) readings.push(...listHeadwordReadings(words, isCapitalised(tokens[start])));
  }
  return readings.map((reading) => ({
    ...reading,
    cost: reading.cost - PHRASE_BONUS * (reading.tokenCount - 1),
  }));
}

function listHeadwordReadings(words: string[], canBeName: boolean): Reading[] {
  // "Two weeks" is a quantity and a unit, although the lexicon lists it.
  if (findEntry(words[0] ?? '', 'numeral') && /^(day|week|month|year)s$/.test(words[1] ?? ''))
    return [];
  const tokenCount = words.length;
  const phrase = words.join(' ');
  const citationForm = words
    .map((word) => (POSSESSIVE_DETERMINERS.has(word) ? "one's" : word))
    .join(' ');
  const readings = [...new Set([phrase, citationForm, words.join('-')])]
    .flatMap((spelling) => listLexiconReadings(spelling, tokenCount))
    .filter(({ lemma }) => !/^be |^have (got )?to$|\bnot\b/.test(lemma));
  const name = canBeName ? findEntry(phrase, 'name') : undefined;
  if (name) readings.push({ partOfSpeech: 'name', lemma: name.headword, tokenCount, cost: 0 });
  if (
    findEntry(phrase, 'phrase') &&
    (POSTPOSITIONS.has(words[0] ?? '') || phrase.startsWith('out of')) &&
    !LITERAL_PLACE_PATTERN.test(phrase)
  ) {
    readings.push({ partOfSpeech: 'adverb', lemma: phrase, tokenCount, cost: 0.5 });
  }
  return readings;
}

function computeCommonReadings(key: string): Reading[] {
  const closedReadings = listClosedClassReadings(key, 1);
  if (GRAMMAR_WORDS.has(key)) return closedReadings;
  const isMainlyGrammatical =
    MAINLY_GRAMMAR_WORDS.has(key) || DETERMINER_MEANINGS.has(key) || PRONOUN_MEANINGS.has(key);
  const isNumeral =
    findEntry(key, 'numeral') !== undefined && !/(first|second|third|th)$/.test(key);
  const openReadings = listLexiconReadings(key, 1)
    .filter(({ partOfSpeech }) => !isNumeral || partOfSpeech === 'numeral')
    .filter(({ partOfSpeech }) => partOfSpeech !== 'adverb' || !ADVERB_MEANINGS.has(key))
    .map((reading) => ({ ...reading, cost: reading.cost + (isMainlyGrammatical ? 1.5 : 0) }));
  const abbreviationReadings: Reading[] = ABBREVIATIONS.has(key)
    ? [{ partOfSpeech: 'noun', lemma: key, tokenCount: 1, cost: 0.2 }]
    : [];
  return [...closedReadings, ...openReadings, ...abbreviationReadings];
}

/** Holds only known words, so its size is bounded. */
const READINGS_BY_WORD = new Map<string, Reading[]>();

/** A memoised `computeCommonReadings`. */
export function listCommonReadings({ key }: Token): Reading[] {
  const readings = READINGS_BY_WORD.get(key) ?? computeCommonReadings(key);
  if (readings.length > 0) READINGS_BY_WORD.set(key, readings);
  return readings;
}
