import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { VOCABULARY_DATA_SET } from '../../support/ids/locked-data-sets';
import { readLexicon } from '../../support/read-lexicon';
import { readVocabulary } from './read-vocabulary';
import { validateVocabulary } from './validate-vocabulary';

const WORD_HEADER =
  'id\tenglish\tpart_of_speech\tgujarati\ttransliteration\texample\tgujarati_example';
const CATEGORY_HEADER = 'id\tname\tgujarati_name\ticon\torder';
const BUS_ROW = '1\tbus\tnoun\tબસ\tbas\tThe bus is late.\tબસ મોડી છે.';

test('data/vocabulary/ is valid', () => {
  const headwords = new Set(readLexicon().map(({ headword }) => headword));
  expect(() => validateVocabulary(VOCABULARY_DATA_SET, headwords)).not.toThrow();
});

test('data/vocabulary/ has at least 24 categories and 1,500 words', () => {
  const categories = readVocabulary(VOCABULARY_DATA_SET.directory);
  expect(categories.length).toBeGreaterThanOrEqual(24);
  expect(categories.flatMap(({ words }) => words).length).toBeGreaterThanOrEqual(1500);
});

describe('a vocabulary of one word', () => {
  let directory: string;

  function writeFile(fileName: string, ...lines: string[]): void {
    fs.writeFileSync(path.join(directory, fileName), `${lines.join('\n')}\n`);
  }

  function validateFiles(): void {
    const dataSet = { ...VOCABULARY_DATA_SET, directory, lockPath: path.join(directory, 'lock') };
    validateVocabulary(dataSet, new Set(['bus', 'car']));
  }

  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tarjumo-vocabulary-'));
    writeFile('categories.tsv', CATEGORY_HEADER, 'travel\tTravel\tમુસાફરી\ttrain\t1');
    writeFile('travel.tsv', WORD_HEADER, BUS_ROW);
    writeFile('lock', 'id\tidentity', '1\tbus/noun');
  });

  afterEach(() => fs.rmSync(directory, { recursive: true }));

  test('is valid', () => {
    expect(validateFiles).not.toThrow();
  });

  test.each([
    ['a duplicate word', [BUS_ROW, BUS_ROW.replace('1', '2')], 'bus/noun occurs more than once'],
    ['a duplicate id', [BUS_ROW, BUS_ROW.replace('bus', 'car')], 'id 1 occurs more than once'],
    ['a changed id', [BUS_ROW.replace('1', '2')], 'bus/noun has id 2, but its locked id is 1'],
    ['a missing field', [BUS_ROW.replace('bas', '')], /travel\.tsv:2:.*at transliteration/s],
    ['a missing id', [BUS_ROW.replace('1', '')], /travel\.tsv:2:.*at id/s],
    ['a meaning in Latin letters', [BUS_ROW.replace('બસ', 'bas')], 'Expected Gujarati script'],
    [
      'a word without a dictionary entry',
      [BUS_ROW.replace('1\tbus', '2\tbuss')],
      '"buss" in travel has no dictionary entry',
    ],
    ['an empty category', [], 'category travel has no words'],
  ])('is rejected with %s', (_, rows, expected) => {
    writeFile('travel.tsv', WORD_HEADER, ...rows);
    expect(validateFiles).toThrow(expected);
  });

  test('is rejected with an unknown icon', () => {
    writeFile('categories.tsv', CATEGORY_HEADER, 'travel\tTravel\tમુસાફરી\trickshaws\t1');
    expect(validateFiles).toThrow('unknown icon "rickshaws"');
  });

  test('is rejected with a file that no category names', () => {
    writeFile('food.tsv', WORD_HEADER);
    expect(validateFiles).toThrow('food.tsv has no row in categories.tsv');
  });
});
