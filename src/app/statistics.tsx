import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityChart } from '@/src/lib/components/learn/activity-chart';
import { StatisticTile } from '@/src/lib/components/learn/statistic-tile';
import { StrengthChart } from '@/src/lib/components/learn/strength-chart';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SectionHeader } from '@/src/lib/components/section-header';
import { useDeck } from '@/src/lib/hooks/use-deck';
import { useLearnedWords } from '@/src/lib/hooks/use-learn-progress';
import { useStreak } from '@/src/lib/hooks/use-streak';
import { useCollection } from '@/src/lib/hooks/use-user-data';
import { countLongestStreak } from '@/src/lib/practice/statistics';

export default function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const { deck, dueCount, today } = useDeck();
  const streak = useStreak();
  const longestStreak = countLongestStreak(useCollection('dailyActivity'));
  const learnedCount = useLearnedWords().size;
  return (
    <Screen>
      <StackHeader title={t('learn.statistics.title')} />
      <ScrollBody>
        <View className="flex-row gap-2.5">
          <StatisticTile
            icon="fire"
            iconColor="star"
            label={t('learn.statistics.streak')}
            value={streak}
          />
          <StatisticTile
            icon="trophy-outline"
            iconColor="star"
            label={t('learn.statistics.longestStreak')}
            value={longestStreak}
          />
        </View>
        <View className="flex-row gap-2.5">
          <StatisticTile
            icon="school-outline"
            iconColor="accent"
            label={t('learn.statistics.learned')}
            value={learnedCount}
          />
          <StatisticTile
            icon="cards-outline"
            iconColor="accent"
            label={t('learn.statistics.due')}
            value={dueCount}
          />
        </View>
        <SectionHeader title={t('learn.statistics.activity')} />
        <ActivityChart today={today} />
        {deck.length > 0 && (
          <>
            <SectionHeader title={t('learn.statistics.memory')} />
            <StrengthChart deck={deck} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
