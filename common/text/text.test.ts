import { countCharacters } from './count-characters';
import { detectLanguage } from './detect-language';
import { findMissingNumbers } from './digits';
import { createSearchKey } from './search-key';
import { truncateText } from './truncate-text';

test('counts an astral character once', () => {
  expect(countCharacters('a🙏કે')).toBe(4);
});

test.each([
  ['a'.repeat(38) + 'સ્ત્રી', 'a'.repeat(38)],
  ['a'.repeat(39) + '👩‍⚕️', 'a'.repeat(39)],
  ['a'.repeat(34) + 'સ્ત્રી છે', 'a'.repeat(34) + 'સ્ત્રી'],
])('truncates %s at a cluster boundary', (text, expected) => {
  expect(truncateText(text, 40)).toBe(expected);
});

test.each([
  ['પા\u200cણી', 'પાણી'],
  ['\u200eWater ', 'water'],
  ['\u0a85\u0abeભાર', 'આભાર'],
  ['ફ\u0abcોન', 'ફોન'],
  ['કર્મ', 'કર્મ'],
  ['દિન', 'દિન'],
  ['Don’t', "don't"],
])('the search key of %s is %s', (text, expected) => {
  expect(createSearchKey(text)).toBe(expected);
});

test.each([
  ['Where is it?', 'en'],
  ['મારો iPhone ક્યાં છે?', 'gu'],
  ['જુઓ https://example.org/a/b/c', 'gu'],
  ['123 🙏', null],
])('detects the language of %s', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});

test('matches numbers across digit scripts and grouping', () => {
  expect(findMissingNumbers('Pay 1,250 for 2.5 ml', '૧૨૫૦ ૨.૫')).toEqual([]);
});

test('reports a number that changed', () => {
  expect(findMissingNumbers('Give 2.5 ml', '25 મિલી આપો')).toEqual(['2.5']);
});
