import fc from 'fast-check';
import { translateEnglishSentence } from './translate-english-sentence';

/** The words that the grammar's rules and constructions mention most. */
const GRAMMAR_WORD = fc.constantFrom(
  ...`I you he it they the a my this is are was have had do will can should to of in for with from by
  than and or but if that who what how when go want need like make get let tell know keep cause seem
  being made said lost called book doctor time hungry able more only back there thank ,`.split(
    /\s+/,
  ),
);

function assertSurvives(word: string, expectedPattern: RegExp): void {
  const words = fc.array(GRAMMAR_WORD, { maxLength: 5 });
  fc.assert(
    fc.property(words, words, (before, after) => {
      const sentence = `Then ${[...before, word, ...after].join(' ')}.`;
      expect(translateEnglishSentence(sentence).text).toMatch(expectedPattern);
    }),
    { seed: 8, numRuns: 200 },
  );
}

test.each(['not', 'never'])('keeps the negation "%s" among any words', (word) => {
  assertSurvives(word, / ન |નહીં|નથી|નહોત|વગર|^ન /);
});

test('keeps a number among any words', () => {
  assertSurvives('47', /47/);
});

test('keeps a name among any words', () => {
  assertSurvives('Ramesh', /રમેશ/);
});
