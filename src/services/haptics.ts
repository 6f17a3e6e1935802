import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEvent, HapticsService } from '.';

/** View haptics need no VIBRATE permission, unlike impactAsync and notificationAsync. */
const ANDROID_FEEDBACK: Record<HapticEvent, Haptics.AndroidHaptics> = {
  longPress: Haptics.AndroidHaptics.Long_Press,
  goalReached: Haptics.AndroidHaptics.Confirm,
  limitRefused: Haptics.AndroidHaptics.Reject,
  delete: Haptics.AndroidHaptics.Context_Click,
};

const IOS_FEEDBACK: Record<HapticEvent, () => Promise<void>> = {
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  goalReached: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  limitRefused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  delete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function playFeedback(event: HapticEvent): Promise<void> {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(ANDROID_FEEDBACK[event])
    : IOS_FEEDBACK[event]();
}

export const haptics: HapticsService = {
  triggerFeedback(event) {
    // Feedback is optional: Android 10 and earlier reject Confirm and Reject, for example.
    playFeedback(event).catch(() => undefined);
  },
};
