import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatLocalDate } from '@/src/lib/data/local-date';
import { useServices } from './use-services';

const MS_PER_MINUTE = 60_000;

/** Returns the local date as YYYY-MM-DD, and renders again when it changes. */
export function useToday(): string {
  const { clock } = useServices();
  const subscribe = useCallback(
    (checkDate: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      // No event reports a change of time zone, so the date is checked as each minute starts.
      function scheduleCheck(): void {
        const delayMs = MS_PER_MINUTE - (clock.getCurrentTime().getTime() % MS_PER_MINUTE);
        timer = setTimeout(() => {
          checkDate();
          scheduleCheck();
        }, delayMs);
      }
      scheduleCheck();
      const subscription = AppState.addEventListener('change', checkDate);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => formatLocalDate(clock.getCurrentTime()));
}
