import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/lib/components/empty-state';
import { BrowseCategoriesButton } from '@/src/lib/components/learn/browse-categories-button';
import { CategoryPager } from '@/src/lib/components/learn/category-pager';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { listCategories } from '@/src/lib/data/vocabulary';

export default function CategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const category = listCategories().find((other) => other.id === id);
  return (
    <Screen>
      {category ? (
        <CategoryPager key={id} category={category} />
      ) : (
        <>
          <StackHeader />
          <ScrollBody>
            <EmptyState pose="searching" message={t('learn.categoryMissing')}>
              <BrowseCategoriesButton />
            </EmptyState>
          </ScrollBody>
        </>
      )}
    </Screen>
  );
}
