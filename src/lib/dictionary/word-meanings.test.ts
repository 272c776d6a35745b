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

test.each([
  ['જરૂર નથી', "needn't"],
  ['નહોતું', "wasn't"],
  ['વાગ્યે', "o'clock"],
])('%s keeps its own meaning "%s" instead of that of its base form', (text, expected) => {
  expect(translateHeadword(text, 'gu')).toContain(expected);
});
