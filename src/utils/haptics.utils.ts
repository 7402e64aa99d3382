import * as Haptics from 'expo-haptics';

const FEEDBACK_TRIGGERS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticFeedback = keyof typeof FEEDBACK_TRIGGERS;

export function triggerHaptic(feedback: HapticFeedback): void {
  // The call rejects on a device without a vibration motor.
  FEEDBACK_TRIGGERS[feedback]().catch(() => undefined);
}
