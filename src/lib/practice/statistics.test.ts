import { createActivity, createReview } from '@/test/support/learn-records';
import {
  countCurrentStreak,
  countLongestStreak,
  countWordsByStrength,
  listRecentActivity,
} from './statistics';

function createDays(dates: string[]) {
  return dates.map((date) => createActivity(date));
}

test.each([
  ['no activity', [], 0],
  ['a run that ends today, across a month', ['2028-02-28', '2028-02-29', '2028-03-01'], 3],
  ['a run that ended yesterday', ['2028-02-28', '2028-02-29'], 2],
  ['a missed day', ['2028-02-27', '2028-02-28'], 0],
  ['a return after a missed day', ['2028-02-27', '2028-02-28', '2028-03-01'], 1],
  ['a run that ends tomorrow, after travel westwards', ['2028-03-01', '2028-03-02'], 2],
  ['a record from a clock that was set far ahead', ['2028-03-01', '2031-01-01'], 1],
])('the streak on 1 March 2028 with %s', (_, dates, expected) => {
  expect(countCurrentStreak(createDays(dates), '2028-03-01')).toBe(expected);
});

test('a day whose counts are zero is not active', () => {
  const records = [createActivity('2026-03-10', { answerCount: 0, correctCount: 0 })];
  expect(countCurrentStreak(records, '2026-03-10')).toBe(0);
});

test('the longest streak can be an earlier one', () => {
  const dates = ['2025-12-30', '2025-12-31', '2026-01-01', '2026-01-03', '2026-01-04'];
  expect(countLongestStreak(createDays(dates))).toBe(3);
});

test('recent activity has a record for every day', () => {
  const days = listRecentActivity(createDays(['2026-03-01', '2026-03-09']), '2026-03-10', 3);
  expect(days.map(({ date, answerCount }) => [date, answerCount])).toEqual([
    ['2026-03-08', 0],
    ['2026-03-09', 1],
    ['2026-03-10', 0],
  ]);
});

test('a word is strong from a stability of 21 days', () => {
  const deck = [
    {},
    ...[20.9, 21].map((stability) => ({ review: createReview('bus', { stability }) })),
  ];
  expect(countWordsByStrength(deck)).toEqual({ new: 1, learning: 1, strong: 1 });
});
