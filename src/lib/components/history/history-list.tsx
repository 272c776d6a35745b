import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HistoryItem } from '@/src/lib/data/history';
import { countDaysAgo, createHistoryRows, type HistoryRow } from '@/src/lib/data/history-rows';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import { useRecordSearch } from '@/src/lib/hooks/use-record-search';
import { useServices } from '@/src/lib/hooks/use-services';
import { useSnackbar } from '@/src/lib/hooks/use-snackbar';
import { useOpenInTranslate } from '@/src/lib/hooks/use-translate-draft';
import { useUserData } from '@/src/lib/hooks/use-user-data';
import { GroupedRow } from '../card';
import { LIST_PROPS } from '../card-list';
import { NoMatchesState } from '../no-matches-state';
import { SectionHeader } from '../section-header';
import { HistoryItemRow } from './history-item-row';

function DayHeader({ time }: { time: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const daysAgo = countDaysAgo(time, useServices().clock.getCurrentTime());
  const title = [t('history.today'), t('history.yesterday')][daysAgo] ?? formatDate(time);
  return (
    <View className="py-2">
      <SectionHeader title={title} />
    </View>
  );
}

interface HistoryListProps {
  history: HistoryItem[];
  query: string;
}

export function HistoryList({ history, query }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const showSnackbar = useSnackbar();
  const openInTranslate = useOpenInTranslate();
  const items = useRecordSearch(history, query);
  const rows = useMemo(() => createHistoryRows(items), [items]);

  function deleteItem(item: HistoryItem): void {
    void userData.update('history', (items) => items.filter(({ id }) => id !== item.id));
    showSnackbar(t('history.deleted'), {
      label: t('common.undo'),
      onPress: () => void userData.merge('history', [item]),
    });
  }

  function renderRow({ item: row }: { item: HistoryRow }): ReactElement {
    if (row.type === 'day') return <DayHeader time={row.time} />;
    return (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        <HistoryItemRow
          item={row.item}
          onOpen={() => openInTranslate(row.item)}
          onDelete={() => deleteItem(row.item)}
        />
      </GroupedRow>
    );
  }

  if (rows.length === 0) return <NoMatchesState message={t('history.noMatches')} />;
  return (
    <FlashList
      {...LIST_PROPS}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
    />
  );
}
