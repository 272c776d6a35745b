import { File } from 'expo-file-system';
import { deviceTemporaryFiles } from './temporary-files';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

test('it deletes the file at the URI', () => {
  const file = { delete: jest.fn() };
  File.mockImplementationOnce(() => file);

  deviceTemporaryFiles.deleteFile('file:///cache/a.jpg');

  expect(File).toHaveBeenCalledWith('file:///cache/a.jpg');
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('a missing file is not an error', () => {
  File.mockImplementationOnce(() => ({
    delete() {
      throw new Error('path does not exist');
    },
  }));

  expect(() => deviceTemporaryFiles.deleteFile('file:///cache/a.jpg')).not.toThrow();
});
