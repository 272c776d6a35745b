import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/src/lib/services/services';
import { mergeRecords } from './collection-definition';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  mapCollections,
  type CollectionName,
  type Collections,
  type RecordTypes,
} from './collections';
import { CollectionStorage } from './storage/collection-storage';

export interface UserDataState {
  isLoaded: boolean;
  collections: Collections;
  /** Collections whose stored value could not be read. Only `replaceCollections` overwrites them. */
  unreadableNames: CollectionName[];
  /** Collections whose last write failed. Their changes stay in memory until a write succeeds. */
  unsavedNames: CollectionName[];
}

/** The user's records: held in memory for the screens, and written to storage in order. */
export class UserData {
  readonly store: StoreApi<UserDataState> = createStore(() => ({
    isLoaded: false,
    collections: mapCollections(COLLECTION_NAMES, () => []),
    unreadableNames: [...COLLECTION_NAMES],
    unsavedNames: [],
  }));

  private readonly storage: CollectionStorage;
  private readonly persistedRecords: Partial<Record<CollectionName, object[]>> = {};
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(keyValueStore: KeyValueStore, createId: () => string) {
    this.storage = new CollectionStorage(keyValueStore, createId);
  }

  getRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    return this.store.getState().collections[name];
  }

  /** Reads each collection that has not been read yet, and retries each failed write. */
  synchronize(): Promise<void> {
    return this.enqueue(async () => {
      for (const name of this.store.getState().unreadableNames) await this.readCollection(name);
      this.store.setState({ isLoaded: true });
      await this.storage.deleteUnreferencedChunks();
      for (const name of this.store.getState().unsavedNames) await this.persistCollection(name);
    });
  }

  /** Changes a collection in memory at once. Resolves to whether the change reached storage. */
  update<Name extends CollectionName>(
    name: Name,
    change: (records: RecordTypes[Name][]) => RecordTypes[Name][],
  ): Promise<boolean> {
    const records = change(this.getRecords(name));
    if (records === this.getRecords(name)) return this.enqueue(async () => this.isPersisted(name));
    this.setCollections({ [name]: records });
    return this.enqueue(() => this.persistCollection(name));
  }

  /** Adds `records` by the collection's own rules for conflicts, order and count. */
  merge<Name extends CollectionName>(name: Name, records: RecordTypes[Name][]): Promise<boolean> {
    return this.update(name, (local) => mergeRecords(COLLECTIONS[name], local, records));
  }

  /** Overwrites the collections that `change` returns. If it rejects, nothing has changed. */
  replaceCollections(change: (collections: Collections) => Partial<Collections>): Promise<void> {
    return this.enqueue(async () => {
      const before = this.store.getState().collections;
      const changes = change(before);
      await this.storage.writeAll(changes);
      Object.assign(this.persistedRecords, changes);
      // An update that arrived during the write is kept; its own queued write follows.
      const latest = this.store.getState().collections;
      this.setCollections(latest === before ? changes : change(latest));
      const isUnchanged = (name: CollectionName): boolean => !(name in changes);
      this.store.setState(({ unreadableNames, unsavedNames }) => ({
        unreadableNames: unreadableNames.filter(isUnchanged),
        unsavedNames: unsavedNames.filter(isUnchanged),
      }));
    });
  }

  /** Overwrites what still cannot be read with the records that were added since start-up. */
  async discardUnreadableData(): Promise<void> {
    await this.enqueue(() => this.storage.abandonUnreadableJournal());
    await this.synchronize();
    const { unreadableNames } = this.store.getState();
    await this.replaceCollections(() =>
      mapCollections(unreadableNames, (name) => this.getRecords(name)),
    );
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(operation);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private setCollections(changes: Partial<Collections>): void {
    this.store.setState(({ collections }) => ({ collections: { ...collections, ...changes } }));
  }

  private setFlag(
    listName: 'unreadableNames' | 'unsavedNames',
    name: CollectionName,
    isSet: boolean,
  ): void {
    const names = this.store.getState()[listName];
    if (names.includes(name) === isSet) return;
    this.store.setState({
      [listName]: isSet ? [...names, name] : names.filter((other) => other !== name),
    });
  }

  private isPersisted(name: CollectionName): boolean {
    return this.persistedRecords[name] === this.getRecords(name);
  }

  private async readCollection<Name extends CollectionName>(name: Name): Promise<void> {
    const storedRecords = await this.storage.read(name, COLLECTIONS[name].schema).catch(() => null);
    if (storedRecords === null) return;
    const addedRecords = this.getRecords(name);
    const records = mergeRecords(COLLECTIONS[name], addedRecords, storedRecords);
    if (addedRecords.length === 0) this.persistedRecords[name] = records;
    this.setCollections({ [name]: records });
    this.setFlag('unreadableNames', name, false);
  }

  private async persistCollection(name: CollectionName): Promise<boolean> {
    if (!this.isPersisted(name) && !this.store.getState().unreadableNames.includes(name)) {
      const records = this.getRecords(name);
      try {
        await this.storage.write(name, records);
        this.persistedRecords[name] = records;
      } catch {
        this.setFlag('unsavedNames', name, true);
        return false;
      }
    }
    const isSaved = !this.store.getState().unreadableNames.includes(name);
    this.setFlag('unsavedNames', name, !isSaved);
    return isSaved;
  }
}
