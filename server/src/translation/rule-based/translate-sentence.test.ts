import fc from 'fast-check';
import type { Direction } from '@/common/api/contract';
import { findMissingNumbers } from '@/common/text/digits';
import { translateText } from '../translate-text';
import { IN_PROCESS_ENGINE } from './in-process-engine';
import { translateSentence } from './translate-sentence';

const SETTINGS = { seed: 8, numRuns: 100 };

const WORDS: Record<Direction, string[]> = {
  'en-gu': `I you she the a is was have not don't will can to of in and but that who go went gave
    want book water house Ramesh Rs. pm times constructor ( ) " , . ?`.split(/\s+/),
  'gu-en': `હું તમે તેણે મને છે હતો નથી નહીં જે તે કે અને પણ જો તો ઘર ઘરમાં પાણી પુસ્તકો ગયો આપ્યું
    જોઈએ કરવું શકે રમેશે રૂપિયા વાગ્યે વાર ્ ા ( ) " , . ?`.split(/\s+/),
};
const URL = 'https://example.org/a?b=1';
const NUMBER = fc.oneof(fc.nat(9999).map(String), fc.constantFrom('2.5', '1,250', '10:30', '૫૦'));
const LITERAL = fc.oneof(NUMBER, fc.constantFrom(URL, '🙏', '👨‍👩‍👧', '\n', '\n\n'));

function countOccurrences(text: string, part: string): number {
  return text.split(part).length - 1;
}

describe.each(['en-gu', 'gu-en'] as const)('%s', (direction) => {
  const word = fc.constantFrom(...WORDS[direction]);
  const text = fc
    .array(fc.oneof({ arbitrary: word, weight: 4 }, LITERAL), { minLength: 1, maxLength: 25 })
    .map((parts) => parts.join(' '));

  async function assertForTranslations(check: (source: string, result: string) => void) {
    const property = fc.asyncProperty(text, async (source) => {
      check(source, (await translateText(IN_PROCESS_ENGINE, source, direction)).text);
    });
    await fc.assert(property, SETTINGS);
  }

  test('returns a translation for any characters', () => {
    const parts = fc.array(fc.oneof(word, fc.string({ unit: 'binary' }), fc.string()));
    const property = fc.property(parts, fc.constantFrom('', ' '), (values, separator) => {
      expect(translateSentence(values.join(separator), direction)).toEqual({
        text: expect.any(String),
        isApproximate: expect.any(Boolean),
      });
    });
    fc.assert(property, SETTINGS);
  });

  test('keeps every number', async () => {
    await assertForTranslations((source, result) => {
      expect(findMissingNumbers(source, result)).toEqual([]);
    });
  });

  test.each([URL, '🙏', '👨‍👩‍👧', '\n'])('keeps every %j', async (part) => {
    await assertForTranslations((source, result) => {
      expect(countOccurrences(result, part)).toBe(countOccurrences(source, part));
    });
  });
});
