import { randomUUID } from 'node:crypto';
import { MemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import { UserData } from '@/src/lib/data/user-data';

/** Loads `store` as the app does at start-up. */
export async function startUserData(store = new MemoryKeyValueStore()) {
  const userData = new UserData(store, randomUUID);
  await userData.synchronize();
  return userData;
}

export function getCollections(userData: UserData) {
  return userData.store.getState().collections;
}
