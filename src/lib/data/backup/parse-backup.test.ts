import { createPickedFile } from '@/test/support/fake-services';
import {
  createBackupJson,
  createFavorite,
  createHistoryItem,
  createNote,
} from '@/test/support/records';
import { readBackup } from './parse-backup';

const RECORDS = {
  history: [createHistoryItem(1, { isApproximate: true })],
  notes: [createNote(1, { body: 'કીર્તિ 🙏\nline two' })],
  favorites: [createFavorite('happy')],
};
const JSON_TEXT = createBackupJson(RECORDS);
const FILE = JSON.parse(JSON_TEXT);

function read(content) {
  return readBackup(createPickedFile(content));
}

test.each([
  ['a byte order mark', `\ufeff${JSON_TEXT}`],
  ['indentation and CRLF', JSON.stringify(FILE, null, 2).replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(FILE).reverse()))],
  [
    'escaped Unicode',
    JSON_TEXT.replace(
      /[\u0080-\uffff]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  ],
  [
    'unknown fields',
    createBackupJson({ ...RECORDS, tags: [], notes: [{ ...RECORDS.notes[0], pinned: true }] }),
  ],
])('a file with %s gives the same records', async (_description, content) => {
  expect((await read(content)).records).toEqual(RECORDS);
});

test.each([
  '2026-01-01T05:30:00+05:30',
  '2026-01-01T05:30:00+0530',
  '2025-12-31T19:00:00-05',
  '2026-01-01T00:00:00Z',
  '2026-01-01 00:00:00Z',
])('the time %s is read as UTC midnight', async (updatedAt) => {
  const { records } = await read(createBackupJson({ notes: [createNote(1, { updatedAt })] }));
  expect(records.notes[0].updatedAt).toBe('2026-01-01T00:00:00.000Z');
});

test.each([
  ['another format', createBackupJson({ format: 'other' }), 'wrong-format'],
  ['a JSON array', '[]', 'wrong-format'],
  ['version 2', createBackupJson({ version: 2 }), 'newer-version'],
  ['no version', createBackupJson({ version: undefined }), 'missing-version'],
  ['truncated JSON', JSON_TEXT.slice(0, -10), 'not-json'],
  ['an empty file', '', 'not-json'],
  ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]), 'not-text'],
  [
    'Latin-1 text',
    Buffer.from(createBackupJson({ notes: [createNote(1, { body: 'café' })] }), 'latin1'),
    'not-text',
  ],
  [
    'two notes with one id',
    createBackupJson({ notes: [createNote(1), createNote(1)] }),
    'duplicate-record',
  ],
])('%s is refused with its cause', async (_description, content, problem) => {
  await expect(read(content)).rejects.toMatchObject({ problem });
});

test.each([
  [{ notes: undefined }, 'notes'],
  [{ notes: [createNote(1), createNote(2, { color: 'teal' })] }, 'notes[1].color'],
  [{ notes: [createNote(1, { title: 'a'.repeat(101) })] }, 'notes[0].title'],
  [
    { history: [createHistoryItem(1, { createdAt: '2026-01-01T10:00:00' })] },
    'history[0].createdAt',
  ],
])('a malformed field is named (%#)', async (fields, fieldPath) => {
  await expect(read(createBackupJson(fields))).rejects.toMatchObject({
    problem: 'invalid-field',
    fieldPath,
  });
});

test('a file above 100 MB is refused without being read', async () => {
  const file = { ...createPickedFile(JSON_TEXT), byteLength: 100_000_001 };
  await expect(readBackup(file)).rejects.toMatchObject({ problem: 'too-large' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('the temporary copy of a refused file is deleted', async () => {
  const file = createPickedFile('{');
  await readBackup(file).catch(() => undefined);
  expect(file.dispose).toHaveBeenCalledTimes(1);
});
