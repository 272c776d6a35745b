import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenSettings } from '@/src/lib/hooks/use-permission';
import type { PhotoError } from '@/src/lib/hooks/use-scan-photo';
import { Banner } from '../banner';

const MESSAGE_KEYS = {
  'gallery-denied': 'scan.galleryDenied',
  'gallery-failed': 'scan.galleryFailed',
  'capture-failed': 'scan.captureFailed',
  'crop-failed': 'scan.cropFailed',
} as const;

export function PhotoErrorBanner({ error }: { error: PhotoError }): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };
  return (
    <View className="px-3 pb-2.5">
      <Banner
        icon="image-off-outline"
        message={t(MESSAGE_KEYS[error])}
        action={error === 'gallery-denied' ? settingsAction : undefined}
      />
    </View>
  );
}
