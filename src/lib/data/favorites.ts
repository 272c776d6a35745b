import { z } from 'zod';
import { compareStrings } from '@/common/text/compare-strings';
import { idSchema, timestampSchema, type CollectionDefinition } from './collection-definition';

export const headwordSchema = z.string().min(1).max(200);

const favoriteWordSchema = z.object({
  id: idSchema,
  headword: headwordSchema,
  entryId: z.int(),
  addedAt: timestampSchema,
});
export type FavoriteWord = z.infer<typeof favoriteWordSchema>;

/** Headwords that differ only in case share one Word Detail screen, and so one star. */
export function getHeadwordKey(headword: string): string {
  return headword.toLowerCase();
}

export const favoritesCollection: CollectionDefinition<FavoriteWord> = {
  schema: favoriteWordSchema,
  getKey: (favorite) => getHeadwordKey(favorite.headword),
  compare: (first, second) =>
    compareStrings(getHeadwordKey(first.headword), getHeadwordKey(second.headword)),
};
