import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyBackup, clearAllData, type ImportMode } from '@/src/lib/data/backup/apply-backup';
import { getBackupFileName, serializeBackup, type Backup } from '@/src/lib/data/backup/backup-file';
import { readBackup, UnsupportedBackupError } from '@/src/lib/data/backup/parse-backup';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';
import { useUserData } from './use-user-data';

type BackupActivity = 'exporting' | 'reading' | 'importing' | 'clearing';

export interface BackupFlow {
  activity: BackupActivity | null;
  /** A valid file that waits for the choice between Merge and Replace. */
  pendingBackup: Backup | null;
  fileError: UnsupportedBackupError | null;
  exportBackup(): void;
  pickBackup(): void;
  importBackup(mode: ImportMode): void;
  dismissFile(): void;
  clearData(): void;
}

/** Lets the progress overlay render before work that blocks the JavaScript thread. */
function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

export function useBackup(): BackupFlow {
  const { t } = useTranslation();
  const { backupFiles, clock } = useServices();
  const userData = useUserData();
  const showSnackbar = useSnackbar();
  const [activity, setActivity] = useState<BackupActivity | null>(null);
  const [pendingBackup, setPendingBackup] = useState<Backup | null>(null);
  const [fileError, setFileError] = useState<UnsupportedBackupError | null>(null);

  function runActivity(name: BackupActivity, operation: () => Promise<void>): void {
    setActivity(name);
    waitForNextFrame()
      .then(operation)
      .catch((error: unknown) => {
        if (error instanceof UnsupportedBackupError) setFileError(error);
        else showSnackbar(t(`backup.failure.${name}`));
      })
      .finally(() => setActivity(null));
  }

  function exportBackup(): void {
    runActivity('exporting', async () => {
      const time = clock.getCurrentTime();
      const content = serializeBackup(userData.store.getState().collections, time);
      await backupFiles.shareFile(getBackupFileName(time), content);
    });
  }

  function pickBackup(): void {
    runActivity('reading', async () => {
      const file = await backupFiles.pickFile();
      if (file) setPendingBackup(await readBackup(file));
    });
  }

  function dismissFile(): void {
    setPendingBackup(null);
    setFileError(null);
  }

  function importBackup(mode: ImportMode): void {
    if (!pendingBackup) return;
    dismissFile();
    runActivity('importing', async () => {
      await applyBackup(userData, pendingBackup.records, mode);
      showSnackbar(t(`backup.imported.${mode}`));
    });
  }

  function clearData(): void {
    runActivity('clearing', async () => {
      await clearAllData(userData);
      showSnackbar(t('backup.cleared'));
    });
  }

  return {
    activity,
    pendingBackup,
    fileError,
    exportBackup,
    pickBackup,
    importBackup,
    dismissFile,
    clearData,
  };
}
