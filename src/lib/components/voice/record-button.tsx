import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { VoiceSession } from '@/src/lib/hooks/use-voice-session';
import { STATUS_INTERVAL_MS } from '@/src/lib/services/recording-controller';
import { usePalette } from '@/src/lib/theme/theme-context';
import { Icon } from '../icon';

/** A finger that drifts this far off the button keeps recording. */
const PRESS_RETENTION_OFFSET = 400;
const HALO_SIZE = 144;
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
        width: HALO_SIZE,
        height: HALO_SIZE,
        borderRadius: HALO_SIZE / 2,
        backgroundColor: palette['accent-soft'],
        transform: [{ scale }],
        transitionProperty: 'transform',
        transitionDuration: STATUS_INTERVAL_MS,
      }}
    />
  );
}

/** Records while it is held. Its pressed feedback is the change to red. */
export function RecordButton({ session }: { session: VoiceSession }): ReactElement {
  const { t } = useTranslation();
  const { isRecording, recordingStore, startRecording, stopRecording } = session;
  const toggleRecording = isRecording ? stopRecording : startRecording;

  return (
    <View className="items-center justify-center" style={{ width: HALO_SIZE, height: HALO_SIZE }}>
      <Halo store={recordingStore} />
      <Pressable
        role="button"
        accessibilityLabel={t(isRecording ? 'voice.stopRecording' : 'voice.record')}
        accessibilityHint={isRecording ? undefined : t('voice.recordHint')}
        // A screen reader starts and stops by tap: VoiceOver sends the tap, TalkBack the action.
        onAccessibilityTap={toggleRecording}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={toggleRecording}
        hitSlop={16}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={startRecording}
        onPressOut={stopRecording}
        className={`h-28 w-28 items-center justify-center rounded-full ${isRecording ? 'bg-danger' : 'bg-accent'}`}
      >
        <Icon name="microphone" size={52} color={isRecording ? 'surface' : 'on-accent'} />
      </Pressable>
    </View>
  );
}
