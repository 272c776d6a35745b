import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { VoiceSession } from '@/src/lib/hooks/use-voice-session';
import { STATUS_INTERVAL_MS } from '@/src/lib/services/recording-controller';
import { usePalette } from '@/src/lib/theme/theme-context';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

/** A finger that drifts this far off the button keeps recording. */
const PRESS_RETENTION_OFFSET = 400;
const MAX_HALO_GROWTH = 0.2;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function Halo({ store }: { store: VoiceSession['recordingStore'] }): ReactElement {
  const palette = usePalette();
  const level = useStore(store, (state) => state.levels.at(-1) ?? 0);
  const scale = useReducedMotion() ? 1 : 1 + level * MAX_HALO_GROWTH;
  return (
    <Animated.View
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        borderRadius: '50%',
        backgroundColor: palette['accent-soft'],
        transform: [{ scale }],
        transitionProperty: 'transform',
        transitionDuration: STATUS_INTERVAL_MS,
      }}
    />
  );
}

export function RecordButton({ session }: { session: VoiceSession }): ReactElement {
  const { t } = useTranslation();
  const { phase, recordingStore, startRecording, stopRecording } = session;
  const isIdle = phase === 'idle';
  const toggleRecording = isIdle ? startRecording : stopRecording;

  return (
    <View className="h-36 w-36 items-center justify-center">
      <Halo store={recordingStore} />
      <Touchable
        accessibilityLabel={t(isIdle ? 'voice.record' : 'voice.stopRecording')}
        accessibilityHint={isIdle ? t('voice.recordHint') : undefined}
        // A screen reader starts and stops by tap: VoiceOver sends the tap, TalkBack the action.
        onAccessibilityTap={toggleRecording}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={toggleRecording}
        hitSlop={16}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={startRecording}
        onPressOut={stopRecording}
        className={`h-28 w-28 items-center justify-center rounded-full ${isIdle ? 'bg-accent' : 'bg-danger'}`}
      >
        <Icon name="microphone" size={52} color={isIdle ? 'on-accent' : 'surface'} />
      </Touchable>
    </View>
  );
}
