import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { FeedbackKind, HapticsService } from './types';

const FEEDBACK_TYPES: Record<FeedbackKind, NotificationFeedbackType> = {
  CONFIRM: NotificationFeedbackType.Success,
  WARNING: NotificationFeedbackType.Warning,
  ALARM: NotificationFeedbackType.Error,
};

const ALARM_VIBRATION_MS = 800;

export const haptics: HapticsService = {
  playFeedback(kind) {
    void notificationAsync(FEEDBACK_TYPES[kind]);
    // A haptic pulse lasts about 50 ms on Android, which is too short to signal an expired countdown.
    if (kind === 'ALARM') Vibration.vibrate(ALARM_VIBRATION_MS);
  },
};
