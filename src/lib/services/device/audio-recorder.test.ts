import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createDeviceAudioRecorder } from './audio-recorder';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  setAudioModeAsync: jest.fn(async () => {}),
}));

const URI = 'file:///cache/recording.m4a';
// eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
const NativeRecorder = jest.mocked(AudioModule.AudioRecorder);

function createRecorder() {
  jest.clearAllMocks();
  const nativeRecorder = {
    uri: URI,
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    getStatus: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
    // A released shared object throws on any access.
    release: jest.fn(() => Object.defineProperty(nativeRecorder, 'uri', { get: throwReleased })),
  };
  NativeRecorder.mockImplementation(() => nativeRecorder);
  const deleteFile = jest.fn();
  return { recorder: createDeviceAudioRecorder({ deleteFile }), nativeRecorder, deleteFile };
}

function throwReleased() {
  throw new Error('Cannot use a shared object that was already released');
}

function getRecordingModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);
}

test('it records mono AAC in m4a, with metering', async () => {
  await createRecorder().recorder.start();

  expect(NativeRecorder.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    isMeteringEnabled: true,
    ...Platform.select({
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    }),
  });
});

test('stop returns the file, releases the recorder and restores playback', async () => {
  const { recorder, nativeRecorder, deleteFile } = createRecorder();

  const uri = await (await recorder.start()).stop();

  expect(uri).toBe(URI);
  expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
  expect(getRecordingModes()).toEqual([true, false]);
  expect(deleteFile).not.toHaveBeenCalled();
});

test.each([
  [undefined, 0],
  [-160, 0],
  [-27.5, 0.5],
  [3, 1],
])('metering %s dB is level %d', async (metering, level) => {
  const { recorder, nativeRecorder } = createRecorder();
  nativeRecorder.getStatus.mockReturnValue({ durationMillis: 700, metering });

  expect((await recorder.start()).getStatus()).toEqual({ durationMs: 700, level });
});

test('a failed start leaves no file and restores playback', async () => {
  const { recorder, nativeRecorder, deleteFile } = createRecorder();
  nativeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('microphone in use'));

  await expect(recorder.start()).rejects.toThrow('microphone in use');

  expect(deleteFile).toHaveBeenCalledWith(URI);
  expect(getRecordingModes()).toEqual([true, false]);
});

test('an error event makes stop reject and delete the file', async () => {
  const { recorder, nativeRecorder, deleteFile } = createRecorder();
  const recording = await recorder.start();

  nativeRecorder.addListener.mock.lastCall[1]({ hasError: true, error: 'media server died' });

  await expect(recording.stop()).rejects.toThrow('media server died');
  expect(deleteFile).toHaveBeenCalledWith(URI);
});
