import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from '@/src/lib/components/providers/app-providers';

/** A link to any screen opens it above the tabs, so that Back leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
