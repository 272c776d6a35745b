import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../services';

export const deviceHaptics: Haptics = {
  playImpact() {
    // A device without a vibration motor rejects; the action that was tapped still proceeds.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
