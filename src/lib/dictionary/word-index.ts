import { createLookupKey } from '@/common/text/lookup-key';
import { getEntrySummary, getWordIndex, type WordIndex } from './bundled-data';
import type { MatchKind, WordMatch } from './types';

/** Returns the first of `length` sorted values that is not less than `target`, as an index. */
export function findLowerBound(
  length: number,
  getValue: (index: number) => string,
  target: string,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getValue(middle) < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the index at which `key` is, or would be, in `index.keys`. */
export function findInsertionIndex({ keys }: WordIndex, key: string): number {
  return findLowerBound(keys.length, (keyIndex) => keys[keyIndex] ?? '', key);
}

export function findKeyIndex(index: WordIndex, key: string): number | undefined {
  const keyIndex = findInsertionIndex(index, key);
  return index.keys[keyIndex] === key ? keyIndex : undefined;
}

/** Returns the index of the language that `key` is written in. */
export function selectWordIndex(key: string): WordIndex {
  return getWordIndex(/[\u0a81-\u0aff]/.test(key) ? 'gu' : 'en');
}

export function listEntryIndices(index: WordIndex, keyIndex: number): number[] {
  return index.entryIndices.slice(index.entryOffsets[keyIndex], index.entryOffsets[keyIndex + 1]);
}

export function sortByRank({ ranks }: WordIndex, keyIndices: number[]): number[] {
  return keyIndices.sort((first, second) => (ranks[first] ?? 0) - (ranks[second] ?? 0));
}

export function createMatch(index: WordIndex, keyIndex: number, kind: MatchKind): WordMatch {
  const key = index.keys[keyIndex] ?? '';
  const entries = listEntryIndices(index, keyIndex).map(getEntrySummary);
  const spellings =
    index.language === 'en' ? [entries[0]?.headword ?? key] : (entries[0]?.gujaratiMeanings ?? []);
  const word = spellings.includes(key)
    ? key
    : spellings.find((text) => createLookupKey(text) === key);
  return { word: word ?? key, language: index.language, kind, entries };
}

/** Keeps the first match of each word. */
export function removeDuplicateMatches(matches: WordMatch[]): WordMatch[] {
  return matches.filter(
    (match, index) => matches.findIndex(({ word }) => word === match.word) === index,
  );
}
