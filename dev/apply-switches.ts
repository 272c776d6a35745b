import { DEFAULT_SETTINGS, settingsCollection } from '@/src/lib/data/settings';
import type { KeyValueStore, Services } from '@/src/lib/services/services';
import { createFakePermissions } from './fakes/fake-permissions';
import { createFakeTranslatorApi } from './fakes/fake-translator-api';
import { MemoryKeyValueStore } from './fakes/memory-key-value-store';
import { createSampleData } from './sample-data';
import { LAUNCH_PARAMETERS, type Switches } from './switches';

/** A store in memory, so that trying sample data never touches the device's own records. */
function createSwitchedStore(data: Switches['data']): KeyValueStore {
  const overrides = JSON.parse(LAUNCH_PARAMETERS.get('settings') ?? '{}') as object;
  const settings = [settingsCollection.schema.parse({ ...DEFAULT_SETTINGS, ...overrides })];
  const store = new MemoryKeyValueStore({ settings, ...(data !== 'empty' && createSampleData()) });
  store.isFull = data === 'full-disk';
  return store;
}

/** Returns `services` with a fake in place of each one whose switch is not at its default. */
export function applySwitches(services: Services, switches: Switches): Services {
  const { api, network, permissions, voices, data } = switches;
  const switched = { ...services };
  if (api !== 'server') switched.translatorApi = createFakeTranslatorApi(() => api);
  if (network === 'offline')
    switched.connectivity = { ...services.connectivity, isOnline: () => false };
  if (permissions !== 'device') {
    switched.permissions = {
      ...createFakePermissions(permissions === 'denied' ? 'blocked' : permissions),
      openSettings: services.permissions.openSettings,
    };
  }
  if (voices !== 'device') {
    const voiceList = voices === 'english' ? [{ identifier: 'sample', language: 'en-IN' }] : [];
    switched.speechSynthesizer = {
      ...services.speechSynthesizer,
      listVoices: async () => voiceList,
    };
  }
  if (data !== 'device') switched.keyValueStore = createSwitchedStore(data);
  return switched;
}
