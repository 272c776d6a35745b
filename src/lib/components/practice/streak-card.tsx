import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseLocalDate } from '@/src/lib/data/local-date';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import { useStreak } from '@/src/lib/hooks/use-streak';
import { useToday } from '@/src/lib/hooks/use-today';
import { useCollection } from '@/src/lib/hooks/use-user-data';
import { countActions, listRecentActivity } from '@/src/lib/practice/statistics';
import { AppText } from '../app-text';
import { Card } from '../card';
import { Icon } from '../icon';
import { WeekdayLabel } from '../learn/weekday-label';

const DAY_COUNT = 7;

/** The current streak, above a tick for each active day of the last week. */
export function StreakCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const streak = useStreak();
  const days = listRecentActivity(useCollection('dailyActivity'), today, DAY_COUNT).map(
    (activity) => ({
      date: activity.date,
      isActive: countActions(activity) > 0,
    }),
  );
  const pendingMessage = t(streak > 0 ? 'practice.streakPending' : 'practice.streakStart');

  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <Icon name="fire" size={32} color={streak > 0 ? 'star' : 'muted'} />
        <View className="flex-1">
          <AppText weight="semibold">{t('learn.streak', { count: streak })}</AppText>
          <AppText variant="small" color="muted">
            {days.at(-1)?.isActive ? t('practice.streakKept') : pendingMessage}
          </AppText>
        </View>
      </View>
      <View className="flex-row">
        {days.map(({ date, isActive }) => (
          <View
            key={date}
            accessible
            accessibilityLabel={t(`practice.streakDay.${isActive ? 'active' : 'inactive'}`, {
              date: formatDate(parseLocalDate(date)),
            })}
            className="flex-1 items-center"
          >
            <Icon
              name={isActive ? 'check-circle' : 'circle-outline'}
              size={28}
              color={isActive ? 'star' : 'border'}
            />
            <WeekdayLabel date={date} isToday={date === today} />
          </View>
        ))}
      </View>
    </Card>
  );
}
