import { listWordMeanings, translateHeadword } from './word-meanings';

test.each([
  ['I want ice cream', ['I', 'want', 'ice cream']],
  ['Ice, cream', ['ice', 'cream']],
  ['Water water', ['water']],
])('lists %j as %j', (text, expected) => {
  expect(listWordMeanings(text, 'en').map(({ word }) => word)).toEqual(expected);
});

test('a Gujarati auxiliary gets the meaning of its base form', () => {
  expect(translateHeadword('છે', 'gu')).toEqual(['be']);
});
