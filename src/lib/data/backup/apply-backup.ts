import { mergeRecords } from '../collection-definition';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  mapCollections,
  type Collections,
  type RecordTypes,
} from '../collections';
import type { UserData } from '../user-data';
import { BACKUP_NAMES, type BackupName, type BackupRecords } from './backup-file';

export type ImportMode = 'merge' | 'replace';

/** Applies `records` to `userData` completely, or rejects and changes nothing. */
export async function applyBackup(
  userData: UserData,
  records: BackupRecords,
  mode: ImportMode,
): Promise<void> {
  const names = BACKUP_NAMES.filter((name) => records[name] !== undefined);
  const unreadableName = names.find((name) =>
    userData.store.getState().unreadableNames.includes(name),
  );
  if (mode === 'merge' && unreadableName) {
    throw new Error(`Cannot merge into collection "${unreadableName}", which could not be read`);
  }

  const imported: Partial<Collections> = records;
  await userData.replaceCollections((local) =>
    mapCollections(names, <Name extends BackupName>(name: Name): RecordTypes[Name][] =>
      mergeRecords(COLLECTIONS[name], mode === 'merge' ? local[name] : [], imported[name] ?? []),
    ),
  );
}

/** Deletes every record. Settings stay. */
export function clearAllData(userData: UserData): Promise<void> {
  const names = COLLECTION_NAMES.filter((name) => name !== 'settings');
  return userData.replaceCollections(() => mapCollections(names, () => []));
}
