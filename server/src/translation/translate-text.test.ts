import { translateText } from './translate-text';

function createEngine(translate) {
  return {
    translateSentences: jest.fn(async (sentences) =>
      sentences.map((sentence) => ({ text: translate(sentence), isApproximate: false })),
    ),
  };
}

const bracketEngine = createEngine((sentence) => `[${sentence}]`);

test.each([
  ['Give 2.5 ml. Pay Rs. 1,250.', '[Give 2.5 ml.] [Pay Rs. 1,250.]'],
  [
    'Rest today 🙏 Come on Monday.\n\nhttps://example.org/a?b=1',
    '[Rest today] 🙏 [Come on Monday.]\n\nhttps://example.org/a?b=1',
  ],
  ['Gate X1 is at www.example.org/a_(b).', '[Gate X1 is at www.example.org/a_(b).]'],
  ['Welcome\nસ્વાગત છે', '[Welcome]\nસ્વાગત છે'],
  [' 12345 ', ' 12345 '],
])('keeps the layout and literals of %j', async (text, expected) => {
  expect(await translateText(bracketEngine, text, 'en-gu')).toEqual({
    text: expected,
    isApproximate: false,
  });
});

test('gives the engine placeholders instead of links', async () => {
  const engine = createEngine((sentence) => sentence);
  await translateText(engine, 'Send example.com/a to b@example.org today.', 'en-gu');
  expect(engine.translateSentences.mock.calls).toEqual([[['Send X1 to X2 today.'], 'en-gu']]);
});

test('restores links that the engine reorders', async () => {
  const engine = createEngine(() => 'X2 પર X1 મોકલો.');
  const { text } = await translateText(engine, 'Send example.com/a to b@example.org.', 'en-gu');
  expect(text).toBe('b@example.org પર example.com/a મોકલો.');
});

test('separates a link from its case ending', async () => {
  const engine = createEngine(() => 'X1માં જુઓ.');
  const { text } = await translateText(engine, 'Look in example.com/a.', 'en-gu');
  expect(text).toBe('example.com/a માં જુઓ.');
});

test('translates the fragments around a link that the engine drops', async () => {
  const engine = createEngine((sentence) => sentence.replace('X1', '').toUpperCase());
  expect(await translateText(engine, 'Hi. Mail b@example.org today.', 'en-gu')).toEqual({
    text: 'HI. MAIL b@example.org TODAY.',
    isApproximate: true,
  });
});

test('translates the fragments around a number that the engine changes', async () => {
  const engine = createEngine((sentence) => sentence.replace('2.5', '25').toUpperCase());
  expect(await translateText(engine, 'Give 2.5 ml.', 'en-gu')).toEqual({
    text: 'GIVE 2.5 ML.',
    isApproximate: true,
  });
});

test.each([
  ['Pay 1,250.', '૧૨૫૦ ચૂકવો.'],
  ['2nd floor', 'બીજો માળ'],
])('accepts another notation for the number in %j', async (source, expected) => {
  const engine = createEngine(() => expected);
  expect(await translateText(engine, source, 'en-gu')).toEqual({
    text: expected,
    isApproximate: false,
  });
});

test('copies and flags a sentence whose translation is blank', async () => {
  const engine = createEngine((sentence) => (sentence === 'Go.' ? 'જાઓ.' : ' '));
  expect(await translateText(engine, 'Go. Stay.', 'en-gu')).toEqual({
    text: 'જાઓ. Stay.',
    isApproximate: true,
  });
});

test('flags a word that is too long to translate', async () => {
  expect((await translateText(bracketEngine, 'a'.repeat(500), 'en-gu')).isApproximate).toBe(true);
});

test('flags text that has no word in the source script', async () => {
  expect(await translateText(bracketEngine, 'kem cho', 'gu-en')).toEqual({
    text: 'kem cho',
    isApproximate: true,
  });
});
