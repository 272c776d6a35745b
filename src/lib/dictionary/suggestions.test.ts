import { createLookupKey } from '@/common/text/lookup-key';
import { getWordIndex } from './bundled-data';
import { findPhrasesContaining, suggestWords } from './suggestions';

test.each([
  ['en', 's'],
  ['en', 'happ'],
  ['gu', 'પા'],
] as const)('suggests the commonest %s words that start with %s', (language, prefix) => {
  const { keys, ranks } = getWordIndex(language);
  const expected = keys
    .map((key, keyIndex) => ({ key, rank: key === prefix ? -1 : ranks[keyIndex] }))
    .filter(({ key }) => key.startsWith(prefix))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, 20)
    .map(({ key }) => key);
  expect(suggestWords(prefix).map(({ word }) => createLookupKey(word))).toEqual(expected);
});

test('puts an exact match before a commoner word', () => {
  expect(suggestWords('ear').slice(0, 2)).toMatchObject([
    { word: 'ear', kind: 'exact' },
    { kind: 'prefix' },
  ]);
});

test('gives each suggestion its part of speech and meanings', () => {
  expect(suggestWords('happy')[0].entries[0]).toMatchObject({
    pos: 'adjective',
    gujaratiMeanings: expect.arrayContaining(['ખુશ']),
  });
});

test('finds phrases by a later whole word', () => {
  const phrases = findPhrasesContaining('જોવી').map(({ word }) => word);
  expect(phrases).toContain('રાહ જોવી');
  expect(phrases.filter((phrase) => !phrase.split(' ').includes('જોવી'))).toEqual([]);
});
