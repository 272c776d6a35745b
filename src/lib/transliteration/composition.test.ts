import {
  chooseCandidate,
  getFieldText,
  getLatinLine,
  setLatinLine,
  startComposition,
} from './composition';

function typeLine(line: string, text = '', start = text.length, end = start) {
  return [...line].reduce(
    (composition, _, index) => setLatinLine(composition, line.slice(0, index + 1)),
    startComposition(text, { start, end }),
  );
}

it('puts the pending word in the field', () => {
  expect(getFieldText(typeLine('kem cho'))).toBe('કેમ છો');
});

it.each([' ', '?', ','])('commits the first candidate on %j', (separator) => {
  const composition = typeLine(`cho${separator}`);
  expect([getFieldText(composition), composition.candidates]).toEqual([`છો${separator}`, []]);
});

it('keeps a chosen candidate while typing continues', () => {
  const composition = chooseCandidate(typeLine('cho'), 'ચો');
  expect(getLatinLine(composition)).toBe('cho ');
  expect(getFieldText(setLatinLine(composition, 'cho kem'))).toBe('ચો કેમ');
});

it('keeps a chosen candidate when a word is added before it', () => {
  const composition = chooseCandidate(typeLine('cho'), 'ચો');
  expect(getFieldText(setLatinLine(composition, 'kem cho '))).toBe('કેમ ચો ');
});

it('reopens the last word when its space is deleted', () => {
  const composition = setLatinLine(typeLine('kem cho '), 'kem cho');
  expect(composition.candidates).toEqual(typeLine('cho').candidates);
});

it('separates a new word from the word before the cursor', () => {
  expect(getFieldText(typeLine('kem ', 'તમે છો', 3))).toBe('તમે કેમ છો');
});

it('separates a pending word from the word after the cursor', () => {
  expect(getFieldText(typeLine('kem', 'તમે છો', 4))).toBe('તમે કેમ છો');
});

it('attaches punctuation to the word before the cursor', () => {
  expect(getFieldText(typeLine('?', 'કેમ છો'))).toBe('કેમ છો?');
});

it('replaces the selection', () => {
  expect(getFieldText(typeLine('kem', 'તમે ક્યાં છો', 4, 9))).toBe('તમે કેમ છો');
});

it.each(['https://example.org/a', '500 mg', 'B12'])(
  'keeps %s when typed letter by letter',
  (line) => {
    expect(getFieldText(typeLine(line))).toBe(line);
  },
);
