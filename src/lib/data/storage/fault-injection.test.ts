import { isDeepStrictEqual } from 'node:util';
import { MemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import { createFavorite, createHistoryItem, createList, createNote } from '@/test/support/records';
import { getCollections, startUserData } from '@/test/support/user-data';
import { applyBackup, clearAllData } from '../backup/apply-backup';

/** 40 such notes need several chunks. */
const LONG_BODY = { body: 'ક'.repeat(20_000) };
const LOCAL_RECORDS = {
  notes: createList(40, createNote, LONG_BODY),
  history: createList(3, createHistoryItem),
  favorites: [createFavorite('happy')],
};
const IMPORTED_RECORDS = {
  notes: createList(60, createNote, LONG_BODY).slice(0, 30),
  history: [createHistoryItem(9)],
  favorites: [createFavorite('water')],
};

const OPERATIONS = {
  save: (userData) =>
    userData.merge('notes', [
      createNote(100, { ...LONG_BODY, id: 'note-1' }),
      ...IMPORTED_RECORDS.notes,
    ]),
  merge: (userData) => applyBackup(userData, IMPORTED_RECORDS, 'merge'),
  replace: (userData) => applyBackup(userData, IMPORTED_RECORDS, 'replace'),
  clear: clearAllData,
};

const FAULTS = {
  'fails once': { isApplied: false, isPermanent: false },
  'is applied but reports failure': { isApplied: true, isPermanent: false },
  'is interrupted': { isApplied: false, isPermanent: true },
};

class FaultyStore extends MemoryKeyValueStore {
  writeCount = 0;
  fault = null;

  async runWrite(write) {
    const index = this.writeCount++;
    const { faultIndex = Infinity, isApplied, isPermanent } = this.fault ?? {};
    const isFailing = isPermanent ? index >= faultIndex : index === faultIndex;
    if (!isFailing || isApplied) await write();
    if (isFailing) throw new Error(`Injected fault at write ${index}`);
  }

  setItem(key, value) {
    return this.runWrite(() => super.setItem(key, value));
  }

  removeItem(key) {
    return this.runWrite(() => super.removeItem(key));
  }
}

async function runWithFault(operation, fault) {
  const store = new FaultyStore();
  const userData = await startUserData(store);
  await applyBackup(userData, LOCAL_RECORDS, 'replace');
  const before = getCollections(userData);
  Object.assign(store, { writeCount: 0, fault });
  await operation(userData).catch(() => undefined);
  store.fault = null;
  return { store, userData, before };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each(Object.entries(FAULTS))('is atomic when any write %s', async (_description, fault) => {
    const { store, userData, before } = await runWithFault(operation, null);
    const after = getCollections(userData);
    const outcomes = new Set();

    for (let faultIndex = 0; faultIndex < store.writeCount; faultIndex += 1) {
      const faulty = await runWithFault(operation, { ...fault, faultIndex });
      const restarted = getCollections(await startUserData(faulty.store));
      if (isDeepStrictEqual(restarted, before)) outcomes.add('old');
      else outcomes.add(isDeepStrictEqual(restarted, after) ? 'new' : `mixed at ${faultIndex}`);
    }

    expect([...outcomes]).toEqual(['old', 'new']);
  });

  test('does not undo a later save after any write was interrupted', async () => {
    const { writeCount } = (await runWithFault(operation, null)).store;
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
      const { store, userData } = await runWithFault(operation, { isPermanent: true, faultIndex });

      await userData.merge('notes', [createNote(500)]);

      const restarted = getCollections(await startUserData(store));
      expect(isDeepStrictEqual(restarted, getCollections(userData))).toBe(true);
    }
  });
});

test('start-up deletes the chunks of an interrupted import', async () => {
  const untouched = await runWithFault(async () => {}, null);
  const { store } = await runWithFault(OPERATIONS.replace, { isPermanent: true, faultIndex: 2 });

  await startUserData(store);

  expect(store.values.size).toBe(untouched.store.values.size);
});
