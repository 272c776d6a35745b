import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../services';

export const deviceClipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};
