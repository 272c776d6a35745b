import { createLookupKey } from '@/common/text/lookup-key';
import type { WordIndex } from './bundled-data';
import { createLetterMask } from './data-format';
import { listTranspositions, measureEditDistance } from './edit-distance';
import type { WordMatch } from './types';
import { createMatch, findKeyIndex, selectWordIndex, sortByRank } from './word-index';

export const MAX_NEAR_MATCHES = 5;
const MAX_EDIT_DISTANCE = 2;

/**
 * Returns the keys of one length that have at most `limit` letters which `key` lacks, and lack at
 * most `limit` of its letters. One edit adds and removes at most one letter, so no match is lost.
 */
function listCandidates(index: WordIndex, key: string, length: number, limit: 1 | 2): number[] {
  const { keyIndices = [], letterMasks = [] } = index.lengthBuckets[length] ?? {};
  const keyMask = createLetterMask(key);
  const candidates: number[] = [];
  for (let position = 0, count = letterMasks.length; position < count; position++) {
    const mask = letterMasks[position] as number;
    // `bits & (bits - 1)` clears the lowest set bit.
    let missing = keyMask & ~mask;
    missing &= missing - 1;
    if (limit === 2 ? missing & (missing - 1) : missing) continue;
    let extra = mask & ~keyMask;
    extra &= extra - 1;
    if (limit === 2 ? extra & (extra - 1) : extra) continue;
    candidates.push(keyIndices[position] as number);
  }
  return candidates;
}

/** Returns the keys at exactly `distance` edits from `key`. */
function findKeysAtDistance(index: WordIndex, key: string, distance: 1 | 2): number[] {
  const keyIndices: number[] = [];
  for (let length = key.length - distance; length <= key.length + distance; length++) {
    for (const keyIndex of listCandidates(index, key, length, distance)) {
      if (measureEditDistance(key, index.keys[keyIndex] ?? '', distance) === distance) {
        keyIndices.push(keyIndex);
      }
    }
  }
  return keyIndices;
}

/**
 * Returns up to 5 other words within Levenshtein distance 2 of `query`, in either script: nearest
 * first, then commonest. Swapping two adjacent letters ranks as one edit, so "teh" offers "the".
 */
export function findNearMatches(query: string): WordMatch[] {
  const key = createLookupKey(query);
  if (key === '') return [];
  const index = selectWordIndex(key);
  const transposedKeys = listTranspositions(key)
    .filter((text) => text !== key)
    .flatMap((text) => findKeyIndex(index, text) ?? []);
  const nearestKeys = sortByRank(index, [...findKeysAtDistance(index, key, 1), ...transposedKeys]);
  const fartherKeys =
    nearestKeys.length < MAX_NEAR_MATCHES
      ? sortByRank(index, findKeysAtDistance(index, key, MAX_EDIT_DISTANCE))
      : [];
  return [...new Set([...nearestKeys, ...fartherKeys])]
    .slice(0, MAX_NEAR_MATCHES)
    .map((keyIndex) => createMatch(index, keyIndex, 'near'));
}
