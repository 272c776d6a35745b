import {
  getActivity,
  type ActivityCounts,
  type DailyActivity,
} from '@/src/lib/data/daily-activity';
import { addDays, getDayNumber } from '@/src/lib/data/local-date';
import type { DeckCard } from './deck';

/** A word with this stability is expected to be recalled three weeks later. */
const STRONG_STABILITY_DAYS = 21;

export const STRENGTHS = ['strong', 'learning', 'new'] as const;
export type Strength = (typeof STRENGTHS)[number];

export function countActions({ learnedCount, answerCount }: ActivityCounts): number {
  return learnedCount + answerCount;
}

function listActiveDayNumbers(records: DailyActivity[]): number[] {
  return records.filter((record) => countActions(record) > 0).map(({ date }) => getDayNumber(date));
}

/** Returns the number of consecutive active days up to `today`. Today counts as missed only once it ends. */
export function countCurrentStreak(records: DailyActivity[], today: string): number {
  const activeDays = new Set(listActiveDayNumbers(records));
  // After travel westwards, the last active date can be tomorrow.
  const lastDay = [1, 0, -1]
    .map((offset) => getDayNumber(today) + offset)
    .find((day) => activeDays.has(day));
  if (lastDay === undefined) return 0;
  let dayCount = 1;
  while (activeDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}

/** `records` are sorted by date. */
export function countLongestStreak(records: DailyActivity[]): number {
  let longestCount = 0;
  let dayCount = 0;
  let previousDay = -Infinity;
  for (const day of listActiveDayNumbers(records)) {
    dayCount = day === previousDay + 1 ? dayCount + 1 : 1;
    longestCount = Math.max(longestCount, dayCount);
    previousDay = day;
  }
  return longestCount;
}

/** Returns one record for each of the `dayCount` days that end with `today`, oldest first. */
export function listRecentActivity(
  records: DailyActivity[],
  today: string,
  dayCount: number,
): DailyActivity[] {
  const firstDate = addDays(today, 1 - dayCount);
  const recentRecords = records.filter(({ date }) => date >= firstDate);
  return Array.from({ length: dayCount }, (_, index) =>
    getActivity(recentRecords, addDays(firstDate, index)),
  );
}

export function sumActivity(records: DailyActivity[]): ActivityCounts {
  const sumCounts = (name: keyof ActivityCounts): number =>
    records.reduce((sum, record) => sum + record[name], 0);
  return {
    learnedCount: sumCounts('learnedCount'),
    answerCount: sumCounts('answerCount'),
    correctCount: sumCounts('correctCount'),
  };
}

export function countWordsByStrength(deck: DeckCard[]): Record<Strength, number> {
  const counts = { strong: 0, learning: 0, new: 0 };
  for (const { review } of deck) {
    if (!review) counts.new += 1;
    else counts[review.stability >= STRONG_STABILITY_DAYS ? 'strong' : 'learning'] += 1;
  }
  return counts;
}
