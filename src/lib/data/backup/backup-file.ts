import { mapCollections, type CollectionName, type Collections } from '../collections';
import { formatLocalDate } from '../local-date';

export const BACKUP_FORMAT = 'translator-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;

export const REQUIRED_BACKUP_NAMES = ['history', 'notes', 'favorites'] as const;
/** An import leaves these collections alone if the file lacks them. */
export const OPTIONAL_BACKUP_NAMES = ['learnProgress', 'reviews', 'dailyActivity'] as const;
export const BACKUP_NAMES = [
  ...REQUIRED_BACKUP_NAMES,
  ...OPTIONAL_BACKUP_NAMES,
] as const satisfies CollectionName[];

export type BackupName = (typeof BACKUP_NAMES)[number];
export type BackupRecords = Partial<Pick<Collections, BackupName>>;

export interface Backup {
  exportedAt: string;
  records: BackupRecords;
}

export function getBackupFileName(time: Date): string {
  return `tarjumo-backup-${formatLocalDate(time)}.json`;
}

export function serializeBackup(collections: Collections, time: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: time.toISOString(),
    ...mapCollections(BACKUP_NAMES, (name) => collections[name]),
  });
}
