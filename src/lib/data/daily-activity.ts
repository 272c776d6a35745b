import { z } from 'zod';
import { compareStrings } from '@/common/text/compare-strings';
import type { CollectionDefinition } from './collection-definition';
import { upsertRecord } from './upsert-record';

const countSchema = z.int().min(0);

const dailyActivitySchema = z
  .object({
    /** The local date at the time of the activity. */
    date: z.iso.date(),
    learnedCount: countSchema,
    answerCount: countSchema,
    correctCount: countSchema,
  })
  .refine(({ answerCount, correctCount }) => correctCount <= answerCount, {
    path: ['correctCount'],
    message: 'Expected correctCount to be at most answerCount',
  });
export type DailyActivity = z.infer<typeof dailyActivitySchema>;
export type ActivityCounts = Omit<DailyActivity, 'date'>;

export const dailyActivityCollection: CollectionDefinition<DailyActivity> = {
  schema: dailyActivitySchema,
  getKey: ({ date }) => date,
  compare: (first, second) => compareStrings(first.date, second.date),
  // A sum would count a day again on every import of the same file.
  resolveConflict: (local, incoming) => ({
    date: local.date,
    learnedCount: Math.max(local.learnedCount, incoming.learnedCount),
    answerCount: Math.max(local.answerCount, incoming.answerCount),
    correctCount: Math.max(local.correctCount, incoming.correctCount),
  }),
};

/** Returns the record of `date`, with zero counts if there is none. */
export function getActivity(records: DailyActivity[], date: string): DailyActivity {
  const record = records.findLast((activity) => activity.date === date);
  return record ?? { date, learnedCount: 0, answerCount: 0, correctCount: 0 };
}

/** Adds `increments` to the counts of `date`. Only `learnedCount` may be negative. */
export function addActivity(
  records: DailyActivity[],
  date: string,
  { learnedCount = 0, answerCount = 0, correctCount = 0 }: Partial<ActivityCounts>,
): DailyActivity[] {
  const current = getActivity(records, date);
  return upsertRecord(dailyActivityCollection, records, {
    date,
    learnedCount: Math.max(0, current.learnedCount + learnedCount),
    answerCount: current.answerCount + answerCount,
    correctCount: current.correctCount + correctCount,
  });
}
