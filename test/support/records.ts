import { DEFAULT_SETTINGS } from '@/src/lib/data/settings';

/** A higher `index` gives a later time. */
function createTimestamp(index: number) {
  return new Date(Date.UTC(2026, 0, 1) + index * 120_000).toISOString();
}

export function createHistoryItem(index: number, fields = {}) {
  return {
    id: `history-${index}`,
    sourceText: `Source ${index}`,
    resultText: `અનુવાદ ${index}`,
    direction: 'en-gu',
    inputMode: 'text',
    createdAt: createTimestamp(index),
    ...fields,
  };
}

export function createNote(index: number, fields = {}) {
  return {
    id: `note-${index}`,
    title: `Title ${index}`,
    body: `નોંધ ${index}`,
    color: 'neutral',
    createdAt: createTimestamp(index),
    updatedAt: createTimestamp(index),
    ...fields,
  };
}

export function createFavorite(headword: string) {
  return { id: `favorite-${headword}`, headword, entryId: 1, addedAt: createTimestamp(0) };
}

export function createSettings(fields = {}) {
  return [{ ...DEFAULT_SETTINGS, ...fields }];
}

/** Returns `count` records, newest first. */
export function createList(count: number, createRecord, fields = {}) {
  return Array.from({ length: count }, (_, index) => createRecord(count - index, fields));
}

export function createBackupJson(fields = {}) {
  return JSON.stringify({
    format: 'translator-backup',
    version: 1,
    exportedAt: createTimestamp(0),
    history: [],
    notes: [],
    favorites: [],
    ...fields,
  });
}
