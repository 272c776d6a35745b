import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { CardList } from '@/src/lib/components/card-list';
import { FavoriteButton } from '@/src/lib/components/dictionary/favorite-button';
import { WordRow } from '@/src/lib/components/dictionary/word-row';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import type { FavoriteWord } from '@/src/lib/data/favorites';
import { getEntrySummaries } from '@/src/lib/dictionary';
import { useCollection } from '@/src/lib/hooks/use-user-data';

/** A favourite whose entry has left the dictionary keeps its row, without meanings. */
function renderFavorite({ headword }: FavoriteWord): ReactElement {
  const entries = getEntrySummaries(headword);
  return (
    <WordRow match={{ word: headword, language: 'en', kind: 'exact', entries }}>
      <FavoriteButton headword={headword} />
    </WordRow>
  );
}

export default function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const favorites = useCollection('favorites');
  return (
    <Screen>
      <StackHeader title={t('dictionary.favorites')} />
      {favorites.length > 0 ? (
        <CardList
          items={favorites}
          getKey={({ headword }) => headword}
          renderItem={renderFavorite}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            pose="flying"
            title={t('dictionary.noFavorites')}
            message={t('dictionary.noFavoritesMessage')}
          >
            <Button
              label={t('dictionary.searchDictionary')}
              onPress={() => router.dismissTo('/dictionary')}
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
