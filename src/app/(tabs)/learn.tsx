import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/lib/components/icon-button';
import { CategoryGrid } from '@/src/lib/components/learn/category-grid';
import { PracticeCard } from '@/src/lib/components/learn/practice-card';
import { WordOfTheDayCard } from '@/src/lib/components/learn/word-of-the-day-card';
import { Screen } from '@/src/lib/components/screen';
import { TabHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SectionHeader } from '@/src/lib/components/section-header';

export default function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.learn')}>
        <IconButton
          icon="chart-bar"
          label={t('learn.statistics.title')}
          onPress={() => router.push('/statistics')}
        />
      </TabHeader>
      <ScrollBody>
        <WordOfTheDayCard />
        <PracticeCard />
        <SectionHeader title={t('learn.categories')} />
        <CategoryGrid />
      </ScrollBody>
    </Screen>
  );
}
