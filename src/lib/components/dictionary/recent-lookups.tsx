import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lookUpWord } from '@/src/lib/dictionary';
import { useSnackbar } from '@/src/lib/hooks/use-snackbar';
import { useCollection, useUserData } from '@/src/lib/hooks/use-user-data';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { SectionHeader } from '../section-header';
import { MatchList } from './match-list';

/** What Dictionary shows before anything is typed. */
export function RecentLookups(): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const showSnackbar = useSnackbar();
  const lookups = useCollection('recentLookups');

  if (lookups.length === 0) {
    return (
      <EmptyState
        pose="searching"
        title={t('dictionary.emptyTitle')}
        message={t('dictionary.emptyMessage')}
      />
    );
  }

  function clearLookups(): void {
    void userData.update('recentLookups', () => []);
    showSnackbar(t('dictionary.recentCleared'), {
      label: t('common.undo'),
      onPress: () => void userData.merge('recentLookups', lookups),
    });
  }

  return (
    <>
      <View className="-my-2 -mr-3 flex-row items-center justify-between">
        <SectionHeader title={t('dictionary.recent')} />
        <Button variant="text" label={t('dictionary.clearRecent')} onPress={clearLookups} />
      </View>
      <MatchList
        matches={lookups.flatMap(({ headword }) => lookUpWord(headword)[0] ?? [])}
        query=""
      />
    </>
  );
}
