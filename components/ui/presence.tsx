import { memo } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/hooks/use-colors";
import { PRESENCE_LABELS, type Presence } from "@/lib/directory/presence";

import { Text, type TextProps } from "./text";

const PRESENCE_COLORS: Record<Presence, ColorToken> = {
  available: "success",
  busy: "warning",
  on_call: "danger",
  dnd: "dnd",
  offline: "muted",
};

const DOT_CLASSES: Record<Presence, string> = {
  available: "bg-mint",
  busy: "bg-amber",
  on_call: "bg-danger-fill",
  dnd: "bg-dnd",
  offline: "border-2 border-outline bg-background",
};

export const PresenceDot = memo(function PresenceDot({
  presence,
  size = 13,
}: {
  presence: Presence;
  size?: number;
}) {
  return (
    <View
      className={`items-center justify-center rounded-full ${DOT_CLASSES[presence]}`}
      style={{ width: size, height: size }}
    >
      {presence === "dnd" && <View className="h-[16%] w-[56%] rounded-full bg-background" />}
    </View>
  );
});

/** The presence as a colored word. It can be nested in another Text. */
export function PresenceText({ presence, ...textProps }: { presence: Presence } & TextProps) {
  return (
    <Text variant="secondary" weight="medium" color={PRESENCE_COLORS[presence]} {...textProps}>
      {PRESENCE_LABELS[presence]}
    </Text>
  );
}
