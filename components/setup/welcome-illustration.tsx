import { View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/icon";
import type { ColorToken } from "@/hooks/use-colors";

import { AppLogo } from "./app-logo";

const RING_SCALES = [1, 0.76, 0.52];
const FEATURE_ICON_SIZE = 48;

/** `angle` is in degrees, clockwise from the right. `ringScale` selects the ring. */
const FEATURE_ICONS: { icon: IconName; color: ColorToken; angle: number; ringScale: number }[] = [
  { icon: "call", color: "success", angle: -42, ringScale: 0.8 },
  { icon: "message", color: "primary", angle: 40, ringScale: 0.96 },
  { icon: "voicemail", color: "warning", angle: 132, ringScale: 0.8 },
  { icon: "team", color: "dnd", angle: 212, ringScale: 0.96 },
];

/** The logo in rings, with an icon for each thing that the app does. */
export function WelcomeIllustration() {
  const { width, height } = useSafeAreaFrame();
  const size = Math.min(width - 72, height * 0.36);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          className="absolute rounded-full bg-primary/5"
          style={{ width: size * scale, height: size * scale }}
        />
      ))}
      <AppLogo size={size * 0.31} />
      {FEATURE_ICONS.map(({ icon, color, angle, ringScale }) => {
        const radius = (size * ringScale) / 2;
        const radians = (angle * Math.PI) / 180;
        const transform = [
          { translateX: radius * Math.cos(radians) },
          { translateY: radius * Math.sin(radians) },
        ];
        return (
          <View
            key={icon}
            className="absolute items-center justify-center rounded-full border border-border bg-surface"
            style={{ width: FEATURE_ICON_SIZE, height: FEATURE_ICON_SIZE, transform }}
          >
            <Icon name={icon} color={color} />
          </View>
        );
      })}
    </View>
  );
}
