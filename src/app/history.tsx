import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { ConfirmDialog } from '@/src/lib/components/confirm-dialog';
import { HistoryEmptyState } from '@/src/lib/components/history/history-empty-state';
import { HistoryList } from '@/src/lib/components/history/history-list';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { SearchField } from '@/src/lib/components/search-field';
import { useCollection, useUserData } from '@/src/lib/hooks/use-user-data';

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const history = useCollection('history');
  const [query, setQuery] = useState('');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <Screen>
      <StackHeader title={t('history.title')}>
        {history.length > 0 && (
          <Button
            variant="text"
            label={t('history.clearAll')}
            onPress={() => setIsConfirmingClear(true)}
          />
        )}
      </StackHeader>
      {history.length === 0 ? (
        <HistoryEmptyState />
      ) : (
        <>
          <HistoryList history={history} query={query} />
          <SearchField placeholder={t('history.search')} value={query} onChangeText={setQuery} />
        </>
      )}
      <ConfirmDialog
        isOpen={isConfirmingClear}
        title={t('history.clearTitle')}
        message={t('history.clearMessage', { count: history.length })}
        confirmLabel={t('history.clearConfirm')}
        onConfirm={() => void userData.update('history', () => [])}
        onClose={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
