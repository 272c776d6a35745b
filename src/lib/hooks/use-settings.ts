import { useCallback } from 'react';
import { getSettings, type Settings } from '@/src/lib/data/settings';
import { useUserData, useUserDataState } from './use-user-data';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useUserDataState((state) => getSettings(state.collections.settings)[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const userData = useUserData();
  return useCallback(
    (changes) => {
      void userData.update('settings', (records) => [{ ...getSettings(records), ...changes }]);
    },
    [userData],
  );
}
