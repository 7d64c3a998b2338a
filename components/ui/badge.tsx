import { View } from "react-native";

import { getTint, useColors, type ColorToken } from "@/hooks/use-colors";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const MAX_BADGE_COUNT = 99;

/** Returns undefined for 0, which hides a tab's badge. */
export function formatBadgeCount(count: number): string | undefined {
  if (count <= 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** An unread count. It renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  const text = formatBadgeCount(count);
  if (!text) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary-fill px-1.5">
      <Text variant="caption" weight="bold" color="onFill" isTabular maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}

interface BadgeProps {
  label: string;
  color?: ColorToken;
  icon?: IconName;
}

/** A word on its own tint, such as "REC" or "Active". */
export function Badge({ label, color = "primary", icon }: BadgeProps) {
  const backgroundColor = getTint(useColors()[color]);
  return (
    <View
      className="flex-row items-center gap-1 rounded-md px-1.5 py-0.5"
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
