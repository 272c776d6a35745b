import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVoiceSession, type VoiceSession } from '@/src/lib/hooks/use-voice-session';
import { AlertText } from '../alert-text';
import { AppText } from '../app-text';
import { ScrollBody } from '../scroll-body';
import { RecordButton } from './record-button';
import { RecordingMeter } from './recording-meter';
import { VoiceOutput } from './voice-output';

const ERROR_KEYS = { 'too-short': 'voice.tooShort', failed: 'voice.recordingFailed' } as const;

function RecordHint({ session }: { session: VoiceSession }): ReactElement {
  const { t } = useTranslation();
  const { isRecording, recordingError } = session;

  if (!isRecording && recordingError) {
    return (
      <AlertText color="danger" weight="semibold" className="text-center">
        {t(ERROR_KEYS[recordingError])}
      </AlertText>
    );
  }
  return (
    <AppText color="muted" className="text-center">
      {t(isRecording ? 'voice.releaseToTranslate' : 'voice.holdAndSpeak')}
    </AppText>
  );
}

/** The Voice screen once the microphone is allowed. */
export function VoiceRecorder(): ReactElement {
  const session = useVoiceSession();
  return (
    <>
      <ScrollBody>
        {session.isRecording ? (
          <RecordingMeter store={session.recordingStore} />
        ) : (
          <VoiceOutput session={session} />
        )}
      </ScrollBody>
      {/* The hint is above the button, so that a thumb does not cover it or a wrap move the button. */}
      <View className="items-center gap-3.5 px-4 pb-6 pt-2">
        <RecordHint session={session} />
        <RecordButton session={session} />
      </View>
    </>
  );
}
