import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceBackupFiles } from './backup-files';

// The preset backs expo-file-system with a file system in memory.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = '{"title":"પાણી"}';

async function exportFile(fileName) {
  await deviceBackupFiles.shareFile(fileName, CONTENT);
  return new File(shareAsync.mock.lastCall[0]);
}

function mockPickedFile(mimeType) {
  const file = new File(Paths.cache, 'picked.bin');
  file.write(CONTENT);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri, mimeType }] });
  return file;
}

test('an export shares a JSON file that has the name and the content', async () => {
  const file = await exportFile('backup.json');

  expect(file.name).toBe('backup.json');
  expect(await file.text()).toBe(CONTENT);
  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
});

test('an export deletes the previous export', async () => {
  const firstFile = await exportFile('first.json');
  const secondFile = await exportFile('second.json');

  expect([firstFile.exists, secondFile.exists]).toEqual([false, true]);
});

test('a file of type application/octet-stream is offered and read', async () => {
  mockPickedFile('application/octet-stream');

  const pickedFile = await deviceBackupFiles.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(pickedFile.byteLength).toBe(Buffer.byteLength(CONTENT));
  expect(Buffer.from(await pickedFile.readBytes()).toString()).toBe(CONTENT);
});

test('dispose deletes the copy that the picker made', async () => {
  const file = mockPickedFile('application/json');

  (await deviceBackupFiles.pickFile()).dispose();

  expect(file.exists).toBe(false);
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await deviceBackupFiles.pickFile()).toBeNull();
});
