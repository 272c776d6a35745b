import { createNote } from '@/test/support/records';
import { createTranslationContent, upsertNote } from './notes';

function createContent(sourceText) {
  return createTranslationContent({ sourceText, resultText: 'અનુવાદ', direction: 'en-gu' });
}

test('the body of a saved translation has real line breaks', () => {
  expect(createContent('Source').body).toBe('Source\n\nઅનુવાદ');
});

test.each([
  ['a'.repeat(50), 'a'.repeat(40)],
  ['a'.repeat(38) + 'સ્ત્રી', 'a'.repeat(38)],
  ['a'.repeat(39) + '👩‍⚕️', 'a'.repeat(39)],
  ['Tea\nCoffee', 'Tea Coffee'],
])('the title for %j is %j', (sourceText, expected) => {
  expect(createContent(sourceText).title).toBe(expected);
});

test('an edit keeps createdAt and moves the note to the front', () => {
  const note = createNote(1);
  const time = new Date('2026-06-01T00:00:00Z');
  const [first] = upsertNote([createNote(2), note], note.id, { ...note, body: 'New' }, time);
  expect(first).toEqual({ ...note, body: 'New', updatedAt: time.toISOString() });
});

test('unchanged content keeps updatedAt', () => {
  const note = createNote(1);
  expect(upsertNote([note], note.id, note, new Date())).toEqual([note]);
});
