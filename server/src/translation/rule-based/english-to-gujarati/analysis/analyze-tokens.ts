import { findEntries, findEntry } from '../../lexicon/lexicon';
import { findContextSense } from '../tables/context-senses';
import { DETERMINER_MEANINGS } from '../tables/determiners';
import { CURRENCIES, MONTHS } from '../tables/noun-kinds';
import {
  GRAMMAR_WORDS,
  isCapitalised,
  listCommonReadings,
  listPhraseReadings,
} from './common-readings';
import type { Reading, Token } from './token';
import { guessReadings } from './word-readings';

/** Occurrences in the 51 million words of SUBTLEX-US. */
const RARE_WORD_FREQUENCY = 100;

function isRareWord(readings: Reading[]): boolean {
  return readings.every(
    ({ lemma, partOfSpeech }) =>
      (findEntry(lemma, partOfSpeech)?.frequency ?? Infinity) < RARE_WORD_FREQUENCY,
  );
}

function addCost(readings: Reading[], cost: number): Reading[] {
  return readings.map((reading) => ({ ...reading, cost: reading.cost + cost }));
}

/** Weighs the reading as a name against the others, by the capitals of the word and its neighbours. */
function listWordReadings(tokens: Token[], index: number, token: Token): Reading[] {
  // Before an amount, "Rs." is a currency sign, which only the grammar interprets.
  if (CURRENCIES.has(token.key) && tokens[index + 1]?.kind === 'number') return [];
  const commonReadings = listCommonReadings(token);
  const isListedName = findEntry(token.key, 'name') !== undefined;
  const isKnown = commonReadings.length > 0 || GRAMMAR_WORDS.has(token.key);
  const name: Reading = { partOfSpeech: 'name', lemma: token.text, tokenCount: 1, cost: 0 };
  if (!isCapitalised(token) || (token.key === 'the' && index > 0)) {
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
    const singular = token.text.replace(/s$/, '');
    const isPlural =
      !isListedName && singular !== token.text && findEntry(singular, 'name') !== undefined;
    return [isPlural ? { ...name, lemma: singular } : name];
  }
  if (hasCapitalisedHeadword) return [...commonReadings, { ...name, cost: 1 }];
  if (isInitial && !isAcronym) {
    if (GRAMMAR_WORDS.has(token.key) && !MONTHS.has(token.key)) return commonReadings;
    const isBeforeName = isCapitalised(tokens[index + 1]);
    return [
      ...commonReadings,
      {
        ...name,
        cost: isListedName
          ? 0.6
          : isBeforeName || (isRareWord(commonReadings) && tokens.length > 12)
            ? 1.8
            : 7,
      },
    ];
  }
  const isInNameSequence =
    isCapitalised(tokens[index + 1]) || (index > 1 && isCapitalised(previousToken));
  const isTitle =
    findEntry(token.key, 'noun')?.nounClass === 'person' && !isCapitalised(previousToken);
  // "the Minister" is a common noun with a capital; "Mina" is a name that is also a noun.
  const hasDeterminer = tokens
    .slice(Math.max(0, index - 2), index)
    .some(({ key }) => DETERMINER_MEANINGS.has(key));
  const prefersName =
    isListedName ||
    (!hasDeterminer && !isTitle && isRareWord(commonReadings)) ||
    isAcronym ||
    (isInNameSequence && !isTitle);
  return prefersName
    ? [name, ...addCost(commonReadings, 3)]
    : [...commonReadings, { ...name, cost: 1 }];
}

function isKnownWord(token: Token): boolean {
  return GRAMMAR_WORDS.has(token.key) || listCommonReadings(token).length > 0;
}

/** Signs and headings capitalise every word, so their capitals do not mark names. */
function removeHeadingCapitals(tokens: Token[]): Token[] {
  const words = tokens.filter(({ kind, key }) => kind === 'word' && !GRAMMAR_WORDS.has(key));

  const isUpperCase = tokens.every(
    ({ text, kind }) => kind !== 'word' || text === text.toUpperCase(),
  );
  const isHeading =
    isUpperCase ||
    (words.length > 1 &&
      words.every(
        (word) => isCapitalised(word) && isKnownWord(word) && !findEntry(word.key, 'name'),
      ));
  if (!isHeading) return tokens;
  return tokens.map((token) =>
    token.kind === 'word' && isKnownWord(token) ? { ...token, text: token.key } : token,
  );
}

function addContextSenses(tokens: Token[]): Token[] {
  const sentenceWords = new Set(
    tokens.flatMap(({ key, readings }) => [key, ...readings.map(({ lemma }) => lemma)]),
  );
  const addSense = (reading: Reading): Reading => {
    const contextSense =
      reading.partOfSpeech === 'noun' ? findContextSense(reading.lemma, sentenceWords) : undefined;
    return contextSense === undefined ? reading : { ...reading, contextSense };
  };
  return tokens.map((token) => ({ ...token, readings: token.readings.map(addSense) }));
}

/** Gives each word its readings, including those of the expressions that start at it. */
export function analyzeTokens(sourceTokens: Token[]): Token[] {
  const tokens = removeHeadingCapitals(sourceTokens);
  const analyzedTokens = tokens.map((token, index) =>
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
  return addContextSenses(analyzedTokens);
}
