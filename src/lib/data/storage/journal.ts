import { z } from 'zod';
import type { KeyValueStore } from '@/src/lib/services/services';
import { JOURNAL_KEY } from './storage-keys';

/** Maps each collection key to the temporary key that holds its new value. */
const journalSchema = z.record(z.string(), z.string());
type JournalEntries = z.infer<typeof journalSchema>;

export async function readRequiredItem(store: KeyValueStore, key: string): Promise<string> {
  const value = await store.getItem(key);
  if (value === null) throw new Error(`Storage key "${key}" is referenced but has no value`);
  return value;
}

/** Makes a change to several keys atomic: the write of the journal key is the commit point. */
export class Journal {
  /** `committed`: the store may hold a journal to apply. `aborted`: it may hold one to delete. */
  private state: 'settled' | 'committed' | 'aborted' = 'committed';

  constructor(private readonly store: KeyValueStore) {}

  async commit(entries: JournalEntries): Promise<void> {
    // A write that reports failure may still have reached the disk.
    this.state = 'aborted';
    await this.store.setItem(JOURNAL_KEY, JSON.stringify(entries));
    this.state = 'committed';
  }

  /** Makes the next `settle` delete the stored journal without applying it. */
  abort(): void {
    this.state = 'aborted';
  }

  /** Must succeed before any other read or write, or a later replay would undo that write. */
  async settle(): Promise<void> {
    if (this.state === 'committed') await this.replay();
    if (this.state === 'aborted') await this.store.removeItem(JOURNAL_KEY);
    this.state = 'settled';
  }

  private async replay(): Promise<void> {
    const value = await this.store.getItem(JOURNAL_KEY);
    if (value === null) return;
    for (const [key, stagingKey] of Object.entries(journalSchema.parse(JSON.parse(value)))) {
      await this.store.setItem(key, await readRequiredItem(this.store, stagingKey));
    }
    await this.store.removeItem(JOURNAL_KEY);
  }
}
