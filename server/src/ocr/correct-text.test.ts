import { correctText } from './correct-text';

test.each([
  ['ચા ર15\nકોફી X20', 'ચા ₹15\nકોફી ₹20'],
  ['Tea %15', 'Tea ₹15'],
  ['પૌંઆ પર૦', 'પૌંઆ ૫૨૦'],
  ['“No entry', 'No entry'],
])('corrects %j', (text, expected) => {
  expect(correctText(text)).toBe(expected);
});

test.each(['Bus X20 costs ¥300', 'ટેબલ પર ૨૦ પાનાં', '15% off', 'A 12" pipe', '"No entry"'])(
  'keeps %j',
  (text) => {
    expect(correctText(text)).toBe(text);
  },
);
