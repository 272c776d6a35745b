import { useDeferredValue, useEffect, useMemo } from 'react';
import {
  indexNextRecords,
  searchRecords,
  type SearchableRecord,
} from '@/src/lib/data/record-search';

/** Returns the records that match `query`. It indexes a batch a frame before the user types. */
export function useRecordSearch<Item extends SearchableRecord>(
  records: Item[],
  query: string,
): Item[] {
  useEffect(() => {
    let frameId = requestAnimationFrame(function indexBatch() {
      if (!indexNextRecords(records)) frameId = requestAnimationFrame(indexBatch);
    });
    return () => cancelAnimationFrame(frameId);
  }, [records]);

  const deferredQuery = useDeferredValue(query);
  return useMemo(() => searchRecords(records, deferredQuery), [records, deferredQuery]);
}
