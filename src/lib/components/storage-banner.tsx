import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSnackbar } from '@/src/lib/hooks/use-snackbar';
import { useUserData, useUserDataState } from '@/src/lib/hooks/use-user-data';
import { Banner } from './banner';
import { ConfirmDialog } from './confirm-dialog';

/** Stays on every screen while a collection is unreadable or unsaved. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const userData = useUserData();
  const showSnackbar = useSnackbar();
  const unreadableNames = useUserDataState((state) => state.unreadableNames);
  const hasUnsavedChanges = useUserDataState((state) => state.unsavedNames.length > 0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (unreadableNames.length === 0 && !hasUnsavedChanges) return null;

  async function retry(): Promise<void> {
    await userData.synchronize();
    setIsDialogOpen(userData.store.getState().unreadableNames.length > 0);
  }

  function discardUnreadableData(): void {
    userData.discardUnreadableData().catch(() => showSnackbar(t('storage.saveFailed')));
  }

  const names = unreadableNames.map((name) => t(`storage.collections.${name}`)).join(', ');
  return (
    <View className="px-3 pt-2">
      <Banner
        icon="alert-outline"
        message={names === '' ? t('storage.saveFailed') : t('storage.readFailed', { names })}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('storage.discardTitle')}
        message={t('storage.discardMessage', { names })}
        confirmLabel={t('storage.discard')}
        onConfirm={discardUnreadableData}
        onClose={() => setIsDialogOpen(false)}
      />
    </View>
  );
}
