import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../app-text';
import { IconButton } from '../icon-button';
import { ProgressBar } from '../learn/progress-bar';
import { navigateBack } from '../navigation';

interface SessionHeaderProps {
  completedCount: number;
  totalCount: number;
}

export function SessionHeader({ completedCount, totalCount }: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-2 pl-1 pr-4">
      <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
      <View className="flex-1">
        <ProgressBar
          value={completedCount}
          max={totalCount}
          label={t('practice.progress', { completedCount, totalCount })}
        />
      </View>
      <AppText aria-hidden variant="small" color="muted" className="pl-1">
        {`${completedCount} / ${totalCount}`}
      </AppText>
    </View>
  );
}
