import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupFiles } from '../services';

export const deviceBackupFiles: BackupFiles = {
  async shareFile(fileName, content) {
    // The receiving app may read the file after the sheet closes, so the next export deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // Messengers and drives often label JSON as application/octet-stream, so any type is allowed.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteLength: file.size, readBytes: () => file.bytes(), dispose: () => file.delete() };
  },
};
