import {
  encodeCost,
  encodeIndex,
  WORD_BOUNDARY,
  type LetterModel,
} from '@/src/lib/transliteration/data-format';
import { listTrieNodes, packTrie } from './pack-trie';
import { incrementCount, type Counter } from './counter';

const ORDER = 6;
const DISCOUNT = 0.85;
/** N-grams of this length or more are dropped if they occur in too few words. */
const MIN_PRUNED_LENGTH = 4;
const MIN_COUNT = 3;

function countNgrams(words: string[]): Counter {
  const counts: Counter = new Map();
  for (const word of words) {
    const text = WORD_BOUNDARY + word + WORD_BOUNDARY;
    for (let end = 2; end <= text.length; end++) {
      incrementCount(counts, text.slice(Math.max(0, end - ORDER), end));
    }
  }
  return counts;
}

/** Adds the suffixes of the n-grams. `countsContexts` counts distinct left contexts, not occurrences. */
function addSuffixCounts(longestCounts: Counter, countsContexts: boolean): Counter {
  const counts = new Map(longestCounts);
  for (let length = ORDER; length > 1; length--) {
    for (const [ngram, count] of counts) {
      if (ngram.length === length)
        incrementCount(counts, ngram.slice(1), countsContexts ? 1 : count);
    }
  }
  return counts;
}

/** Trains an interpolated Kneser-Ney model of the letters of `words`. */
export function trainLetterModel(words: string[]): LetterModel {
  const longestCounts = countNgrams(words);
  const occurrences = addSuffixCounts(longestCounts, false);
  const contextTotals: Counter = new Map();
  const backOffTotals: Counter = new Map();
  const keptCounts: Counter = new Map();
  for (const [ngram, count] of addSuffixCounts(longestCounts, true)) {
    const isKept = ngram.length < MIN_PRUNED_LENGTH || (occurrences.get(ngram) ?? 0) >= MIN_COUNT;
    incrementCount(contextTotals, ngram.slice(0, -1), count);
    incrementCount(backOffTotals, ngram.slice(0, -1), isKept ? DISCOUNT : count);
    if (isKept) keptCounts.set(ngram, count - DISCOUNT);
  }
  const getBackOffWeight = (context: string): number =>
    (backOffTotals.get(context) ?? 1) / (contextTotals.get(context) ?? 1);

  const nodes = listTrieNodes(keptCounts.keys());
  const letterCount = nodes.filter(({ length }) => length === 1).length;
  const costs = new Map([['', Math.log(letterCount)]]);
  for (const ngram of nodes.slice(1)) {
    const context = ngram.slice(0, -1);
    const ownProbability = (keptCounts.get(ngram) ?? 0) / (contextTotals.get(context) ?? 1);
    const shorterProbability = Math.exp(-(costs.get(ngram.slice(1)) ?? Infinity));
    costs.set(ngram, -Math.log(ownProbability + getBackOffWeight(context) * shorterProbability));
  }
  const nodeIndices = new Map(nodes.map((node, index) => [node, index]));
  return {
    ...packTrie(nodes, costs),
    backOffCosts: nodes.map((node) => encodeCost(-Math.log(getBackOffWeight(node)))).join(''),
    backOffIndices: nodes.map((node) => encodeIndex(nodeIndices.get(node.slice(1)) ?? 0)).join(''),
  };
}
