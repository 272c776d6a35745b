import fc from 'fast-check';
import { MAX_SENTENCE_LENGTH, segmentText } from './segment-text';

function getSentences(text) {
  return segmentText(text)
    .filter(({ kind }) => kind === 'sentence')
    .map((segment) => segment.text);
}

test.each([
  ['Give 2.5 ml. Pay Rs. 1,250.', ['Give 2.5 ml.', 'Pay Rs. 1,250.']],
  ['hello. how are you? fine!', ['hello.', 'how are you?', 'fine!']],
  ['Come here.Sit down?Yes', ['Come here.', 'Sit down?', 'Yes']],
  ['પાણી પી. પછી સૂઈ જા.', ['પાણી પી.', 'પછી સૂઈ જા.']],
  ['I said no. He left.', ['I said no.', 'He left.']],
  ['Come at 5 p.m. Bring food.', ['Come at 5 p.m.', 'Bring food.']],
  ['Take vitamin C. Rest well.', ['Take vitamin C.', 'Rest well.']],
  ['Go to Main St. Turn left.', ['Go to Main St.', 'Turn left.']],
  ['He said, "Go." She left.', ['He said, "Go."', 'She left.']],
  ['ડૉ. પટેલ આવ્યા છે. રૂ. ૫૦ આપો.', ['ડૉ. પટેલ આવ્યા છે.', 'રૂ. ૫૦ આપો.']],
  ['હું ઘરે છું.તમે ક્યાં છો? આવો। બેસો', ['હું ઘરે છું.', 'તમે ક્યાં છો?', 'આવો।', 'બેસો']],
  ['Open https://example.org/a?b=1. Then wait.', ['Open https://example.org/a?b=1.', 'Then wait.']],
  ['Rest today 🙏 Come on Monday.\n\nhttps://example.org/a?b=1', ['Rest today', 'Come on Monday.']],
  ['Ask 👩🏽‍⚕️ Go 🇮🇳 1️⃣ Eat', ['Ask', 'Go', 'Eat']],
  ['1. Wash hands\r\n- Sit down\n• Eat', ['Wash hands', 'Sit down', 'Eat']],
])('splits %j', (text, expected) => {
  expect(getSentences(text)).toEqual(expected);
});

test.each([
  'Dr. Shah met Mr. M. K. Patel at St. Mary school.',
  'Take bus No. 5 at 9 a.m. tomorrow.',
  'Give 5 ml. twice a day.',
  'Eat fruit, e.g. Apples.',
  '"Where is it?" he asked.',
  'Wait... what happened?',
  'Write to a.b@example.co.in or open report.pdf today.',
  'આજે ડૉ. પી. શાહ આવશે.',
  'Acme™ is closed.',
  'એમ. કે. ગાંધી ૫ કિ.મી. ચાલ્યા.',
])('keeps %j as one sentence', (text) => {
  expect(getSentences(text)).toEqual([text]);
});

test.each(['12,345.60', '🙏', '?!', 'www.example.org/a', 'a@example.org', 'a'.repeat(500)])(
  'finds no sentence in %#',
  (text) => {
    expect(getSentences(text)).toEqual([]);
  },
);

test('splits a long sentence after a comma', () => {
  const clause = `${'word '.repeat(50)}end,`;
  expect(getSentences(`${clause} ${clause}`)).toEqual([clause, clause]);
});

test('splits text without punctuation between words', () => {
  const text = 'the child drinks water '.repeat(200).trim();
  expect(getSentences(text).join(' ')).toBe(text);
});

describe('for arbitrary text', () => {
  const token = fc.constantFrom(
    ...[
      'Dr.',
      'go',
      'છે',
      '.',
      '?',
      ' ',
      ',',
      '\n',
      '🙏',
      '2.5',
      'www.a.in',
      '"',
      'word '.repeat(60),
    ],
  );
  const arbitraryText = fc
    .array(fc.oneof(token, fc.string({ unit: 'binary' })), { maxLength: 40 })
    .map((tokens) => tokens.join(''));

  test('the segments concatenate to the input', () => {
    const property = fc.property(arbitraryText, (text) => {
      expect(
        segmentText(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });

  test('each sentence is a trimmed line within the length limit', () => {
    const property = fc.property(arbitraryText, (text) => {
      for (const sentence of getSentences(text)) {
        expect(sentence).toMatch(/^\S(.*\S)?$/);
        expect(sentence.length).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
