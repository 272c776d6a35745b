import { encodeLetters, ROOT_NODE, WORD_BOUNDARY } from '@/src/lib/transliteration/data-format';
import { advanceLetterModel } from '@/src/lib/transliteration/letter-model';
import { readGujaratiWordList } from '../../support/read-gujarati-word-list';
import { readTraineddataWords } from '../../support/read-traineddata';
import { trainLetterModel } from './train-letter-model';
import { readFrequencyList } from './word-probabilities';

it('reads as many words from the traineddata file as dawg2wordlist does', () => {
  expect(readTraineddataWords('guj')).toHaveLength(98456);
});

it('keeps only the Gujarati words of the word list', () => {
  const words = readGujaratiWordList();
  expect(words).toEqual(expect.arrayContaining(['પાણી', 'ઘરમાં']));
  expect(words.filter((word) => /[^\u0a81-\u0acd]|^[ા-્]/.test(word))).toEqual([]);
});

it.each(['', 'ક', 'કરવા', 'ઝઝઝ'])('gives letter probabilities that sum to 1 after %j', (prefix) => {
  const words = [...readFrequencyList().keys()];
  const model = trainLetterModel(words);
  const { node } = advanceLetterModel(
    model,
    { node: ROOT_NODE, cost: 0 },
    encodeLetters(WORD_BOUNDARY + prefix),
  );
  const probabilities = [...new Set(words.join(WORD_BOUNDARY))].map((letter) =>
    Math.exp(-advanceLetterModel(model, { node, cost: 0 }, encodeLetters(letter)).cost),
  );
  // Costs are stored in steps of 0.25.
  expect(Math.abs(Math.log(probabilities.reduce((sum, value) => sum + value)))).toBeLessThan(0.25);
});
