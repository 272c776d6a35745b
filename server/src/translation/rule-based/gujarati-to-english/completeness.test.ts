import fc from 'fast-check';
import { translateGujaratiSentence } from './translate-gujarati-sentence';

/** The words that the parser and the transfer rules mention most. */
const GRAMMAR_WORD = fc.constantFrom(
  ...`હું મેં મને મારે મારું તે તેણે તેને આ જે કોઈ શું કેમ ઘર ઘરમાં ઘરનું પાણી મદદ ડૉક્ટરે સારું બહુ છે હતું
  કરો કરી કરીને કરવું કરવા કરવાનું કરતાં કરેલું કર્યું થયું આવે જોઈએ દો લાગે શકે માટે પછી સુધી પાસે અને કે પણ તો
  ત્યારે જો જ , ( ) "`.split(/\s+/),
);

function assertTranslation(word: string, assertText: (text: string) => void): void {
  const words = fc.array(GRAMMAR_WORD, { maxLength: 5 });
  fc.assert(
    fc.property(words, words, (before, after) => {
      assertText(translateGujaratiSentence(`${[...before, word, ...after].join(' ')}.`).text);
    }),
    { seed: 8, numRuns: 200 },
  );
}

test.each(['નથી', 'નહીં', 'નહોતું'])('keeps the negation %s among any words', (word) => {
  assertTranslation(word, (text) => {
    expect(text).toMatch(/\b(not|no|never|nothing|cannot|until|whether|otherwise)\b/i);
  });
});

test.each([
  ['a number', '47', '47'],
  ['a numeral', 'સત્તર', 'seventeen'],
  ['a name', 'રમેશભાઈ', 'rameshbhai'],
])('keeps %s among any words', (_kind, word, expected) => {
  assertTranslation(word, (text) => expect(text.toLowerCase()).toContain(expected));
});

test('leaves no Gujarati letter in the output', () => {
  assertTranslation('ઢળખૂણિયું', (text) => expect(text).not.toMatch(/[ઁ-ૣ]/));
});
