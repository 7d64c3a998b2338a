import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { playHaptic, type Haptic } from "./haptics";

const FEEDBACK_CLASSES = { fade: "active:opacity-60", highlight: "active:bg-muted/tint", none: "" };

export interface PressableProps extends Omit<NativePressableProps, "style"> {
  haptic?: Haptic;
  /** Buttons fade while pressed; full-width rows highlight. */
  feedback?: keyof typeof FEEDBACK_CLASSES;
  style?: StyleProp<ViewStyle>;
}

export function Pressable({
  haptic,
  feedback = "fade",
  className = "",
  onPress,
  ...pressableProps
}: PressableProps) {
  function handlePress(event: GestureResponderEvent) {
    if (haptic) playHaptic(haptic);
    onPress?.(event);
  }

  return (
    <NativePressable
      role="button"
      className={`${FEEDBACK_CLASSES[feedback]} ${className}`}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
