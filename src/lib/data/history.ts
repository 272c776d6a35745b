import { z } from 'zod';
import { directionSchema, MAX_TEXT_LENGTH } from '@/common/api/contract';
import { compareStrings } from '@/common/text/compare-strings';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
  type CollectionDefinition,
} from './collection-definition';

const MAX_HISTORY_COUNT = 1000;
const DUPLICATE_WINDOW_MS = 60_000;
/** Far above any real translation; it keeps one record within one storage value. */
const MAX_RESULT_LENGTH = 100_000;

const historyItemSchema = z.object({
  id: idSchema,
  sourceText: createTextSchema(MAX_TEXT_LENGTH),
  resultText: createTextSchema(MAX_RESULT_LENGTH),
  direction: directionSchema,
  inputMode: z.enum(['text', 'voice', 'scan']),
  createdAt: timestampSchema,
  isApproximate: z.boolean().optional(),
});
export type HistoryItem = z.infer<typeof historyItemSchema>;
export type InputMode = HistoryItem['inputMode'];
export type Translation = Omit<HistoryItem, 'id' | 'inputMode' | 'createdAt'>;

export const historyCollection: CollectionDefinition<HistoryItem> = {
  schema: historyItemSchema,
  getKey: (item) => item.id,
  compare: (first, second) =>
    compareStrings(second.createdAt, first.createdAt) || compareStrings(first.id, second.id),
  maxCount: MAX_HISTORY_COUNT,
};

function isRecentDuplicate(existing: HistoryItem, item: HistoryItem): boolean {
  return (
    existing.sourceText === item.sourceText &&
    existing.resultText === item.resultText &&
    existing.direction === item.direction &&
    Math.abs(Date.parse(item.createdAt) - Date.parse(existing.createdAt)) <= DUPLICATE_WINDOW_MS
  );
}

/** Returns true if `item` has the text of `previous`, apart from the last word of `previous`. */
function isContinuation(previous: HistoryItem, item: HistoryItem): boolean {
  const lastWordIndex = previous.sourceText.search(/(?<!\S)\S+$/);
  return (
    previous.direction === item.direction &&
    item.sourceText.startsWith(previous.sourceText.slice(0, lastWordIndex).trimEnd())
  );
}

/**
 * Returns `history` with `item` first. The item with `provisionalId`, which a typing pause
 * produced, is removed if `item` continues it.
 */
export function addHistoryItem(
  history: HistoryItem[],
  item: HistoryItem,
  provisionalId: string | null = null,
): HistoryItem[] {
  const remaining = history.filter(
    (existing) => existing.id !== provisionalId || !isContinuation(existing, item),
  );
  if (remaining.some((existing) => isRecentDuplicate(existing, item))) return remaining;
  return [item, ...remaining].slice(0, MAX_HISTORY_COUNT);
}
