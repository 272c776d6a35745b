/** Scores the keyboard's candidates on a TSV file with the columns `latin` and `gujarati`. */
import { transliterateLiterally } from '@/common/gujarati/script/literal-rules';
import { listCandidates } from '@/src/lib/transliteration/candidates';
import { readTsv } from '../support/tsv';

interface RowResult {
  expectedWord: string;
  /** The index of the expected word among the candidates, or -1. */
  rank: number;
  isLiteralMatch: boolean;
}

function printAccuracy(label: string, results: RowResult[]): void {
  const formatShare = (predicate: (result: RowResult) => boolean): string =>
    `${((100 * results.filter(predicate).length) / results.length).toFixed(1)}%`;
  console.log(
    `${label}: top-1 ${formatShare(({ rank }) => rank === 0)}, ` +
      `top-5 ${formatShare(({ rank }) => rank !== -1)}, ` +
      `literal table alone ${formatShare(({ isLiteralMatch }) => isLiteralMatch)} (${results.length} rows)`,
  );
}

export default function evaluateCandidates(dataPath: string): void {
  const results = readTsv(dataPath).map(({ latin = '', gujarati = '' }) => ({
    expectedWord: gujarati,
    rank: listCandidates(latin).indexOf(gujarati),
    isLiteralMatch: transliterateLiterally(latin) === gujarati,
  }));
  const distinctWords = [...new Set(results.map(({ expectedWord }) => expectedWord))];
  const oddWords = new Set(distinctWords.filter((_, index) => index % 2 === 0));
  printAccuracy('All words', results);
  printAccuracy(
    'Odd-numbered words',
    results.filter(({ expectedWord }) => oddWords.has(expectedWord)),
  );
  printAccuracy(
    'Even-numbered words',
    results.filter(({ expectedWord }) => !oddWords.has(expectedWord)),
  );
}
