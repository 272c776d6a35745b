import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { FAKE_API_MODES } from './fakes/fake-translator-api';

export const IS_FAKE_API_DEFAULT = process.env.EXPO_PUBLIC_FAKE_API === '1';

/** The values of each switch. The first is its default. */
export const SWITCH_VALUES = {
  api: ['server', ...FAKE_API_MODES],
  network: ['device', 'offline'],
  permissions: ['device', 'undetermined', 'denied'],
  voices: ['device', 'english', 'none'],
  data: ['device', 'sample', 'empty', 'full-disk'],
} as const;

export type SwitchName = keyof typeof SWITCH_VALUES;
export type Switches = { [Name in SwitchName]: (typeof SWITCH_VALUES)[Name][number] };

/** In the browser preview, a query such as `?api=busy&data=sample` sets the first values. */
export const LAUNCH_PARAMETERS = new URLSearchParams(Platform.OS === 'web' ? location.search : '');

function readInitialSwitches(): Switches {
  const entries = Object.entries(SWITCH_VALUES).map(([name, values]) => {
    const fallback = name === 'api' && IS_FAKE_API_DEFAULT ? 'success' : values[0];
    return [name, values.find((value) => value === LAUNCH_PARAMETERS.get(name)) ?? fallback];
  });
  return Object.fromEntries(entries) as Switches;
}

export const switchStore = createStore(readInitialSwitches);
