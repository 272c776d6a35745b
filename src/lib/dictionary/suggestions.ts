import { createLookupKey } from '@/common/text/lookup-key';
import type { WordIndex } from './bundled-data';
import { LINE_SEPARATOR } from './data-format';
import type { WordMatch } from './types';
import { createMatch, findInsertionIndex, selectWordIndex, sortByRank } from './word-index';

export const MAX_SUGGESTIONS = 20;

/** Returns the `count` commonest keys from `startIndex` up to `endIndex`, commonest first. */
function selectMostFrequentKeys(
  index: WordIndex,
  startIndex: number,
  endIndex: number,
  count: number,
): number[] {
  const { ranks } = index;
  let keyIndices: number[] = [];
  let rankLimit = Infinity;
  for (let keyIndex = startIndex; keyIndex < endIndex; keyIndex++) {
    if ((ranks[keyIndex] ?? 0) > rankLimit) continue;
    keyIndices.push(keyIndex);
    // Trimming in batches avoids sorting the thousands of keys that a one-letter prefix has.
    if (keyIndices.length === count * 2) {
      keyIndices = sortByRank(index, keyIndices).slice(0, count);
      rankLimit = ranks[keyIndices[count - 1] ?? 0] ?? Infinity;
    }
  }
  return sortByRank(index, keyIndices).slice(0, count);
}

/** Returns up to 20 words that start with `query`, in either script: an exact match, then by frequency. */
export function suggestWords(query: string): WordMatch[] {
  const prefix = createLookupKey(query);
  if (prefix === '') return [];
  const index = selectWordIndex(prefix);
  const startIndex = findInsertionIndex(index, prefix);
  const exactMatches =
    index.keys[startIndex] === prefix ? [createMatch(index, startIndex, 'exact')] : [];
  const keyIndices = selectMostFrequentKeys(
    index,
    startIndex + exactMatches.length,
    findInsertionIndex(index, `${prefix}\uffff`),
    MAX_SUGGESTIONS - exactMatches.length,
  );
  return [...exactMatches, ...keyIndices.map((keyIndex) => createMatch(index, keyIndex, 'prefix'))];
}

/** Returns up to 20 of the commonest phrases that have `query` as a later word: ઊંઘ in ગાઢ ઊંઘ. */
export function findPhrasesContaining(query: string): WordMatch[] {
  const key = createLookupKey(query);
  if (key === '') return [];
  const index = selectWordIndex(key);
  const { keyLines } = index;
  const keyIndices = new Set<number>();
  const substring = ` ${key}`;
  for (
    let offset = keyLines.indexOf(substring);
    offset >= 0;
    offset = keyLines.indexOf(substring, offset + 1)
  ) {
    if (/\S/.test(keyLines.charAt(offset + substring.length))) continue;
    const lineEnd = keyLines.indexOf(LINE_SEPARATOR, offset);
    const phrase = keyLines.slice(
      keyLines.lastIndexOf(LINE_SEPARATOR, offset) + 1,
      lineEnd < 0 ? undefined : lineEnd,
    );
    keyIndices.add(findInsertionIndex(index, phrase));
  }
  return sortByRank(index, [...keyIndices])
    .slice(0, MAX_SUGGESTIONS)
    .map((keyIndex) => createMatch(index, keyIndex, 'phrase'));
}
