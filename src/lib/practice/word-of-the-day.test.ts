import { addDays } from '@/src/lib/data/local-date';
import { getWordOfTheDay } from './word-of-the-day';

test('no word repeats within any 366 days', () => {
  const lastIndices = new Map();
  const gaps = [];
  for (let index = 0; index < 4000; index += 1) {
    const { english } = getWordOfTheDay(addDays('2026-01-01', index));
    gaps.push(index - (lastIndices.get(english) ?? -Infinity));
    lastIndices.set(english, index);
  }
  expect(Math.min(...gaps)).toBeGreaterThan(366);
});

test('a clock that is set before 1970 still gives a word', () => {
  expect(getWordOfTheDay('1969-12-31').english).toEqual(expect.any(String));
});
