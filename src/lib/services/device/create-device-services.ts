import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { createDeviceAudioRecorder } from './audio-recorder';
import { deviceBackupFiles } from './backup-files';
import { DeviceCameraPreview } from './camera-preview';
import { deviceClipboard } from './clipboard';
import { createDeviceConnectivity } from './connectivity';
import { deviceHaptics } from './haptics';
import { deviceImageEditor } from './image-editor';
import { devicePermissions } from './permissions';
import { devicePhotoPicker } from './photo-picker';
import { deviceSpeechSynthesizer } from './speech-synthesizer';
import { deviceTemporaryFiles } from './temporary-files';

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
    permissions: devicePermissions,
    audioRecorder: createDeviceAudioRecorder(deviceTemporaryFiles),
    CameraPreview: DeviceCameraPreview,
    photoPicker: devicePhotoPicker,
    imageEditor: deviceImageEditor,
    temporaryFiles: deviceTemporaryFiles,
    clock: { getCurrentTime: () => new Date() },
    createId: () => randomUUID(),
  };
}
