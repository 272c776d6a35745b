import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';

export function BrowseCategoriesButton(): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('learn.browseCategories')} onPress={() => router.dismissTo('/learn')} />;
}
