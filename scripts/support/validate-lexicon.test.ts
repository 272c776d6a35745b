import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { parseMeanings } from '@/common/lexicon/parse-meanings';
import { readLexicon } from './read-lexicon';
import { validateEntry } from './validate-lexicon';

test('every entry of data/lexicon/ is valid', () => {
  expect(readLexicon().flatMap(validateEntry)).toEqual([]);
});

test.each<[string, PartOfSpeech, string, string]>([
  ['water', 'noun', 'pani:n', 'well-formed'],
  ['water', 'noun', 'पानी:n', 'well-formed'],
  ['water', 'noun', 'પાાણી:n', 'well-formed'],
  ['thanks', 'noun', '\u0a85\u0abeભાર:m', 'well-formed'],
  ['water', 'noun', '', 'well-formed'],
  ['water', 'noun', 'પાણી', 'gender'],
  ['good', 'adjective', 'સરસ:n', 'gender'],
  ['good', 'adjective', 'સરસ:v', 'neuter'],
  ['eat', 'verb', 'ખાવું', 'transitivity'],
  ['eat', 'verb', 'ખોરાક:t', 'infinitive'],
  ['wait', 'verb', 'રાહ જોવી:t+ni', 'postposition'],
  ['good', 'adjective', 'સરસ|સરસ', 'more than once'],
  ['good', 'adjective', 'સરસ|ઉત્તમ|ઠીક|નેક|શુભ', 'at most 4'],
  ['good ', 'adjective', 'સરસ', 'headword'],
])('rejects %s (%s) with meanings "%s": %s', (headword, partOfSpeech, meanings, expected) => {
  const errors = validateEntry({
    id: 1,
    headword,
    partOfSpeech,
    meanings: parseMeanings(meanings),
  });
  expect(errors).toEqual([expect.stringContaining(expected)]);
});
