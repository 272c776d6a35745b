import { useCallback } from 'react';
import { addHistoryItem, type InputMode, type Translation } from '@/src/lib/data/history';
import { getSettings } from '@/src/lib/data/settings';
import { useServices } from './use-services';
import { useUserData } from './use-user-data';

type RecordHistory = (
  translation: Translation,
  inputMode: InputMode,
  provisionalId?: string | null,
) => string | null;

/** Returns a function that adds a History item and returns its id, or null while History is off. */
export function useRecordHistory(): RecordHistory {
  const userData = useUserData();
  const { clock, createId } = useServices();
  return useCallback(
    (translation, inputMode, provisionalId) => {
      if (!getSettings(userData.getRecords('settings')).saveHistory) return null;
      const createdAt = clock.getCurrentTime().toISOString();
      const item = { ...translation, id: createId(), inputMode, createdAt };
      void userData.update('history', (history) => addHistoryItem(history, item, provisionalId));
      return item.id;
    },
    [userData, clock, createId],
  );
}
