import { createWord } from '../phrases';
import type { Word } from '../tree';
import { listGuessedReadings } from './guessed-readings';
import { listModifierReadings, listNounReadings, listPronounReadings } from './nominal-readings';
import { convertSuffix, segmentSuffixes } from './segment-suffixes';
import { listVerbReadings } from './verb-readings';

const CACHE_CAPACITY = 10_000;
/** A word whose best reading costs more than this can also be a name or a loanword. */
const DOUBTFUL_COST = 2.2;
const SEPARATE_SUFFIX_PATTERN = /^(માં)?(નો|ની|નું|ના|નાં)$|^(નુ|મા|વાળ(ો|ી|ું|ા|ાં))$/;

const readingsByText = new Map<string, Word[]>();

/** Returns the readings of a word or an expression that the lexicon and the rule tables have. */
export function listLexicalReadings(text: string): Word[] {
  return segmentSuffixes(text).flatMap((part) => [
    ...listNounReadings(text, part),
    ...listModifierReadings(text, part),
    ...(text.includes(' ') ? [] : listPronounReadings(text, part)),
    ...(text.includes(' ') ? [] : listVerbReadings(text, part)),
  ]);
}

/** Reads a case suffix that is written apart from its noun: ભારત નો. */
function listSuffixReadings(text: string): Word[] {
  if (!SEPARATE_SUFFIX_PATTERN.test(text)) return [];
  const { marker, isAttributive } = convertSuffix(text.replace(/^(નુ|મા)$/, '$1ં'));
  return [createWord(text, 'postposition', { lemma: marker, isAttributive, cost: 1.2 })];
}

function analyzeWord(text: string): Word[] {
  const readings = [...listLexicalReadings(text.replace(/\.$/, '')), ...listSuffixReadings(text)];
  const isCertain = readings.some(
    ({ cost, category }) => cost < DOUBTFUL_COST && category !== 'verb',
  );
  const isCertainVerb = readings.some(({ cost }) => cost < 1.6);
  return (isCertain || isCertainVerb) && !text.endsWith('.')
    ? readings
    : [...readings, ...listGuessedReadings(text)];
}

/** Returns every reading of one Gujarati word. There is always at least one. */
export function listWordReadings(text: string): Word[] {
  const cachedReadings = readingsByText.get(text);
  if (cachedReadings) return cachedReadings;
  if (readingsByText.size >= CACHE_CAPACITY) readingsByText.clear();
  const readings = analyzeWord(text);
  readingsByText.set(text, readings);
  return readings;
}
