import { lookUpWord } from '@/src/lib/dictionary';
import { readTsv } from '../support/tsv';

/** Lower-case words only, since capitalised ones are mostly names. */
const ENGLISH_WORD_PATTERN = /(?<![\p{L}'’])[a-z]{3,}(?![\p{L}'’])/gu;
const GUJARATI_TOKEN_PATTERN = /[\u0a81-\u0ae3][\u0a81-\u0ae3\u200c\u200d]*/g;

function printCoverage(label: string, words: string[], listsMisses: boolean): void {
  const missedWords = words.filter((word) => lookUpWord(word).length === 0);
  const foundCount = words.length - missedWords.length;
  console.log(
    `${label}: ${((100 * foundCount) / words.length).toFixed(1)}% (${foundCount} of ${words.length})`,
  );
  if (listsMisses) console.log([...new Set(missedWords)].join(' '));
}

/**
 * Prints the share of words that `lookUpWord` finds in a TSV file with the columns `english` and
 * `gujarati`. Near matches do not count. The option `--misses` lists the words that it does not find.
 */
export default function evaluateDictionary(dataPath: string, options: string[]): void {
  const rows = readTsv(dataPath);
  const englishWords = rows.flatMap((row) => row.english?.match(ENGLISH_WORD_PATTERN) ?? []);
  const gujaratiTokens = rows.flatMap((row) => row.gujarati?.match(GUJARATI_TOKEN_PATTERN) ?? []);
  if (englishWords.length === 0 || gujaratiTokens.length === 0) {
    throw new RangeError(`Expected text in the columns "english" and "gujarati" of ${dataPath}`);
  }
  const listsMisses = options.includes('--misses');
  printCoverage('Distinct English words', [...new Set(englishWords)], listsMisses);
  printCoverage('Gujarati tokens', gujaratiTokens, listsMisses);
}
