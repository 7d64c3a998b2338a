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

/** A card of rows, as on a details or settings screen. */
function CardGroupPlaceholder({ rowCount }: { rowCount: number }) {
  return (
    <Card>
      {TITLE_WIDTHS.slice(0, rowCount).map((titleWidth, index) => (
        <View key={index} className="h-14 flex-row items-center gap-3 px-4">
          <View className="size-[34px] rounded-tile bg-muted/15" />
          <View className={`h-3.5 rounded-full bg-muted/15 ${titleWidth}`} />
        </View>
      ))}
    </Card>
  );
}

export function SkeletonCardGroups() {
  return (
    <Skeleton>
      <View className="gap-6">
        <CardGroupPlaceholder rowCount={3} />
        <CardGroupPlaceholder rowCount={4} />
      </View>
    </Skeleton>
  );
}

/** A details screen: a large avatar, a name, the action tiles and a card. */
export function SkeletonProfile() {
  return (
    <Skeleton>
      <View className="gap-6">
        <View className="items-center gap-3">
          <View className="size-24 rounded-full bg-muted/15" />
          <View className="mt-1 h-5 w-1/2 rounded-full bg-muted/15" />
          <View className="h-3.5 w-1/4 rounded-full bg-muted/15" />
        </View>
        <View className="h-[76px] rounded-card bg-muted/15" />
        <CardGroupPlaceholder rowCount={2} />
      </View>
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
