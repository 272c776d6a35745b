import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/src/lib/components/app-text';
import { ImportDialogs } from '@/src/lib/components/backup/import-dialogs';
import { ProgressOverlay } from '@/src/lib/components/backup/progress-overlay';
import { RecordCounts } from '@/src/lib/components/backup/record-counts';
import { Button } from '@/src/lib/components/button';
import { Card, RowGroup } from '@/src/lib/components/card';
import { ConfirmDialog } from '@/src/lib/components/confirm-dialog';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SectionHeader } from '@/src/lib/components/section-header';
import { LinkRow } from '@/src/lib/components/settings/link-row';
import { useBackup } from '@/src/lib/hooks/use-backup';
import { useUserDataState } from '@/src/lib/hooks/use-user-data';

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const backup = useBackup();
  const collections = useUserDataState((state) => state.collections);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <Screen>
      {/* TalkBack ignores the overlay's `aria-modal`, so the covered controls are hidden here. */}
      <View aria-hidden={backup.activity !== null} collapsable={false} className="flex-1">
        <StackHeader title={t('backup.title')} />
        <ScrollBody>
          <SectionHeader title={t('backup.onThisPhone')} />
          <Card className="gap-3">
            <RecordCounts records={collections} />
            <AppText variant="small" color="muted">
              {t('backup.introduction')}
            </AppText>
          </Card>
          <SectionHeader title={t('backup.file')} />
          <RowGroup>
            <LinkRow
              icon="tray-arrow-up"
              label={t('backup.export')}
              description={t('backup.exportDescription')}
              onPress={backup.exportBackup}
            />
            <LinkRow
              icon="tray-arrow-down"
              label={t('backup.import')}
              description={t('backup.importDescription')}
              onPress={backup.pickBackup}
            />
          </RowGroup>
          <RowGroup>
            <LinkRow
              isDestructive
              icon="trash-can-outline"
              label={t('backup.clear')}
              description={t('backup.clearDescription')}
              onPress={() => setIsConfirmingClear(true)}
            />
          </RowGroup>
        </ScrollBody>
      </View>
      <ImportDialogs backup={backup} />
      <ConfirmDialog
        isOpen={isConfirmingClear}
        title={t('backup.clearTitle')}
        message={t('backup.clearMessage')}
        confirmLabel={t('backup.clearConfirm')}
        onConfirm={backup.clearData}
        onClose={() => setIsConfirmingClear(false)}
      >
        <RecordCounts records={collections} />
        <Button
          variant="secondary"
          icon="tray-arrow-up"
          label={t('backup.exportFirst')}
          disabled={backup.activity !== null}
          onPress={backup.exportBackup}
        />
      </ConfirmDialog>
      {backup.activity && <ProgressOverlay message={t(`backup.activity.${backup.activity}`)} />}
    </Screen>
  );
}
