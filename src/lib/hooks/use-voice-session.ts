import { useAppState } from '@react-native-community/hooks';
import { useEffect, useRef, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { RecordingController, type RecordingState } from '@/src/lib/services/recording-controller';
import type { ApiErrorKind } from '@/src/lib/services/translator-api';
import { useApiRequest } from './use-api-request';
import { useRecognizedText, type RecognizedText } from './use-recognized-text';
import { useServices } from './use-services';
import { useSetting } from './use-settings';
import { useSpeech } from './use-speech';
import { useTemporaryFile } from './use-temporary-file';

export interface VoiceSession {
  /** True from the press to the release. */
  isRecording: boolean;
  /** It changes ten times a second, so only the meter subscribes to it. */
  recordingStore: StoreApi<RecordingState>;
  /** Why the last press gave no recording. The previous result stays. */
  recordingError: 'too-short' | 'failed' | null;
  isTranscribing: boolean;
  isTranscriptEmpty: boolean;
  uploadErrorKind: ApiErrorKind | null;
  transcript: RecognizedText;
  /** True if the setting is on and the phone has an English voice. */
  isAutoSpeakOn: boolean;
  startRecording(): void;
  stopRecording(): void;
  retryUpload(): void;
}

export function useVoiceSession(): VoiceSession {
  const { audioRecorder, temporaryFiles, translatorApi, haptics } = useServices();
  const [controller] = useState(() => new RecordingController(audioRecorder, temporaryFiles));
  const phase = useStore(controller.store, (state) => state.phase);
  const [recordingError, setRecordingError] = useState<VoiceSession['recordingError']>(null);
  const [uploadStatus, setUploadStatus] = useState<'idle' | 'pending' | 'empty'>('idle');
  const audioFile = useTemporaryFile();
  const upload = useApiRequest(translatorApi.transcribe);
  const speech = useSpeech();
  const isAutoSpeakOn = useSetting('autoSpeak') && speech.isAvailable;
  const isInBackground = useAppState() === 'background';
  const isInBackgroundRef = useRef(isInBackground);

  const transcript = useRecognizedText('voice', ({ resultText }) => {
    const isMicrophoneIdle = controller.store.getState().phase === 'idle';
    if (isAutoSpeakOn && isMicrophoneIdle && !isInBackgroundRef.current) speech.speak(resultText);
  });

  // The system pauses the microphone in the background, and the release may never arrive.
  useEffect(() => {
    isInBackgroundRef.current = isInBackground;
    return () => controller.stop();
  }, [controller, isInBackground]);

  async function transcribe(isRetry: boolean): Promise<void> {
    const uri = audioFile.getUri();
    if (uri === null) return;
    transcript.clear();
    setUploadStatus('pending');
    const response = await upload.send(uri, { isRetry });
    if (!response) return;
    audioFile.setUri(null);
    const sourceText = response.transcript.trim();
    setUploadStatus(sourceText === '' ? 'empty' : 'idle');
    if (sourceText !== '') transcript.translate({ sourceText, direction: 'gu-en' });
  }

  async function record(): Promise<void> {
    speech.stop();
    haptics.playImpact();
    setRecordingError(null);
    const outcome = await controller.record();
    if (!outcome) return;
    setRecordingError(outcome.kind === 'recorded' ? null : outcome.kind);
    if (outcome.kind !== 'recorded') return;
    haptics.playImpact();
    audioFile.setUri(outcome.uri);
    await transcribe(false);
  }

  return {
    isRecording: phase === 'starting' || phase === 'recording',
    recordingStore: controller.store,
    recordingError,
    isTranscribing: phase === 'saving' || (uploadStatus === 'pending' && !upload.errorKind),
    isTranscriptEmpty: uploadStatus === 'empty',
    uploadErrorKind: upload.errorKind,
    transcript,
    isAutoSpeakOn,
    startRecording: () => void record(),
    stopRecording: () => controller.stop(),
    retryUpload: () => void transcribe(true),
  };
}
