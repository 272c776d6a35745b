import { compareStrings } from '@/common/text/compare-strings';
import {
  createLetterMask,
  LINE_SEPARATOR,
  type LengthBucket,
  type WordIndexFile,
} from '@/src/lib/dictionary/data-format';
import { groupBy } from '../../support/group-by';

/** Links a key to an entry. `weight` orders a key's entries; its sum ranks the key. */
export interface Posting {
  key: string;
  entryIndex: number;
  weight: number;
}

function rankByWeight(weights: number[]): number[] {
  const ranks = weights.map(() => 0);
  weights
    .map((weight, keyIndex) => ({ weight, keyIndex }))
    .sort((first, second) => second.weight - first.weight)
    .forEach(({ keyIndex }, rank) => (ranks[keyIndex] = rank));
  return ranks;
}

function buildLengthBuckets(keys: string[]): LengthBucket[] {
  const buckets: LengthBucket[] = [];
  keys.forEach((key, keyIndex) => {
    while (buckets.length <= key.length) buckets.push({ keyIndices: [], letterMasks: [] });
    buckets[key.length]?.keyIndices.push(keyIndex);
    buckets[key.length]?.letterMasks.push(createLetterMask(key));
  });
  return buckets;
}

export function buildWordIndex(postings: Posting[]): WordIndexFile {
  const groups = [...groupBy(postings, ({ key }) => key)].sort(([first], [second]) =>
    compareStrings(first, second),
  );
  const keys = groups.map(([key]) => key);
  const entryIndices: number[] = [];
  const entryOffsets = [0];
  for (const [, keyPostings] of groups) {
    keyPostings.sort((first, second) => second.weight - first.weight);
    entryIndices.push(...new Set(keyPostings.map(({ entryIndex }) => entryIndex)));
    entryOffsets.push(entryIndices.length);
  }
  return {
    keys: keys.join(LINE_SEPARATOR),
    ranks: rankByWeight(
      groups.map(([, group]) => group.reduce((sum, { weight }) => sum + weight, 0)),
    ),
    entryOffsets,
    entryIndices,
    lengthBuckets: buildLengthBuckets(keys),
  };
}
