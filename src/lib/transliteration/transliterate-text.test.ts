import fc from 'fast-check';
import { isRomanizedGujarati } from './detect-romanized';
import { splitTokens } from './tokens';
import { transliterateText } from './transliterate-text';

describe('transliterateText', () => {
  it.each([
    ['kem cho', 'કેમ છો'],
    ['kem chho?', 'કેમ છો?'],
    ['KEM CHO', 'કેમ છો'],
    ['pāṇī', 'pāṇī'],
    ['pānī', 'પાણી'],
    ['2019ma', '2019માં'],
    ['ATMma', 'ATMમાં'],
    ['તમે kem cho🙂\nhu', 'તમે કેમ છો🙂\nહું'],
    [
      'mane tav che, 500mg lidhi https://example.org/a',
      'મને તાવ છે, 500mg લીધી https://example.org/a',
    ],
  ])('converts %j to %j', (text, expected) => {
    expect(transliterateText(text)).toBe(expected);
  });

  it.each([
    '5 ml',
    '2.5kg',
    '10 a.m.',
    'B12',
    'OTP',
    'Dr.',
    'www.example.org/kem',
    'example.com',
    'asha@example.org',
    '@asha',
    '#garba',
    'café',
    '👨‍👩‍👧',
  ])('keeps %s', (text) => {
    expect(transliterateText(`mane ${text} aapo`)).toBe(`મને ${text} આપો`);
  });

  it('splits any text into tokens without losing a character', () => {
    const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(
        texts,
        (text) =>
          splitTokens(text)
            .map(({ source }) => source)
            .join('') === text,
      ),
      { seed: 1 },
    );
  });

  it('changes only the Latin letters of any text', () => {
    const removeLetters = (text: string) => text.replace(/[A-Za-z\u0a81-\u0acd]/g, '');
    fc.assert(
      fc.property(
        fc.string(),
        (text) => removeLetters(transliterateText(text)) === removeLetters(text),
      ),
      { seed: 1 },
    );
  });
});

describe('isRomanizedGujarati', () => {
  it.each([
    'kem cho',
    'Tame kyaare aavsho?',
    'hu office ma chu, pachi phone karu',
    'mane tav che, 500mg lidhi https://example.org/a',
  ])('accepts %j', (text) => {
    expect(isRomanizedGujarati(text, 2)).toBe(true);
  });

  it.each([
    'Where is the station?',
    'The lion has a mane and is not tame',
    'I ate dhokla and thepla in Surat',
    'pani',
    'કેમ છો',
    '',
  ])('rejects %j', (text) => {
    expect(isRomanizedGujarati(text, 2)).toBe(false);
  });
});
