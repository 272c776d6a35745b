import { createHistoryItem, createList } from '@/test/support/records';
import { addHistoryItem } from './history';
import { countDaysAgo, createHistoryRows } from './history-rows';

const existing = createHistoryItem(1, {
  sourceText: 'Where is th',
  createdAt: '2026-01-01T10:00:00.000Z',
});

test('drops the oldest item beyond 1,000', () => {
  const history = addHistoryItem(createList(1000, createHistoryItem), createHistoryItem(1001));
  expect([history.length, history[0].id, history.at(-1).id]).toEqual([
    1000,
    'history-1001',
    'history-2',
  ]);
});

test.each([
  ['2026-01-01T10:01:00.000Z', 1],
  ['2026-01-01T10:01:00.001Z', 2],
])('an identical item at %s leaves %i items', (createdAt, expectedCount) => {
  expect(addHistoryItem([existing], { ...existing, id: 'new', createdAt })).toHaveLength(
    expectedCount,
  );
});

test.each([
  ['Where is the bus?', 1],
  ['Where is', 1],
  ['When is the bus?', 2],
])('after the provisional "Where is th", %s leaves %i items', (sourceText, expectedCount) => {
  const history = addHistoryItem([existing], createHistoryItem(2, { sourceText }), existing.id);
  expect(history).toHaveLength(expectedCount);
});

test('a final item is not replaced by its continuation', () => {
  const item = createHistoryItem(2, { sourceText: 'Where is the bus?' });
  expect(addHistoryItem([existing], item)).toEqual([item, existing]);
});

test('rows are grouped at local midnight', () => {
  const history = [
    new Date(2026, 4, 2, 0, 0),
    new Date(2026, 4, 1, 23, 59),
    new Date(2026, 4, 1, 0, 0),
  ].map((time, index) => createHistoryItem(index, { createdAt: time.toISOString() }));
  expect(createHistoryRows(history)).toMatchObject([
    { type: 'day' },
    { isFirst: true, isLast: true },
    { type: 'day' },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});

test('a minute before midnight is one day before a minute after it', () => {
  expect(countDaysAgo(new Date(2026, 4, 1, 23, 59), new Date(2026, 4, 2, 0, 1))).toBe(1);
});
