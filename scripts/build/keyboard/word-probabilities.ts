import path from 'node:path';
import { CASE_SUFFIXES } from '@/common/gujarati/morphology/postpositions';
import { isWellFormedWord } from '@/common/gujarati/script/letters';
import type { LexiconEntry } from '@/common/lexicon/lexicon-entry';
import { getCorpusCount } from '../../support/corpus-counts';
import { DATA_DIRECTORY } from '../../support/paths';
import { readTsv } from '../../support/tsv';
import { incrementCount, sumCounts, type Counter } from './counter';

/** Occurrences per million words of a form in each band of the frequency list. */
const FREQUENCIES_BY_BAND = [5000, 800, 200, 60, 20];

/** The share of the probability that each source gives. The rest is left for unlisted words. */
const SOURCE_WEIGHTS = { frequencyList: 0.55, sentences: 0.03, lexicon: 0.12, wordList: 0.15 };

const HEADWORD_FREQUENCY_EXPONENT = 0.3;
const CASE_FORM_WEIGHT = 2;

function extractWords(text: string): string[] {
  return (text.match(/[\u0a81-\u0acd]+/g) ?? []).filter(isWellFormedWord);
}

/** Returns the forms of the frequency list, commonest first. */
export function readFrequencyList(): Counter {
  const rows = readTsv(path.join(DATA_DIRECTORY, 'keyboard/word-frequencies.tsv'));
  return new Map(
    rows.map(({ word = '', band }) => {
      const frequency = FREQUENCIES_BY_BAND[Number(band) - 1];
      if (frequency === undefined || !isWellFormedWord(word)) {
        throw new SyntaxError(
          `Expected a Gujarati word and a band of 1 to 5, received "${word}", ${band}`,
        );
      }
      return [word, frequency];
    }),
  );
}

function countSentenceWords(): Counter {
  const counts: Counter = new Map();
  for (const row of readTsv(path.join(DATA_DIRECTORY, 'sentence-pairs/development.tsv'))) {
    for (const word of extractWords(row.gujarati ?? '')) incrementCount(counts, word);
  }
  return counts;
}

/** Weighs each meaning by its rank and by the damped frequency of its English headword. */
function weighMeanings(lexicon: LexiconEntry[]): Counter {
  const weights: Counter = new Map();
  for (const { headword, meanings } of lexicon) {
    const headwordWeight =
      (getCorpusCount(headword.toLowerCase()) + 10) ** HEADWORD_FREQUENCY_EXPONENT;
    for (const [rank, { text }] of meanings.entries()) {
      const words = extractWords(text);
      for (const word of words)
        incrementCount(weights, word, headwordWeight / (rank + 1) / words.length);
    }
  }
  return weights;
}

/** The word list has no frequencies, but a common word has more of its inflected forms in it. */
function weighListedWords(words: Set<string>): Counter {
  return new Map(
    [...words].map((word) => [
      word,
      1 + CASE_FORM_WEIGHT * CASE_SUFFIXES.filter((suffix) => words.has(word + suffix)).length,
    ]),
  );
}

/** Estimates the probability of each known Gujarati form in running text. */
export function estimateWordProbabilities(wordList: Set<string>, lexicon: LexiconEntry[]): Counter {
  const sources: [Counter, number][] = [
    [readFrequencyList(), SOURCE_WEIGHTS.frequencyList],
    [countSentenceWords(), SOURCE_WEIGHTS.sentences],
    [weighMeanings(lexicon), SOURCE_WEIGHTS.lexicon],
    [weighListedWords(wordList), SOURCE_WEIGHTS.wordList],
  ];
  const probabilities: Counter = new Map();
  for (const [counter, sourceWeight] of sources) {
    const total = sumCounts(counter);
    for (const [word, amount] of counter)
      incrementCount(probabilities, word, (sourceWeight * amount) / total);
  }
  return probabilities;
}
