import {
  AudioModule,
  RecordingPresets,
  setAudioModeAsync,
  type AudioRecorder as NativeRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioRecorder, Recording, TemporaryFiles } from '../services';

/** Input at or below this level, in dBFS, is shown as silence. */
const SILENCE_DECIBELS = -55;

/** Mono AAC in m4a. The LOW_QUALITY preset would record AMR in 3GP on Android. */
const SPEECH_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

type RecorderFactory = (options: RecordingOptions) => NativeRecorder;

/** The native constructor reads the options of its platform from the top level. */
const createPlatformRecorder: RecorderFactory = ({ ios, android, web: _web, ...commonOptions }) =>
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
  new AudioModule.AudioRecorder({ ...commonOptions, ...(Platform.OS === 'ios' ? ios : android) });

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.max(0, Math.min(1, 1 - decibels / SILENCE_DECIBELS));
}

/** Without `allowsRecording: false`, iOS keeps the recording session during speech output. */
function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export function createDeviceAudioRecorder(
  temporaryFiles: TemporaryFiles,
  createRecorder: RecorderFactory = createPlatformRecorder,
): AudioRecorder {
  async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
    recorder.release();
    // A finished recording is still usable if the audio session cannot be restored.
    await setRecordingMode(false).catch(() => undefined);
  }

  async function discardRecorder(recorder: NativeRecorder): Promise<void> {
    const { uri } = recorder;
    await releaseRecorder(recorder);
    if (uri) temporaryFiles.deleteFile(uri);
  }

  function createRecording(recorder: NativeRecorder): Recording {
    // An encoder or media server error arrives as an event; `stop` does not reject for it.
    let errorMessage: string | null = null;
    const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.hasError) errorMessage = status.error ?? 'unknown error';
    });

    return {
      getStatus() {
        const { durationMillis, metering } = recorder.getStatus();
        return { durationMs: durationMillis, level: convertDecibelsToLevel(metering) };
      },
      async stop() {
        await recorder.stop().catch((error: unknown) => (errorMessage = String(error)));
        subscription.remove();
        const { uri } = recorder;
        if (errorMessage !== null || !uri) {
          await discardRecorder(recorder);
          throw new Error(`Recording failed: ${errorMessage ?? 'recorder.uri is empty'}`);
        }
        await releaseRecorder(recorder);
        return uri;
      },
    };
  }

  return {
    async start() {
      // Each recording has its own recorder, because iOS reuses one file for a recorder's lifetime.
      const recorder = createRecorder(SPEECH_OPTIONS);
      try {
        await setRecordingMode(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch (error) {
        await discardRecorder(recorder);
        throw error;
      }
      return createRecording(recorder);
    },
  };
}
