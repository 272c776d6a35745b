import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_RECORDING_SECONDS } from '@/common/api/contract';
import type { VoiceSession } from '@/src/lib/hooks/use-voice-session';
import { AppText } from '../app-text';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 80;
const WARNING_SECONDS = 10;

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The input level of the last seconds, and the duration of the recording. */
export function RecordingMeter({ store }: { store: VoiceSession['recordingStore'] }): ReactElement {
  const { t } = useTranslation();
  const { phase, durationMs, levels } = useStore(store);
  const seconds = Math.floor(durationMs / 1000);
  const isNearLimit = MAX_RECORDING_SECONDS - seconds <= WARNING_SECONDS;

  return (
    <View className="grow items-center justify-center gap-4">
      <AppText variant="heading" color={phase === 'recording' ? 'text' : 'muted'}>
        {t(phase === 'recording' ? 'voice.listening' : 'voice.starting')}
      </AppText>
      <View aria-hidden className="h-20 flex-row items-center gap-[5px]">
        {levels.map((level, index) => (
          <View
            key={index}
            testID="level-bar"
            className="w-1 rounded-full bg-accent"
            style={{ height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }}
          />
        ))}
      </View>
      <AppText
        role="timer"
        weight="semibold"
        color={isNearLimit ? 'danger' : 'muted'}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatSeconds(seconds)} / {formatSeconds(MAX_RECORDING_SECONDS)}
      </AppText>
    </View>
  );
}
