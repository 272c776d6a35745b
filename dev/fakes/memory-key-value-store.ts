import type { Collections } from '@/src/lib/data/collections';
import { getCollectionKey } from '@/src/lib/data/storage/storage-keys';
import type { KeyValueStore } from '@/src/lib/services/services';

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/** Behaves like AsyncStorage on Android: it writes a value of any size, but reads only 2 MB. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  isFull = false;

  constructor(collections: Partial<Collections> = {}) {
    for (const [name, records] of Object.entries(collections)) {
      this.values.set(getCollectionKey(name), JSON.stringify({ version: 1, records }));
    }
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    if (value !== null && new TextEncoder().encode(value).length > ANDROID_MAX_READ_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full');
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
