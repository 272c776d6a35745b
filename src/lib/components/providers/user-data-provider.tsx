import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { UserData } from '@/src/lib/data/user-data';
import { useServices } from '@/src/lib/hooks/use-services';
import { UserDataContext } from '@/src/lib/hooks/use-user-data';
import { FONT_ASSETS } from '@/src/lib/theme/fonts';

/** Keeps the splash screen up until settings and fonts load, so the first frame has the right theme. */
export function UserDataProvider({ children }: PropsWithChildren): ReactElement | null {
  const { keyValueStore, createId } = useServices();
  const [userData] = useState(() => new UserData(keyValueStore, createId));
  const isDataLoaded = useStore(userData.store, (state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => void userData.synchronize(), [userData]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? <UserDataContext value={userData}>{children}</UserDataContext> : null;
}
