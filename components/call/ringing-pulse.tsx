import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "@/hooks/use-colors";

const PULSE_DURATION_MS = 2000;
const PULSE_EASING = Easing.out(Easing.quad);

/** Rings that spread from a round parent. Under reduced motion they end at once, invisible. */
export function RingingPulse() {
  return (
    <>
      <PulseRing delayMs={0} />
      <PulseRing delayMs={PULSE_DURATION_MS / 2} />
    </>
  );
}

function PulseRing({ delayMs }: { delayMs: number }) {
  const borderColor = useColors().foreground;
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 0.35 * (1 - progress.get()) : 0,
    transform: [{ scale: 1 + 0.55 * progress.get() }],
  }));

  useEffect(() => {
    const pulse = withTiming(1, { duration: PULSE_DURATION_MS, easing: PULSE_EASING });
    progress.set(withDelay(delayMs, withRepeat(pulse, -1)));
  }, [delayMs, progress]);

  return (
    <Animated.View
      pointerEvents="none"
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: 999, borderWidth: 1.5, borderColor },
        pulseStyle,
      ]}
    />
  );
}
