import type { CollectionDefinition } from './collection-definition';

/** Returns `records` with `record` in sort order. Unlike a merge, it replaces any other version. */
export function upsertRecord<Item>(
  { getKey, compare }: CollectionDefinition<Item>,
  records: Item[],
  record: Item,
): Item[] {
  const key = getKey(record);
  return [...records.filter((other) => getKey(other) !== key), record].sort(compare);
}
