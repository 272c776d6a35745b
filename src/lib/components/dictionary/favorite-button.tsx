import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorite } from '@/src/lib/hooks/use-favorite';
import { IconButton } from '../icon-button';

export function FavoriteButton({ headword }: { headword: string }): ReactElement {
  const { t } = useTranslation();
  const { isFavorite, toggle } = useFavorite(headword);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'star' : 'icon'}
      label={t(isFavorite ? 'dictionary.removeFavorite' : 'dictionary.addFavorite')}
      onPress={toggle}
    />
  );
}
