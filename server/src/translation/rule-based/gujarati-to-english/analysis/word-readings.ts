import { createWord } from '../phrases';
import { PREPOSITIONS } from '../tables/postpositions';
import type { Word } from '../tree';
import { listGuessedReadings } from './guessed-readings';
import { listModifierReadings, listNounReadings, listPronounReadings } from './nominal-readings';
import { convertSuffix, segmentSuffixes } from './segment-suffixes';
import { listVerbReadings } from './verb-readings';

const CACHE_CAPACITY = 10_000;
/** A word whose best reading costs more than this can also be a name or a loanword. */
const DOUBTFUL_COST = 2.2;
const FUNCTION_WORD_COST = 1;
const SEPARATE_SUFFIX_PATTERN = /^(માં)?(નો|ની|નું|ના|નાં)$|^(નુ|મા|વાળ(ો|ી|ું|ા|ાં))$/;

const readingsByText = new Map<string, Word[]>();

/** Returns the readings of a word or an expression that the lexicon and the rule tables have. */
export function listLexicalReadings(text: string): Word[] {
  const readings = segmentSuffixes(text).flatMap((part) => [
    ...listNounReadings(text, part),
    ...listModifierReadings(text, part),
    ...(text.includes(' ') ? [] : listPronounReadings(text, part)),
    ...(text.includes(' ') ? [] : listVerbReadings(text, part)),
  ]);
  // A listed word is likelier than a passive or causative that is spelled like it: મનાઈ.
  const isListed = readings.some(({ lemma, category }) => lemma === text && category !== 'verb');
  const isFunctionWord = readings.some(
    ({ lemma, cost }) => lemma === text && cost <= FUNCTION_WORD_COST,
  );
  // A function word is not the plural of a noun: ચાલો.
  return readings
    .filter(({ derivation }) => !isListed || !derivation)
    .filter(({ category, lemma }) => !isFunctionWord || category !== 'noun' || `${lemma}ો` !== text)
    .map((word) =>
      isFunctionWord && word.category === 'verb' && word.cost > FUNCTION_WORD_COST
        ? { ...word, cost: word.cost + 1 }
        : word,
    );
}

/** Reads a case suffix that is written apart from its noun: ભારત નો. */
function listSuffixReadings(text: string): Word[] {
  if (!SEPARATE_SUFFIX_PATTERN.test(text)) return [];
  const { marker, isAttributive } = convertSuffix(text.replace(/^(નુ|મા)$/, '$1ં'));
  return [
    createWord(text, 'postposition', {
      lemma: marker,
      english: PREPOSITIONS.get(marker) ?? '',
      isAttributive,
      cost: text === 'મા' ? 2.6 : 1.2,
    }),
  ];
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

function markContestedReadings(readings: Word[]): Word[] {
  const contentReadings = readings.filter(({ category }) => /^(noun|name|verb)$/.test(category));
  return readings.map((word) => {
    const hasRival = contentReadings.some(
      (rival) =>
        rival.category !== word.category && rival.lemma !== word.lemma && rival.cost < word.cost,
    );
    return hasRival && word.cost > FUNCTION_WORD_COST ? { ...word, isContested: true } : word;
  });
}

/** Returns every reading of one Gujarati word. There is always at least one. */
export function listWordReadings(text: string): Word[] {
  const cachedReadings = readingsByText.get(text);
  if (cachedReadings) return cachedReadings;
  if (readingsByText.size >= CACHE_CAPACITY) readingsByText.clear();
  const readings = markContestedReadings(analyzeWord(text));
  readingsByText.set(text, readings);
  return readings;
}
