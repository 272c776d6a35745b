import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from '../services';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

/** A device without a vibration motor may reject; the action that was tapped still proceeds. */
export const deviceHaptics: Haptics = {
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
  playNotification(type) {
    notificationAsync(NOTIFICATION_TYPES[type]).catch(() => undefined);
  },
};
