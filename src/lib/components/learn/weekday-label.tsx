import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLocalDate } from '@/src/lib/data/local-date';
import { AppText } from '../app-text';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

/** Seven labels share the width of a card, so they cannot follow a large system font. */
const MAX_LABEL_SCALE = 1.1;

export function WeekdayLabel({ date, isToday }: { date: string; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const weekday = WEEKDAYS[parseLocalDate(date).getDay()] ?? 'sunday';
  return (
    <AppText
      variant="caption"
      weight={isToday ? 'bold' : 'regular'}
      color={isToday ? 'text' : 'muted'}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      numberOfLines={1}
      className="text-center"
    >
      {t(`learn.weekdays.${weekday}`)}
    </AppText>
  );
}
