import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "./haptics";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 88;
const MAX_DISTANCE = 120;

interface SwipeRowProps {
  /** A shortcut only: the same action must also be reachable by taps. */
  title: string;
  icon: IconName;
  isDestructive?: boolean;
  onSwipe: () => void;
  children: ReactNode;
}

/**
 * Runs an action when its row is dragged left. It never stays open, so a list can recycle it.
 * Gesture Handler cancels the row's own press as soon as the drag activates.
 */
export function SwipeRow({ title, icon, isDestructive, onSwipe, children }: SwipeRowProps) {
  const [isSwiping, setIsSwiping] = useState(false);
  const distance = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${title}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => {
      const wasTriggered = distance.get() >= TRIGGER_DISTANCE;
      distance.set(Math.min(Math.max(-translationX, 0), MAX_DISTANCE));
      if (!wasTriggered && -translationX >= TRIGGER_DISTANCE) scheduleOnRN(playHaptic, "medium");
    })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && -translationX >= TRIGGER_DISTANCE) scheduleOnRN(onSwipe);
      distance.set(withTiming(0, undefined, () => scheduleOnRN(setIsSwiping, false)));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={rowStyle}>
        {children}
        {isSwiping && (
          <View
            aria-hidden
            className={`absolute inset-y-0 left-full items-center justify-center gap-0.5 pr-8 ${isDestructive ? "rounded-l-card bg-danger-fill" : "bg-primary-fill"}`}
            style={{ width: MAX_DISTANCE }}
          >
            <Icon name={icon} size={22} color="onFill" />
            <Text variant="caption" weight="semibold" color="onFill" maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}
