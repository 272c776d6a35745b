import { useEffect } from 'react';
import { getSettings } from '@/src/lib/data/settings';
import { useServices } from './use-services';
import { useUserData } from './use-user-data';

/** Adds `headword` to the recent lookups, if History is on. */
export function useRecordLookup(headword: string): void {
  const userData = useUserData();
  const { clock } = useServices();
  useEffect(() => {
    if (!getSettings(userData.getRecords('settings')).saveHistory) return;
    const viewedAt = clock.getCurrentTime().toISOString();
    void userData.merge('recentLookups', [{ headword, viewedAt }]);
  }, [headword, userData, clock]);
}
