import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

const HAPTICS = {
  /** Keys and tabs. */
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  /** Toggles. */
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  /** Dial and answer. */
  success: () => notificationAsync(NotificationFeedbackType.Success),
  /** Hang up. */
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type Haptic = keyof typeof HAPTICS;

export function playHaptic(haptic: Haptic): void {
  void HAPTICS[haptic]();
}
