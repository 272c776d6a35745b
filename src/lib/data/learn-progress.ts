import { z } from 'zod';
import { timestampSchema, type CollectionDefinition } from './collection-definition';

const learnProgressSchema = z.object({
  vocabWordId: z.int(),
  learned: z.boolean(),
  learnedAt: timestampSchema.nullable(),
});
export type LearnProgress = z.infer<typeof learnProgressSchema>;

export const learnProgressCollection: CollectionDefinition<LearnProgress> = {
  schema: learnProgressSchema,
  getKey: (progress) => progress.vocabWordId,
  compare: (first, second) => first.vocabWordId - second.vocabWordId,
  resolveConflict: (local, incoming) => (incoming.learned && !local.learned ? incoming : local),
};
