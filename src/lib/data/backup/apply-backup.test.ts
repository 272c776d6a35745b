import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { MemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import { createActivity, createReview } from '@/test/support/learn-records';
import {
  createBackupJson,
  createFavorite,
  createHistoryItem,
  createList,
  createNote,
} from '@/test/support/records';
import { getCollections, startUserData } from '@/test/support/user-data';
import { NOTE_COLORS } from '../notes';
import { applyBackup } from './apply-backup';
import { serializeBackup } from './backup-file';
import { parseBackup } from './parse-backup';

const PROPERTY_OPTIONS = { seed: 20260101, numRuns: 60 };
const LEARNED = { vocabWordId: 1, learned: true, learnedAt: '2026-01-01T00:00:00.000Z' };
const UNLEARNED = { vocabWordId: 1, learned: false, learnedAt: null };

const text = fc.string({ unit: 'binary', maxLength: 40 });
const id = fc.constantFrom('a', 'b', 'c', 'd', '__proto__');
const time = fc
  .integer({ min: 0, max: 4 })
  .map((day) => new Date(Date.UTC(2026, 0, day)).toISOString());
const date = time.map((timestamp) => timestamp.slice(0, 10));
const collections = fc.record({
  history: fc.array(
    fc.record({
      id,
      sourceText: text,
      resultText: text,
      direction: fc.constantFrom('en-gu', 'gu-en'),
      inputMode: fc.constantFrom('text', 'voice', 'scan'),
      createdAt: time,
      isApproximate: fc.constantFrom(true, undefined),
    }),
  ),
  notes: fc.array(
    fc.record({
      id,
      title: text,
      body: text,
      color: fc.constantFrom(...NOTE_COLORS),
      createdAt: time,
      updatedAt: time,
    }),
  ),
  favorites: fc.array(fc.constantFrom('happy', 'May', 'may', 'give up').map(createFavorite)),
  learnProgress: fc.array(fc.constantFrom(LEARNED, UNLEARNED, { ...LEARNED, vocabWordId: 2 })),
  reviews: fc.array(
    fc.record({
      headword: fc.constantFrom('happy', 'May', 'may'),
      pos: fc.constantFrom('noun', 'verb'),
      stability: fc.double({ min: 0.001, max: 36_500, noNaN: true }),
      difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
      direction: fc.constantFrom('en-gu', 'gu-en'),
      reviewedAt: time,
      reviewDate: date,
      dueDate: date,
    }),
  ),
  dailyActivity: fc.array(
    fc
      .tuple(date, fc.nat(9), fc.nat(9), fc.nat(9))
      .map(([day, learnedCount, correctCount, missedCount]) =>
        createActivity(day, {
          learnedCount,
          correctCount,
          answerCount: correctCount + missedCount,
        }),
      ),
  ),
});

function start(records = {}) {
  return startUserData(new MemoryKeyValueStore(records));
}

function exportRecords(userData) {
  return parseBackup(Buffer.from(serializeBackup(getCollections(userData), new Date()))).records;
}

async function merge(local, imported) {
  const userData = await start(local);
  await applyBackup(userData, imported, 'merge');
  return getCollections(userData);
}

test('export then import is the identity', async () => {
  const property = fc.asyncProperty(collections, collections, async (source, other) => {
    const [original, restored] = [await start(source), await start(other)];
    await applyBackup(restored, exportRecords(original), 'replace');
    expect(getCollections(restored)).toEqual(getCollections(original));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('Merge is idempotent', async () => {
  const property = fc.asyncProperty(collections, collections, async (local, source) => {
    const imported = exportRecords(await start(source));
    const mergedOnce = await merge(local, imported);
    expect(await merge(mergedOnce, imported)).toEqual(mergedOnce);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [1, 'local'],
  [2, 'local'],
  [3, 'imported'],
])(
  'Merge of a note updated at time %i into one updated at time 2 keeps the %s one',
  async (index, expected) => {
    const { notes } = await merge(
      { notes: [createNote(2, { id: 'a', body: 'local' })] },
      { notes: [createNote(index, { id: 'a', body: 'imported' })] },
    );
    expect(notes.map((note) => note.body)).toEqual([expected]);
  },
);

test('Merge keeps the newest 1,000 history items', async () => {
  const items = createList(1200, createHistoryItem);
  const { history } = await merge({ history: items.slice(500) }, { history: items.slice(0, 700) });
  expect(history).toEqual(items.slice(0, 1000));
});

test('Merge keeps one favourite for a headword', async () => {
  const favorite = createFavorite('happy');
  const { favorites } = await merge(
    { favorites: [favorite] },
    { favorites: [{ ...favorite, id: 'other' }] },
  );
  expect(favorites).toEqual([favorite]);
});

test.each([
  [LEARNED, UNLEARNED],
  [UNLEARNED, LEARNED],
])('learned wins in a Merge (%#)', async (local, imported) => {
  const { learnProgress } = await merge({ learnProgress: [local] }, { learnProgress: [imported] });
  expect(learnProgress).toEqual([LEARNED]);
});

test.each([
  ['the later review', { reviewedAt: '2026-01-02T00:00:00.000Z', dueDate: '2026-03-01' }],
  ['the earlier due date of one review', { dueDate: '2026-01-02' }],
])('%s wins in a Merge, in either order', async (_, fields) => {
  const [other, expected] = [
    { reviews: [createReview('happy')] },
    { reviews: [createReview('happy', fields)] },
  ];
  expect((await merge(other, expected)).reviews).toEqual(expected.reviews);
  expect((await merge(expected, other)).reviews).toEqual(expected.reviews);
});

test('Merge keeps the larger of each count of a day', async () => {
  const { dailyActivity } = await merge(
    { dailyActivity: [createActivity('2026-01-01', { learnedCount: 4, answerCount: 2 })] },
    { dailyActivity: [createActivity('2026-01-01', { learnedCount: 1, answerCount: 7 })] },
  );
  expect(dailyActivity).toEqual([
    createActivity('2026-01-01', { learnedCount: 4, answerCount: 7 }),
  ]);
});

test.each([
  ['reviews[0].stability', { reviews: [createReview('happy', { stability: 0 })] }],
  ['reviews[0].dueDate', { reviews: [createReview('happy', { dueDate: '2026-02-30' })] }],
  [
    'dailyActivity[0].correctCount',
    { dailyActivity: [createActivity('2026-01-01', { correctCount: 9 })] },
  ],
])('a file with an impossible %s is refused', (fieldPath, records) => {
  expect(() => parseBackup(Buffer.from(createBackupJson(records)))).toThrow(fieldPath);
});

test.each([
  ['learnProgress', LEARNED],
  ['reviews', createReview('happy')],
  ['dailyActivity', createActivity('2026-01-01')],
])('Replace leaves %s alone if the file has none', async (name, record) => {
  const userData = await start({ [name]: [record] });
  await applyBackup(userData, { history: [], notes: [], favorites: [] }, 'replace');
  expect(userData.getRecords(name)).toEqual([record]);
});

test('Merge refuses to overwrite a collection that could not be read', async () => {
  const store = new MemoryKeyValueStore();
  store.values.set('tarjumo/notes', '{');
  const userData = await startUserData(store);
  await expect(applyBackup(userData, { notes: [] }, 'merge')).rejects.toThrow('"notes"');
});

test('collections at their limits survive a restart and a backup round trip', async () => {
  const history = createList(1000, createHistoryItem, {
    sourceText: 'ક'.repeat(5000),
    resultText: 'ખ'.repeat(5000),
  });
  const notes = createList(200, createNote, { body: 'ગ'.repeat(20_000) });
  const [firstStore, secondStore] = [new MemoryKeyValueStore(), new MemoryKeyValueStore()];
  const userData = await startUserData(firstStore);
  await Promise.all([userData.merge('history', history), userData.merge('notes', notes)]);

  const exported = exportRecords(await startUserData(firstStore));
  await applyBackup(await startUserData(secondStore), exported, 'replace');

  const restored = getCollections(await startUserData(secondStore));
  expect(isDeepStrictEqual([restored.history, restored.notes], [history, notes])).toBe(true);
});
