import { createSearchKey } from '@/common/text/search-key';

/** Records are immutable, so each search key is computed once. */
const searchKeysByRecord = new WeakMap<object, string>();

/** Returns the records whose text contains every word of `query`. */
export function searchRecords<Item extends object>(
  records: Item[],
  query: string,
  getText: (record: Item) => string,
): Item[] {
  const words = createSearchKey(query).match(/\S+/g);
  if (!words) return records;
  return records.filter((record) => {
    const key = searchKeysByRecord.get(record) ?? createSearchKey(getText(record));
    searchKeysByRecord.set(record, key);
    return words.every((word) => key.includes(word));
  });
}
