import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportMode } from '@/src/lib/data/backup/apply-backup';
import type { Backup } from '@/src/lib/data/backup/backup-file';
import type { BackupFlow } from '@/src/lib/hooks/use-backup';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import { AppText } from '../app-text';
import { Button } from '../button';
import { ConfirmDialog } from '../confirm-dialog';
import { Dialog } from '../dialog';
import { LinkRow } from '../settings/link-row';
import { Sheet } from '../sheet';
import { RecordCounts } from './record-counts';

interface ImportChoiceProps {
  file: Backup;
  onImport(mode: ImportMode): void;
  onClose(): void;
}

function ReplaceRow({ onReplace }: { onReplace(): void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="overflow-hidden rounded-xl bg-background">
      <LinkRow
        isDestructive
        icon="file-replace-outline"
        label={t('backup.replace')}
        description={t('backup.replaceDescription')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('backup.replaceTitle')}
        message={t('backup.replaceMessage')}
        confirmLabel={t('backup.replaceConfirm')}
        onConfirm={onReplace}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

function ImportChoice({ file, onImport, onClose }: ImportChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('backup.importTitle', { date: formatDate(new Date(file.exportedAt)) })}
      </AppText>
      <RecordCounts records={file.records} />
      <View className="mt-1 overflow-hidden rounded-xl bg-background">
        <LinkRow
          icon="call-merge"
          label={t('backup.merge')}
          description={t('backup.mergeDescription')}
          onPress={() => onImport('merge')}
        />
      </View>
      <ReplaceRow onReplace={() => onImport('replace')} />
    </Sheet>
  );
}

/** What follows picking a file: the choice of Merge or Replace, or why the file was refused. */
export function ImportDialogs({ backup }: { backup: BackupFlow }): ReactElement | null {
  const { t } = useTranslation();
  const { pendingBackup, fileError, importBackup, dismissFile } = backup;

  if (pendingBackup) {
    return <ImportChoice file={pendingBackup} onImport={importBackup} onClose={dismissFile} />;
  }
  if (!fileError) return null;
  return (
    <Dialog
      isOpen
      title={t('backup.unsupported')}
      message={t(`backup.problems.${fileError.problem}`, { field: fileError.fieldPath })}
      onClose={dismissFile}
    >
      <AppText color="muted">{t('backup.nothingChanged')}</AppText>
      <Button label={t('common.ok')} onPress={dismissFile} className="mt-2" />
    </Dialog>
  );
}
