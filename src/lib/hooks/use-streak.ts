import { useMemo } from 'react';
import { countCurrentStreak } from '@/src/lib/practice/statistics';
import { useToday } from './use-today';
import { useCollection } from './use-user-data';

/** Returns the length of the current streak in days. */
export function useStreak(): number {
  const dailyActivity = useCollection('dailyActivity');
  const today = useToday();
  return useMemo(() => countCurrentStreak(dailyActivity, today), [dailyActivity, today]);
}
