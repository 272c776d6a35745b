import { useTranslation } from 'react-i18next';
import { getHeadwordKey, type FavoriteWord } from '@/src/lib/data/favorites';
import { getEntrySummaries } from '@/src/lib/dictionary';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';
import { useCollection, useUserData } from './use-user-data';

interface Favorite {
  isFavorite: boolean;
  toggle(): void;
}

export function useFavorite(word: string): Favorite {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const userData = useUserData();
  const showSnackbar = useSnackbar();
  const key = getHeadwordKey(word);
  const favorite = useCollection('favorites').find(
    ({ headword }) => getHeadwordKey(headword) === key,
  );

  function addFavorite(): void {
    const [entry] = getEntrySummaries(word);
    if (!entry) throw new RangeError(`word must be a dictionary headword, received "${word}"`);
    const addedAt = clock.getCurrentTime().toISOString();
    void userData.merge('favorites', [
      { id: createId(), headword: entry.headword, entryId: entry.id, addedAt },
    ]);
  }

  function removeFavorite(removed: FavoriteWord): void {
    void userData.update('favorites', (favorites) =>
      favorites.filter((other) => other !== removed),
    );
    showSnackbar(t('dictionary.favoriteRemoved'), {
      label: t('common.undo'),
      onPress: () => void userData.merge('favorites', [removed]),
    });
  }

  return {
    isFavorite: favorite !== undefined,
    toggle: () => (favorite ? removeFavorite(favorite) : addFavorite()),
  };
}
