import type { HistoryItem } from './history';
import { countDaysBetween, formatLocalDate } from './local-date';

export type HistoryRow =
  | { type: 'day'; key: string; time: Date }
  | { type: 'item'; key: string; item: HistoryItem; isFirst: boolean; isLast: boolean };

function getStartOfDay(time: Date): Date {
  return new Date(time.getFullYear(), time.getMonth(), time.getDate());
}

/** Returns the number of local calendar days from `time` to `currentTime`. */
export function countDaysAgo(time: Date, currentTime: Date): number {
  return countDaysBetween(formatLocalDate(time), formatLocalDate(currentTime));
}

/** Returns `items`, which are newest first, under one header for each local day. */
export function createHistoryRows(items: HistoryItem[]): HistoryRow[] {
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
