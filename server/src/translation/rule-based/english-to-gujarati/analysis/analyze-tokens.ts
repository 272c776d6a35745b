import { parseWordSet } from '@/common/english/word-list';
import { findEntries, findEntry, TRANSLATION_ENTRIES } from '../../lexicon/lexicon';
import { ADVERB_MEANINGS } from '../tables/adverbs';
import { COORDINATORS, SUBORDINATORS } from '../tables/conjunctions';
import { DETERMINER_MEANINGS, POSSESSIVE_DETERMINERS } from '../tables/determiners';
import { ABBREVIATIONS, MONTHS, WEEKDAYS } from '../tables/noun-kinds';
import { POSTPOSITIONS } from '../tables/prepositions';
import { PRONOUN_MEANINGS } from '../tables/pronouns';
import type { Reading, Token } from './token';
import { guessReadings, listLexiconReadings } from './word-readings';

const MAXIMUM_PHRASE_LENGTH = 5;
/** Subtracted for each further word, so that a multi-word expression beats its parts. */
const PHRASE_BONUS = 0.9;

const CLOSED_CLASS_TABLES = [
  ['pronoun', PRONOUN_MEANINGS],
  ['determiner', DETERMINER_MEANINGS],
  ['preposition', POSTPOSITIONS],
  ['adverb', ADVERB_MEANINGS],
  ['conjunction', COORDINATORS],
  ['conjunction', SUBORDINATORS],
] as const;

/** Words that only the grammar's own rules and tables interpret. */
const GRAMMAR_WORDS = parseWordSet(`
  a an the i it he us me in on at to of as by for or and but if so no not that this there 's 'd let's am is
  are was were be been being has had does did shall would could should might must may all some any how
  what who why when where while more most very too much about than with my her his up one's`);
/** Words whose open-class readings are rare beside their grammatical use. */
const MAINLY_GRAMMAR_WORDS = parseWordSet(
  'can will over under off out down after before since till near like then only even just but please today tomorrow yesterday tonight',
);

/** Adverbs of the table that are more often another part of speech. */
const RARE_ADVERB_COSTS: Record<string, number> = {
  left: 1.5,
  right: 1,
  so: 2,
  either: 1,
  much: 1,
  more: 1,
  first: 1,
  home: 0.5,
  back: 0.3,
  too: 0.5,
};

/** The words that continue a multi-word headword. */
const PHRASE_CONTINUATIONS = new Set(
  TRANSLATION_ENTRIES.flatMap(({ headword }) => headword.toLowerCase().split(' ').slice(1)),
);

function isCapitalised(token: Token | undefined): boolean {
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

function listPhraseReadings(tokens: Token[], start: number): Reading[] {
  const readings: Reading[] = [];
  const words = [tokens[start]?.key ?? ''];
  let canBeHeadword = true;
  for (const token of tokens.slice(start + 1, start + MAXIMUM_PHRASE_LENGTH)) {
    if (token.kind !== 'word') break;
    words.push(token.key);
    const phrase = words.join(' ');
    readings.push(...listClosedClassReadings(phrase, words.length));
    if (canBeHeadword) readings.push(...listHeadwordReadings(words, isCapitalised(tokens[start])));
    canBeHeadword &&= PHRASE_CONTINUATIONS.has(token.key) || POSSESSIVE_DETERMINERS.has(token.key);
  }
  return readings.map((reading) => ({
    ...reading,
    cost: reading.cost - PHRASE_BONUS * (reading.tokenCount - 1),
  }));
}

function listHeadwordReadings(words: string[], canBeName: boolean): Reading[] {
  const tokenCount = words.length;
  const phrase = words.join(' ');
  const citationForm = words
    .map((word) => (POSSESSIVE_DETERMINERS.has(word) ? "one's" : word))
    .join(' ');
  const readings = [...new Set([phrase, citationForm, words.join('-')])]
    .flatMap((spelling) => listLexiconReadings(spelling, tokenCount))
    .filter(({ lemma }) => !/^be |^have (got )?to$/.test(lemma));
  const name = canBeName ? findEntry(phrase, 'name') : undefined;
  if (name) readings.push({ partOfSpeech: 'name', lemma: name.headword, tokenCount, cost: 0 });
  if (findEntry(phrase, 'phrase') && POSTPOSITIONS.has(words[0] ?? '')) {
    readings.push({ partOfSpeech: 'adverb', lemma: phrase, tokenCount, cost: 0.5 });
  }
  return readings;
}

function listCommonReadings({ key }: Token): Reading[] {
  const closedReadings = listClosedClassReadings(key, 1);
  if (GRAMMAR_WORDS.has(key)) return closedReadings;
  const isMainlyGrammatical =
    MAINLY_GRAMMAR_WORDS.has(key) || DETERMINER_MEANINGS.has(key) || PRONOUN_MEANINGS.has(key);
  const openReadings = listLexiconReadings(key, 1)
    .filter(({ partOfSpeech }) => partOfSpeech !== 'adverb' || !ADVERB_MEANINGS.has(key))
    .map((reading) => ({ ...reading, cost: reading.cost + (isMainlyGrammatical ? 1.5 : 0) }));
  const abbreviationReadings: Reading[] = ABBREVIATIONS.has(key)
    ? [{ partOfSpeech: 'noun', lemma: key, tokenCount: 1, cost: 0.2 }]
    : [];
  return [...closedReadings, ...openReadings, ...abbreviationReadings];
}

function addCost(readings: Reading[], cost: number): Reading[] {
  return readings.map((reading) => ({ ...reading, cost: reading.cost + cost }));
}

/** Weighs the reading as a name against the others, by the capitals of the word and its neighbours. */
function listWordReadings(tokens: Token[], index: number, token: Token): Reading[] {
  const commonReadings = listCommonReadings(token);
  const isListedName = findEntry(token.key, 'name') !== undefined;
  const isKnown = commonReadings.length > 0 || GRAMMAR_WORDS.has(token.key);
  const name: Reading = { partOfSpeech: 'name', lemma: token.text, tokenCount: 1, cost: 0 };
  if (!isCapitalised(token)) {
    if (isKnown) return commonReadings;
    return isListedName ? [name] : guessReadings(token.key);
  }
  const previousToken = tokens[index - 1];
  const isInitial = !previousToken || token.openingQuote || /^[:.!?]$/.test(previousToken.key);
  const isAcronym = /^[A-Z.]{2,}s?$/.test(token.text);
  const hasCapitalisedHeadword = findEntries(token.key).some(
    ({ headword, partOfSpeech }) => partOfSpeech !== 'name' && headword === token.text,
  );
  if (!isKnown) {
    const isPluralDay = WEEKDAYS.has(token.key.slice(0, -1));
    return [isPluralDay ? { ...name, lemma: token.text.slice(0, -1) } : name];
  }
  if (hasCapitalisedHeadword) return [...commonReadings, { ...name, cost: 1 }];
  if (isInitial && !isAcronym) {
    if (GRAMMAR_WORDS.has(token.key) && !MONTHS.has(token.key)) return commonReadings;
    const isBeforeName = isCapitalised(tokens[index + 1]);
    return [...commonReadings, { ...name, cost: isListedName ? 0.6 : isBeforeName ? 2.5 : 7 }];
  }
  const isInNameSequence =
    isCapitalised(tokens[index + 1]) || (index > 1 && isCapitalised(previousToken));
  const isTitle =
    findEntry(token.key, 'noun')?.nounClass === 'person' && !isCapitalised(previousToken);
  const prefersName = isListedName || isAcronym || (isInNameSequence && !isTitle);
  return prefersName
    ? [name, ...addCost(commonReadings, 3)]
    : [...commonReadings, { ...name, cost: 1 }];
}

/** Signs and headings capitalise every word, so their capitals do not mark names. */
function removeHeadingCapitals(tokens: Token[]): Token[] {
  const words = tokens.filter(({ kind, key }) => kind === 'word' && !GRAMMAR_WORDS.has(key));
  const isKnown = (token: Token): boolean =>
    listCommonReadings(token).length > 0 || GRAMMAR_WORDS.has(token.key);
  const isUpperCase = tokens.every(
    ({ text, kind }) => kind !== 'word' || text === text.toUpperCase(),
  );
  const isHeading =
    isUpperCase ||
    (words.length > 1 &&
      words.every((word) => isCapitalised(word) && isKnown(word) && !findEntry(word.key, 'name')));
  if (!isHeading) return tokens;
  return tokens.map((token) =>
    token.kind === 'word' && isKnown(token) ? { ...token, text: token.key } : token,
  );
}

/** Gives each word its readings, including those of the expressions that start at it. */
export function analyzeTokens(sourceTokens: Token[]): Token[] {
  const tokens = removeHeadingCapitals(sourceTokens);
  return tokens.map((token, index) =>
    token.kind === 'word'
      ? {
          ...token,
          readings: [
            ...listWordReadings(tokens, index, token),
            ...listPhraseReadings(tokens, index),
          ],
        }
      : token,
  );
}
