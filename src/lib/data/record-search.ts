import { createSearchKey } from '@/common/text/search-key';
import type { HistoryItem } from './history';
import type { Note } from './notes';

export type SearchableRecord = HistoryItem | Note;

/** About 4 ms of work on a phone. */
const INDEX_BATCH_LENGTH = 100_000;

/** Records are immutable, so each search key is computed once. */
const searchKeysByRecord = new WeakMap<SearchableRecord, string>();

function getSearchKey(record: SearchableRecord): string {
  let key = searchKeysByRecord.get(record);
  if (key === undefined) {
    const fields =
      'body' in record ? [record.title, record.body] : [record.sourceText, record.resultText];
    key = createSearchKey(fields.join('\n'));
    searchKeysByRecord.set(record, key);
  }
  return key;
}

/** Computes the next batch of search keys. Returns true when all of `records` have one. */
export function indexNextRecords(records: SearchableRecord[]): boolean {
  let indexedLength = 0;
  for (const record of records) {
    if (indexedLength >= INDEX_BATCH_LENGTH) return false;
    if (!searchKeysByRecord.has(record)) indexedLength += getSearchKey(record).length;
  }
  return true;
}

/** Returns the records whose text contains every word of `query`. */
export function searchRecords<Item extends SearchableRecord>(
  records: Item[],
  query: string,
): Item[] {
  const words = createSearchKey(query).match(/\S+/g);
  if (!words) return records;
  return records.filter((record) => words.every((word) => getSearchKey(record).includes(word)));
}
