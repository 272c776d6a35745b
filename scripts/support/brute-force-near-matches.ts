import type { WordIndex } from '@/src/lib/dictionary/bundled-data';
import { measureLevenshteinDistance } from './levenshtein-distance';

function isTransposition(first: string, second: string): boolean {
  const index = [...first].findIndex((character, position) => character !== second[position]);
  return (
    second === first.slice(0, index) + first[index + 1] + first[index] + first.slice(index + 2)
  );
}

/** The reference for `findNearMatches`: compares `query` with every key, and returns the best 5. */
export function findNearKeysByBruteForce({ keys, ranks }: WordIndex, query: string): string[] {
  return keys
    .map((key, keyIndex) => ({ key, keyIndex, distance: measureLevenshteinDistance(query, key) }))
    .filter(({ distance }) => distance === 1 || distance === 2)
    .map(({ key, keyIndex, distance }) => ({
      key,
      rank: ranks[keyIndex] ?? 0,
      cost: isTransposition(query, key) ? 1 : distance,
    }))
    .sort((first, second) => first.cost - second.cost || first.rank - second.rank)
    .slice(0, 5)
    .map(({ key }) => key);
}
