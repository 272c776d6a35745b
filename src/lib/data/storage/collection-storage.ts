import { z } from 'zod';
import type { KeyValueStore } from '@/src/lib/services/services';
import { planChunkLayout, type Chunk } from './chunk-layout';
import { Journal, readRequiredItem } from './journal';
import { getChunkKeyPrefix, getCollectionKey } from './storage-keys';

const STORAGE_VERSION = 1;

const collectionValueSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  records: z.array(z.unknown()),
  chunkKeys: z.array(z.string()).default([]),
});

interface PreparedWrite {
  name: string;
  value: string;
  chunks: Chunk[];
}

function ignoreError(): void {}

/** Stores lists of records of any size, atomically. The caller runs one operation at a time. */
export class CollectionStorage {
  private readonly journal: Journal;
  /** The chunks of each collection that has been read or written. */
  private readonly chunksByName = new Map<string, Chunk[]>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly createId: () => string,
  ) {
    this.journal = new Journal(store);
  }

  /** Rejects if any part of the collection cannot be read or parsed. */
  async read<Item extends object>(name: string, schema: z.ZodType<Item>): Promise<Item[]> {
    await this.journal.settle();
    const text = await this.store.getItem(getCollectionKey(name));
    const value = text === null ? null : collectionValueSchema.parse(JSON.parse(text));
    const listSchema = z.array(schema);
    const inlineRecords = listSchema.parse(value?.records ?? []);
    const chunks = [];
    for (const key of value?.chunkKeys ?? []) {
      const records = listSchema.parse(JSON.parse(await readRequiredItem(this.store, key)));
      chunks.push({ key, records });
    }
    this.chunksByName.set(name, chunks);
    return [...inlineRecords, ...chunks.flatMap((chunk) => chunk.records)];
  }

  async write(name: string, records: object[]): Promise<void> {
    await this.journal.settle();
    const prepared = await this.writeChunks(name, records);
    await this.store.setItem(getCollectionKey(name), prepared.value);
    const hadChunks = this.chunksByName.get(name)?.length !== 0;
    this.chunksByName.set(name, prepared.chunks);
    if (hadChunks) await this.deleteUnreferencedChunks();
  }

  /** Writes several collections so that a restart finds all of them old or all of them new. */
  async writeAll(recordsByName: Record<string, object[]>): Promise<void> {
    await this.journal.settle();
    const preparedWrites: PreparedWrite[] = [];
    try {
      const stagingKeys: Record<string, string> = {};
      for (const [name, records] of Object.entries(recordsByName)) {
        const prepared = await this.writeChunks(name, records);
        const stagingKey = this.createChunkKey(name);
        await this.store.setItem(stagingKey, prepared.value);
        stagingKeys[getCollectionKey(name)] = stagingKey;
        preparedWrites.push(prepared);
      }
      await this.journal.commit(stagingKeys);
      for (const { name, chunks } of preparedWrites) this.chunksByName.set(name, chunks);
    } finally {
      // This applies a committed journal, or frees the space of a failed attempt.
      await this.deleteUnreferencedChunks();
    }
  }

  /** Gives up an import whose journal cannot be replayed, so that the store is writable again. */
  async abandonUnreadableJournal(): Promise<void> {
    await this.journal.settle().catch(() => this.journal.abort());
  }

  /** Never rejects: what it cannot delete now, it deletes at the next start-up. */
  async deleteUnreferencedChunks(): Promise<void> {
    await this.findUnreferencedKeys()
      .then((keys) => Promise.all(keys.map((key) => this.store.removeItem(key))))
      .catch(ignoreError);
  }

  private async findUnreferencedKeys(): Promise<string[]> {
    await this.journal.settle();
    const allKeys = await this.store.getAllKeys();
    const unreferencedKeys: string[] = [];
    // A collection that was never read is absent from chunksByName, so its chunks all stay.
    for (const name of this.chunksByName.keys()) {
      const chunkKeys = allKeys.filter((key) => key.startsWith(getChunkKeyPrefix(name)));
      const knownKeys = this.chunksByName.get(name)?.map((chunk) => chunk.key) ?? [];
      const candidateKeys = chunkKeys.filter((key) => !knownKeys.includes(key));
      if (candidateKeys.length === 0) continue;
      // A write that reported failure may have reached the disk, so the stored value decides.
      const storedValue = (await this.store.getItem(getCollectionKey(name))) ?? '';
      unreferencedKeys.push(...candidateKeys.filter((key) => !storedValue.includes(`"${key}"`)));
    }
    return unreferencedKeys;
  }

  private createChunkKey(name: string): string {
    return getChunkKeyPrefix(name) + this.createId();
  }

  private async writeChunks(name: string, records: object[]): Promise<PreparedWrite> {
    const { inlineRecords, keptChunks, newChunks } = planChunkLayout(
      records,
      this.chunksByName.get(name) ?? [],
      () => this.createChunkKey(name),
    );
    for (const chunk of newChunks)
      await this.store.setItem(chunk.key, JSON.stringify(chunk.records));
    const chunks = [...keptChunks, ...newChunks];
    const chunkKeys = chunks.length > 0 ? chunks.map((chunk) => chunk.key) : undefined;
    const value = JSON.stringify({ version: STORAGE_VERSION, records: inlineRecords, chunkKeys });
    return { name, value, chunks };
  }
}
