import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { deviceBackupFiles } from './backup-files';
import { deviceClipboard } from './clipboard';
import { createDeviceConnectivity } from './connectivity';
import { deviceHaptics } from './haptics';
import { deviceSpeechSynthesizer } from './speech-synthesizer';

/**
 * Returns the services that every entry point shares. The text sharer is left to the entry point,
 * because react-native-share throws on import where its native module is absent.
 */
export function createDeviceServices(): Omit<Services, 'translatorApi' | 'textSharer'> {
  return {
    keyValueStore: AsyncStorage,
    connectivity: createDeviceConnectivity(),
    clipboard: deviceClipboard,
    haptics: deviceHaptics,
    speechSynthesizer: deviceSpeechSynthesizer,
    backupFiles: deviceBackupFiles,
    clock: { getCurrentTime: () => new Date() },
    createId: () => randomUUID(),
  };
}
