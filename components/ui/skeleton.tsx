import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card } from "./card";

const PULSE_DURATION_MS = 800;
const CARD_COUNT = 4;
const TITLE_WIDTHS = ["w-1/2", "w-2/3", "w-2/5", "w-3/5", "w-1/2", "w-2/5", "w-2/3", "w-1/2"];

/** Pulses the placeholder shapes in it. Reanimated skips the animation under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

function PersonPlaceholder({ titleWidth, className }: { titleWidth: string; className: string }) {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <View className="size-11 rounded-full bg-muted/15" />
      <View className="flex-1 gap-2">
        <View className={`h-3.5 rounded-full bg-muted/15 ${titleWidth}`} />
        <View className="h-2.5 w-1/4 rounded-full bg-muted/15" />
      </View>
    </View>
  );
}

export function SkeletonRows() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <PersonPlaceholder key={index} titleWidth={titleWidth} className="h-[68px] px-gutter" />
      ))}
    </Skeleton>
  );
}

export function SkeletonCards() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.slice(0, CARD_COUNT).map((titleWidth, index) => (
        <Card key={index} className="mx-4 mb-2.5 gap-2.5 p-4">
          <PersonPlaceholder titleWidth={titleWidth} className="mb-1" />
          <View className="h-3 rounded-full bg-muted/15" />
          <View className="h-3 w-2/3 rounded-full bg-muted/15" />
        </Card>
      ))}
    </Skeleton>
  );
}
