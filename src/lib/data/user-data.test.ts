import { MemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import { createHistoryItem, createList, createNote } from '@/test/support/records';
import { getCollections, startUserData } from '@/test/support/user-data';
import { addHistoryItem } from './history';

const NOTES_KEY = 'tarjumo/notes';
const LONG_TEXTS = { sourceText: 'ક'.repeat(5000), resultText: 'ખ'.repeat(5000) };

async function createLargeHistory(store, count) {
  const userData = await startUserData(store);
  for (const item of createList(count, createHistoryItem, LONG_TEXTS).reverse()) {
    await userData.update('history', (history) => addHistoryItem(history, item));
  }
  return userData;
}

test('a small collection is one key that holds { version, records }', async () => {
  const store = new MemoryKeyValueStore();
  await (await startUserData(store)).merge('notes', [createNote(1)]);
  expect([...store.values.keys()]).toEqual([NOTES_KEY]);
  expect(JSON.parse(store.values.get(NOTES_KEY))).toEqual({ version: 1, records: [createNote(1)] });
});

test('150 translations of 5,000 characters load after a restart, and notes still save', async () => {
  const store = new MemoryKeyValueStore();
  await createLargeHistory(store, 150);

  const userData = await startUserData(store);

  expect(userData.getRecords('history')).toEqual(createList(150, createHistoryItem, LONG_TEXTS));
  expect(await userData.merge('notes', [createNote(1)])).toBe(true);
});

test('a save beside many chunks writes at most two values', async () => {
  const store = new MemoryKeyValueStore();
  const userData = await createLargeHistory(store, 150);
  const setItem = jest.spyOn(store, 'setItem');

  await userData.update('history', (history) => [createHistoryItem(151), ...history.slice(0, -1)]);

  expect(setItem.mock.calls.length).toBeLessThanOrEqual(2);
});

test('emptying a collection deletes its chunks', async () => {
  const store = new MemoryKeyValueStore();
  await (await createLargeHistory(store, 80)).update('history', () => []);
  expect([...store.values.keys()]).toEqual(['tarjumo/history']);
});

test('overlapping updates all reach storage', async () => {
  const store = new MemoryKeyValueStore();
  const userData = await startUserData(store);
  await Promise.all([1, 2, 3].map((index) => userData.merge('notes', [createNote(index)])));
  expect((await startUserData(store)).getRecords('notes')).toEqual(createList(3, createNote));
});

test('an update during a replacement is kept', async () => {
  const store = new MemoryKeyValueStore();
  const userData = await startUserData(store);
  let update;
  jest.spyOn(store, 'setItem').mockImplementationOnce(async (key, value) => {
    store.values.set(key, value);
    update = userData.merge('notes', [createNote(1)]);
  });

  await userData.replaceCollections(({ notes }) => ({ notes: [createNote(2), ...notes] }));
  await update;

  expect((await startUserData(store)).getRecords('notes')).toEqual(createList(2, createNote));
});

test('a failed write is reported, and synchronize completes it', async () => {
  const store = new MemoryKeyValueStore();
  const userData = await startUserData(store);
  store.isFull = true;
  await userData.merge('notes', [createNote(1)]);
  expect(userData.store.getState().unsavedNames).toEqual(['notes']);

  store.isFull = false;
  await userData.synchronize();

  expect((await startUserData(store)).getRecords('notes')).toEqual([createNote(1)]);
});

test.each([
  ['truncated JSON', '{"version":1,"rec'],
  ['a newer version', '{"version":2,"records":[]}'],
  ['a malformed record', '{"version":1,"records":[{"id":1}]}'],
  ['a missing chunk', '{"version":1,"records":[],"chunkKeys":["tarjumo/notes/a"]}'],
])('a collection with %s is never overwritten by a save', async (_description, value) => {
  const store = new MemoryKeyValueStore();
  store.values.set(NOTES_KEY, value).set(`${NOTES_KEY}/b`, '[]');
  const storedValues = new Map(store.values);
  const userData = await startUserData(store);

  expect(await userData.merge('notes', [createNote(1)])).toBe(false);
  expect(store.values).toEqual(storedValues);
});

test('a read that succeeds later keeps the stored and the added records', async () => {
  const store = new MemoryKeyValueStore({ notes: [createNote(1)] });
  const getItem = jest.spyOn(store, 'getItem').mockRejectedValue(new Error('database is locked'));
  const userData = await startUserData(store);
  await userData.merge('notes', [createNote(2)]);

  getItem.mockRestore();
  await userData.synchronize();

  expect((await startUserData(store)).getRecords('notes')).toEqual(createList(2, createNote));
});

test.each([NOTES_KEY, 'tarjumo/journal'])(
  'discarding a corrupt %s keeps readable data',
  async (key) => {
    const store = new MemoryKeyValueStore({ history: [createHistoryItem(1)] });
    store.values.set(key, '{');
    const userData = await startUserData(store);
    await userData.merge('notes', [createNote(1)]);

    await userData.discardUnreadableData();

    expect(getCollections(await startUserData(store))).toMatchObject({
      history: [createHistoryItem(1)],
      notes: [createNote(1)],
    });
  },
);
