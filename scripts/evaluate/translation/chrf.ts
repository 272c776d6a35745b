/** Corpus chrF++ with the defaults of sacreBLEU: character order 6, word order 2, beta 2. */

const CHARACTER_ORDER = 6;
const WORD_ORDER = 2;
const BETA = 2;
const ASCII_PUNCTUATION = new Set('!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~');

interface OrderStatistics {
  hypothesisCount: number;
  referenceCount: number;
  matchCount: number;
}

/** Splits one punctuation mark from the end of each word, or else from its start. */
function splitWords(text: string): string[] {
  return (text.match(/\S+/g) ?? []).flatMap((word) => {
    if (word.length === 1) return [word];
    if (ASCII_PUNCTUATION.has(word.slice(-1))) return [word.slice(0, -1), word.slice(-1)];
    return ASCII_PUNCTUATION.has(word.charAt(0)) ? [word.charAt(0), word.slice(1)] : [word];
  });
}

function countNgrams(units: string[], order: number): Map<string, number> {
  const counts = new Map<string, number>();
  for (let start = 0; start + order <= units.length; start++) {
    const ngram = units.slice(start, start + order).join(' ');
    counts.set(ngram, (counts.get(ngram) ?? 0) + 1);
  }
  return counts;
}

function countAllOrders(text: string): Map<string, number>[] {
  const characters = [...text.replace(/\s/g, '')];
  const words = splitWords(text);
  return [
    ...Array.from({ length: CHARACTER_ORDER }, (_, index) => countNgrams(characters, index + 1)),
    ...Array.from({ length: WORD_ORDER }, (_, index) => countNgrams(words, index + 1)),
  ];
}

function addPair(totals: OrderStatistics[], hypothesis: string, reference: string): void {
  const referenceOrders = countAllOrders(reference);
  countAllOrders(hypothesis).forEach((hypothesisCounts, order) => {
    const referenceCounts = referenceOrders[order];
    if (!referenceCounts?.size) return;
    const total = (totals[order] ??= { hypothesisCount: 0, referenceCount: 0, matchCount: 0 });
    for (const count of referenceCounts.values()) total.referenceCount += count;
    for (const [ngram, count] of hypothesisCounts) {
      total.hypothesisCount += count;
      total.matchCount += Math.min(count, referenceCounts.get(ngram) ?? 0);
    }
  });
}

/** Returns a score from 0 to 100. `hypotheses` and `references` are parallel. */
export function computeChrf(hypotheses: string[], references: string[]): number {
  const totals: OrderStatistics[] = [];
  hypotheses.forEach((hypothesis, index) => addPair(totals, hypothesis, references[index] ?? ''));
  const orders = totals.filter(({ hypothesisCount }) => hypothesisCount > 0);
  const averageOver = (key: 'hypothesisCount' | 'referenceCount'): number =>
    orders.reduce((sum, order) => sum + order.matchCount / order[key], 0) / orders.length;
  const precision = averageOver('hypothesisCount');
  const recall = averageOver('referenceCount');
  if (!(precision + recall > 0)) return 0;
  return (100 * (1 + BETA ** 2) * precision * recall) / (BETA ** 2 * precision + recall);
}
