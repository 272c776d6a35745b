import type { HistoryItem } from './history';
import { searchRecords } from './record-search';

export type HistoryRow =
  | { type: 'day'; key: string; time: Date }
  | { type: 'item'; key: string; item: HistoryItem; isFirst: boolean; isLast: boolean };

function getStartOfDay(time: Date): Date {
  return new Date(time.getFullYear(), time.getMonth(), time.getDate());
}

/** Returns the number of local calendar days from `time` to `currentTime`. */
export function countDaysAgo(time: Date, currentTime: Date): number {
  const elapsedMs = getStartOfDay(currentTime).getTime() - getStartOfDay(time).getTime();
  return Math.round(elapsedMs / 86_400_000);
}

/** Returns the items of `history` that match `query`, under one header for each local day. */
export function createHistoryRows(history: HistoryItem[], query: string): HistoryRow[] {
  const items = searchRecords(history, query, (item) => `${item.sourceText}\n${item.resultText}`);
  const rows: HistoryRow[] = [];
  let dayStart = '';
  for (const [index, item] of items.entries()) {
    const isFirst = index === 0 || item.createdAt < dayStart;
    if (isFirst) {
      const time = getStartOfDay(new Date(item.createdAt));
      dayStart = time.toISOString();
      rows.push({ type: 'day', key: dayStart, time });
    }
    const isLast = (items[index + 1]?.createdAt ?? '') < dayStart;
    rows.push({ type: 'item', key: item.id, item, isFirst, isLast });
  }
  return rows;
}
