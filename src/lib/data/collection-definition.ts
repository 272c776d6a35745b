import { z } from 'zod';
import { countCharacters } from '@/common/text/count-characters';

/** The rules of one stored collection. Storage keeps no order; `compare` restores it. */
export interface CollectionDefinition<Item> {
  schema: z.ZodType<Item>;
  /** Two records with the same key are versions of one record. */
  getKey(record: Item): string | number;
  compare(first: Item, second: Item): number;
  /** Chooses between two versions of a record. Without it, the local version stays. */
  resolveConflict?(local: Item, incoming: Item): Item;
  /** Records beyond this count, in `compare` order, are dropped. */
  maxCount?: number;
}

/** Returns the union of `local` and `incoming`, one record a key, sorted and capped. */
export function mergeRecords<Item>(
  definition: CollectionDefinition<Item>,
  local: Item[],
  incoming: Item[],
): Item[] {
  const recordsByKey = new Map<string | number, Item>();
  for (const record of [...local, ...incoming]) {
    const key = definition.getKey(record);
    const existing = recordsByKey.get(key);
    recordsByKey.set(
      key,
      existing === undefined
        ? record
        : (definition.resolveConflict?.(existing, record) ?? existing),
    );
  }
  return [...recordsByKey.values()].sort(definition.compare).slice(0, definition.maxCount);
}

/** Rewrites a space before the time, and the offsets `+0530` and `+05`, to the form that `Date` parses. */
function normalizeTimestamp(timestamp: string): string {
  return timestamp
    .replace(' ', 'T')
    .replace(
      /(T[\d:.]+[+-]\d\d)(\d\d)?$/,
      (_match, prefix: string, minutes = '00') => `${prefix}:${minutes}`,
    );
}

/** An ISO 8601 time with any offset, converted to UTC so that timestamps compare as strings. */
export const timestampSchema = z
  .string()
  .overwrite(normalizeTimestamp)
  .pipe(z.iso.datetime({ offset: true }))
  .transform((timestamp) => new Date(timestamp).toISOString());

export const idSchema = z.string().min(1).max(200);

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Expected at most ${maxLength} characters`,
    );
}
