import './global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import type { Services } from './lib/services/services';
import { ServicesContext } from './lib/services/services-context';

void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
