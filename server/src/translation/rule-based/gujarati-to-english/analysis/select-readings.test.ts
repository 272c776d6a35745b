import { selectReadings } from './select-readings';
import { tokenize } from './tokenize';

function listCategories(text: string): string[] {
  return selectReadings(tokenize(text)).map(({ category }) => category);
}

function listEnglishWords(text: string): string[] {
  return selectReadings(tokenize(text)).map(({ english }) => english);
}

test.each([
  ['હું પણ આવીશ', ['pronoun', 'particle', 'verb']],
  ['આવ્યો પણ બોલ્યો', ['verb', 'conjunction', 'verb']],
  ['ઘરની અંદર', ['noun', 'postposition']],
  ['અંદર આવો', ['adverb', 'verb']],
  ['ભારત નો નકશો', ['name', 'postposition', 'noun']],
  ['કૃપા કરીને બેસો', ['adverb', 'verb']],
  ['સહી કરતાં પહેલાં', ['noun', 'verb', 'postposition']],
])('reads %s as %j', (text, expected) => {
  expect(listCategories(text)).toEqual(expected);
});

test.each([
  ['an ordinal', '21મી', '21st'],
  ['an acronym', 'બીબીસી', 'BBC'],
  ['initials', 'યુ.એસ.', 'U.S.'],
  ['a loanword', 'સ્પેસક્રાફ્ટ', 'spacecraft'],
  ['a foreign name', 'રોબર્ટસન', 'Robertson'],
  ['a name with a postposition', 'ધવલકુમારને', 'Dhavalkumar'],
  ['a misspelled conjunct', 'પધ્ધતિ', 'method'],
  ['a derived word', 'ત્રણેય', 'all three'],
])('resolves %s', (_kind, text, expected) => {
  expect(listEnglishWords(text)).toEqual([expected]);
});

test('reads a doubled word once', () => {
  expect(listCategories('રમતાં રમતાં')).toEqual(['verb']);
});
