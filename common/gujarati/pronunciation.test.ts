import { convertPhonesToGujarati } from './pronunciation';

test.each([
  ['happy', 'HH AE1 P IY0', 'હૅપી'],
  ['doctor', 'D AA1 K T ER0', 'ડૉક્ટર'],
  ['station', 'S T EY1 SH AH0 N', 'સ્ટેશન'],
  ['cricket', 'K R IH1 K AH0 T', 'ક્રિકેટ'],
  ['hospital', 'HH AA1 S P IH2 T AH0 L', 'હૉસ્પિટલ'],
  ['police', 'P AH0 L IY1 S', 'પોલીસ'],
  ['internet', 'IH1 N T ER0 N EH2 T', 'ઇન્ટરનેટ'],
  ['radio', 'R EY1 D IY0 OW2', 'રેડિયો'],
  ['class', 'K L AE1 S', 'ક્લાસ'],
  ['power', 'P AW1 ER0', 'પાવર'],
  ['number', 'N AH1 M B ER0', 'નંબર'],
  ['duty', 'D UW1 T IY0', 'ડ્યૂટી'],
  ['news', 'N UW1 Z', 'ન્યૂઝ'],
])('writes %s (%s) as %s', (word, phones, expected) => {
  expect(convertPhonesToGujarati(phones, word)).toBe(expected);
});

test('rejects a phone outside ARPAbet', () => {
  expect(() => convertPhonesToGujarati('Q AA1', 'qa')).toThrow('received Q');
});
