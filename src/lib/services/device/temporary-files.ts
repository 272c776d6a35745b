import { File } from 'expo-file-system';
import type { TemporaryFiles } from '../services';

export const deviceTemporaryFiles: TemporaryFiles = {
  deleteFile(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The file is in the cache directory, from which the system may have removed it already.
    }
  },
};
