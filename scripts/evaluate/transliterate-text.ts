/** Scores message conversion on a TSV file of sentences with the columns `latin` and `gujarati`. */
import { transliterateText } from '@/src/lib/transliteration/transliterate-text';
import { measureLevenshteinDistance } from '../support/levenshtein-distance';
import { readTsv } from '../support/tsv';

interface SentenceResult {
  errorCount: number;
  wordCount: number;
}

function extractGujaratiWords(text: string): string[] {
  return text.normalize('NFC').match(/[\u0a81-\u0ae3]+/g) ?? [];
}

function compareSentences(expectedText: string, text: string): SentenceResult {
  const [expectedWords, words] = [extractGujaratiWords(expectedText), extractGujaratiWords(text)];
  // With one character per distinct word, the distance between strings counts word edits.
  const vocabulary = [...expectedWords, ...words];
  const encodeWords = (list: string[]): string =>
    String.fromCharCode(...list.map((word) => vocabulary.indexOf(word)));
  return {
    errorCount: measureLevenshteinDistance(encodeWords(expectedWords), encodeWords(words)),
    wordCount: expectedWords.length,
  };
}

function printErrorRate(label: string, results: SentenceResult[]): void {
  const errorCount = results.reduce((sum, result) => sum + result.errorCount, 0);
  const wordCount = results.reduce((sum, result) => sum + result.wordCount, 0);
  const errorRate = ((100 * errorCount) / wordCount).toFixed(1);
  console.log(`${label}: word error rate ${errorRate}% (${wordCount} Gujarati words)`);
}

export default function evaluateConversion(dataPath: string): void {
  const results = readTsv(dataPath).map(({ latin = '', gujarati = '' }) =>
    compareSentences(gujarati, transliterateText(latin)),
  );
  printErrorRate('All rows', results);
  printErrorRate(
    'Odd-numbered rows',
    results.filter((_, index) => index % 2 === 0),
  );
  printErrorRate(
    'Even-numbered rows',
    results.filter((_, index) => index % 2 === 1),
  );
}
