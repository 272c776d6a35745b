import { z } from 'zod';
import { compareStrings } from '@/common/text/compare-strings';
import { timestampSchema, type CollectionDefinition } from './collection-definition';
import { headwordSchema } from './favorites';

const recentLookupSchema = z.object({ headword: headwordSchema, viewedAt: timestampSchema });
export type RecentLookup = z.infer<typeof recentLookupSchema>;

export const recentLookupsCollection: CollectionDefinition<RecentLookup> = {
  schema: recentLookupSchema,
  getKey: (lookup) => lookup.headword,
  compare: (first, second) => compareStrings(second.viewedAt, first.viewedAt),
  resolveConflict: (local, incoming) => (incoming.viewedAt > local.viewedAt ? incoming : local),
  maxCount: 20,
};
