import { getEntries, getEntrySummaries } from '.';
import { getEntryDetails, getWordIndex } from './bundled-data';

function listForms(headword: string, pos: string): string[] | undefined {
  return getEntries(headword)
    .find((entry) => entry.pos === pos)
    ?.forms.map(({ text }) => text);
}

test('"happy" has every section of Word Detail', () => {
  expect(getEntries('happy')).toMatchObject([
    {
      pos: 'adjective',
      pronunciation: 'હૅપી',
      gujaratiMeanings: expect.arrayContaining(['ખુશ']),
      definitions: expect.arrayContaining([expect.stringContaining('pleasure')]),
      examples: expect.arrayContaining([expect.stringContaining('happy')]),
      synonyms: expect.arrayContaining(['glad', 'cheerful']),
      antonyms: expect.arrayContaining(['unhappy', 'sad']),
    },
  ]);
});

test('returns every part of speech, the commonest first', () => {
  expect(getEntrySummaries('water').map(({ pos }) => pos)).toEqual(['noun', 'verb']);
});

test('puts the entries with the given capitalisation first', () => {
  expect(getEntries('May')[0].pos).toBe('name');
  expect(getEntries('may')[0].pos).toBe('verb');
});

test.each([
  ['go', 'verb', ['goes', 'went', 'gone', 'going']],
  ['child', 'noun', ['children']],
  ['happy', 'adjective', ['happier', 'happiest']],
  ['beautiful', 'adjective', []],
  ['advice', 'noun', []],
  ['sadness', 'noun', []],
  ['must', 'verb', []],
])('lists the forms of %s (%s)', (headword, pos, expected) => {
  expect(listForms(headword, pos)).toEqual(expected);
});

test('pronounces a word according to its part of speech', () => {
  const pronunciations = Object.fromEntries(
    getEntries('live').map((entry) => [entry.pos, entry.pronunciation]),
  );
  expect(pronunciations).toMatchObject({ verb: 'લિવ', adjective: 'લાઇવ' });
});

test.each(['', '__proto__', 'qqqq'])('has no entries for %j', (headword) => {
  expect(getEntries(headword)).toEqual([]);
});

test('every synonym and antonym is a headword', () => {
  const relations = getWordIndex('en')
    .entryIndices.map(getEntryDetails)
    .flatMap(({ synonyms, antonyms }) => [...synonyms, ...antonyms]);
  expect(
    [...new Set(relations)].filter((word) => getEntrySummaries(word)[0]?.headword !== word),
  ).toEqual([]);
});

test('importing the dictionary loads no data', () => {
  const dataFiles = [
    'english-index.json',
    'gujarati-index.json',
    'summaries.json',
    'shard-loaders.js',
  ];
  const loadData = jest.fn();
  jest.isolateModules(() => {
    for (const name of dataFiles) jest.doMock(`@/generated/dictionary/${name}`, loadData);
    jest.requireActual('.');
  });
  for (const name of dataFiles) jest.dontMock(`@/generated/dictionary/${name}`);
  expect(loadData).not.toHaveBeenCalled();
});
