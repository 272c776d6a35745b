import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting, useUpdateSettings } from '@/src/lib/hooks/use-settings';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { navigateBack } from '../navigation';
import { ScrollBody } from '../scroll-body';

export function HistoryEmptyState(): ReactElement {
  const { t } = useTranslation();
  const isHistoryOn = useSetting('saveHistory');
  const updateSettings = useUpdateSettings();
  return (
    <ScrollBody>
      {isHistoryOn ? (
        <EmptyState
          pose="resting"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button label={t('history.startTranslating')} onPress={navigateBack} />
        </EmptyState>
      ) : (
        <EmptyState pose="resting" title={t('history.offTitle')} message={t('history.offMessage')}>
          <Button
            label={t('history.turnOn')}
            onPress={() => updateSettings({ saveHistory: true })}
          />
        </EmptyState>
      )}
    </ScrollBody>
  );
}
