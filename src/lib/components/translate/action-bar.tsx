import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../button';
import { IconButton } from '../icon-button';
import { openScreen } from '../navigation';

interface ActionBarProps {
  canTranslate: boolean;
  onTranslate(): void;
}

export function ActionBar({ canTranslate, onTranslate }: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 px-3 py-2.5">
      <IconButton
        variant="soft"
        icon="microphone"
        label={t('translate.openVoice')}
        onPress={() => openScreen('/voice')}
      />
      <IconButton
        variant="soft"
        icon="camera"
        label={t('translate.openScan')}
        onPress={() => openScreen('/scan')}
      />
      <Button
        isPill
        label={t('translate.translate')}
        disabled={!canTranslate}
        onPress={onTranslate}
        className="flex-1"
      />
    </View>
  );
}
