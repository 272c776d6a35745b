import { z } from 'zod';
import { directionSchema } from '@/common/api/contract';
import { PARTS_OF_SPEECH, type PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { compareStrings } from '@/common/text/compare-strings';
import { timestampSchema, type CollectionDefinition } from './collection-definition';
import { getHeadwordKey, headwordSchema } from './favorites';

const reviewSchema = z.object({
  headword: headwordSchema,
  pos: z.enum(PARTS_OF_SPEECH),
  /** The FSRS memory state, within the ranges that ts-fsrs accepts. `stability` is in days. */
  stability: z.number().min(0.001).max(36_500),
  difficulty: z.number().min(1).max(10),
  /** The direction of the last flashcard. */
  direction: directionSchema,
  reviewedAt: timestampSchema,
  /** Local dates, which a later change of time zone does not shift. */
  reviewDate: z.iso.date(),
  dueDate: z.iso.date(),
});

/** The schedule of one word, from its first flashcard on. */
export type Review = z.infer<typeof reviewSchema>;

export function getReviewKey(headword: string, pos: PartOfSpeech): string {
  return `${getHeadwordKey(headword)}/${pos}`;
}

export const reviewsCollection: CollectionDefinition<Review> = {
  schema: reviewSchema,
  getKey: ({ headword, pos }) => getReviewKey(headword, pos),
  compare: (first, second) =>
    compareStrings(first.headword, second.headword) || compareStrings(first.pos, second.pos),
  // A miss in a game changes only `dueDate`, so the earlier one decides between equal review times.
  resolveConflict(local, incoming) {
    const order =
      compareStrings(incoming.reviewedAt, local.reviewedAt) ||
      compareStrings(local.dueDate, incoming.dueDate);
    return order > 0 ? incoming : local;
  },
};
