import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const PULSE_DURATION_MS = 800;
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

export function SkeletonRows() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((widthClassName, index) => (
        <View key={index} className="h-[68px] flex-row items-center gap-3 px-gutter">
          <View className="size-11 rounded-full bg-muted/20" />
          <View className="flex-1 gap-2">
            <View className={`h-3.5 rounded-full bg-muted/20 ${widthClassName}`} />
            <View className="h-2.5 w-1/4 rounded-full bg-muted/20" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
