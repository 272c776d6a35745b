import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DailyActivity } from '@/src/lib/data/daily-activity';
import { parseLocalDate } from '@/src/lib/data/local-date';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import { useCollection } from '@/src/lib/hooks/use-user-data';
import { countActions, listRecentActivity, sumActivity } from '@/src/lib/practice/statistics';
import { AppText } from '../app-text';
import { Card, Divider } from '../card';
import { Chip } from '../chip';
import { LegendRow } from './legend-row';
import { WeekdayLabel } from './weekday-label';

const WEEK_DAY_COUNT = 7;
const DAY_COUNTS = [WEEK_DAY_COUNT, 30];
const MAX_BAR_HEIGHT = 120;
/** Keeps a day with one answer from filling the chart. */
const MIN_AXIS_MAXIMUM = 10;

interface DayBarProps {
  activity: DailyActivity;
  axisMaximum: number;
  hasValueLabel: boolean;
}

function DayBar({ activity, axisMaximum, hasValueLabel }: DayBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { learnedCount, answerCount } = activity;
  const date = formatDate(parseLocalDate(activity.date));
  const actionCount = countActions(activity);
  const getHeight = (count: number): number => Math.ceil((MAX_BAR_HEIGHT * count) / axisMaximum);
  return (
    <View
      accessible
      accessibilityLabel={t('learn.statistics.day', { date, learnedCount, answerCount })}
      className="flex-1 items-center justify-end"
    >
      {hasValueLabel && actionCount > 0 && (
        <AppText variant="caption" weight="semibold" numberOfLines={1}>
          {actionCount}
        </AppText>
      )}
      <View className="min-h-[3px] w-2/3 overflow-hidden rounded-t-md bg-border">
        <View className="bg-star" style={{ height: getHeight(learnedCount) }} />
        {learnedCount > 0 && answerCount > 0 && <View className="h-0.5 bg-surface" />}
        <View className="bg-accent" style={{ height: getHeight(answerCount) }} />
      </View>
    </View>
  );
}

function DateAxis({ dates, today }: { dates: string[]; today: string }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden className="flex-row justify-between pt-1">
      {dates.length === WEEK_DAY_COUNT
        ? dates.map((date) => (
            <View key={date} className="flex-1">
              <WeekdayLabel date={date} isToday={date === today} />
            </View>
          ))
        : [dates[0] ?? today, today].map((date) => (
            <AppText key={date} variant="caption" color="muted">
              {formatDate(parseLocalDate(date))}
            </AppText>
          ))}
    </View>
  );
}

/** Words learned and answers given on each recent day, with the totals of the range. */
export function ActivityChart({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const days = listRecentActivity(useCollection('dailyActivity'), today, dayCount);
  const totals = sumActivity(days);
  const maxActionCount = Math.max(...days.map(countActions));
  const isWeek = dayCount === WEEK_DAY_COUNT;

  return (
    <Card className="gap-2.5">
      <View className="flex-row gap-2">
        {DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('learn.statistics.range', { dayCount: count })}
            variant={count === dayCount ? 'accent' : 'soft'}
            isSelected={count === dayCount}
            onPress={() => setDayCount(count)}
          />
        ))}
      </View>
      {maxActionCount === 0 && (
        <AppText variant="small" color="muted">
          {t('learn.statistics.noActivity')}
        </AppText>
      )}
      <View>
        {!isWeek && maxActionCount >= MIN_AXIS_MAXIMUM && (
          <View aria-hidden>
            <AppText variant="caption" color="muted">
              {formatNumber(maxActionCount)}
            </AppText>
            <Divider />
          </View>
        )}
        <View className="flex-row">
          {days.map((activity) => (
            <DayBar
              key={activity.date}
              activity={activity}
              axisMaximum={Math.max(maxActionCount, MIN_AXIS_MAXIMUM)}
              hasValueLabel={isWeek}
            />
          ))}
        </View>
        <Divider />
        <DateAxis dates={days.map(({ date }) => date)} today={today} />
      </View>
      <View className="gap-1">
        <LegendRow
          swatchClassName="bg-star"
          label={t('learn.statistics.learned')}
          value={formatNumber(totals.learnedCount)}
        />
        <LegendRow
          swatchClassName="bg-accent"
          label={t('learn.statistics.answers')}
          value={formatNumber(totals.answerCount)}
        />
        {totals.answerCount > 0 && (
          <LegendRow
            label={t('learn.statistics.accuracy')}
            value={`${Math.round((100 * totals.correctCount) / totals.answerCount)}%`}
          />
        )}
      </View>
    </Card>
  );
}
