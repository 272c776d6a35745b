import * as fc from 'fast-check';
import { createLookupKey } from '@/common/text/lookup-key';
import { findNearKeysByBruteForce } from '@/scripts/support/brute-force-near-matches';
import { measureLevenshteinDistance } from '@/scripts/support/levenshtein-distance';
import { getWordIndex } from './bundled-data';
import { measureEditDistance } from './edit-distance';
import { findNearMatches } from './near-matches';

test('measureEditDistance equals the Levenshtein distance up to its limit', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 7 });
  fc.assert(
    fc.property(text, text, (first, second) => {
      expect(measureEditDistance(first, second, 2)).toBe(
        Math.min(3, measureLevenshteinDistance(first, second)),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['en', ['', 'e', 'st', 'z']],
  ['gu', ['', 'ર', 'કા', 'ળ']],
] as const)('%s near matches equal a brute-force search', (language, insertions) => {
  const index = getWordIndex(language);
  const misspelling = fc
    .tuple(fc.nat(index.keys.length - 1), fc.nat(8), fc.nat(2), fc.constantFrom(...insertions))
    .map(([keyIndex, position, deletedCount, insertion]) => {
      const key = index.keys[keyIndex];
      return createLookupKey(
        key.slice(0, 1 + position) + insertion + key.slice(1 + position + deletedCount),
      );
    });
  fc.assert(
    fc.property(misspelling, (query) => {
      const keys = findNearMatches(query).map(({ word }) => createLookupKey(word));
      expect(keys).toEqual(findNearKeysByBruteForce(index, query));
    }),
    { seed: 1, numRuns: 8 },
  );
});

test.each([
  ['teh', 'the'],
  ['recieve', 'receive'],
  ['hapy', 'happy'],
  ['પુસતક', 'પુસ્તક'],
])('offers for %s first %s', (query, expected) => {
  expect(findNearMatches(query)[0].word).toBe(expected);
});
