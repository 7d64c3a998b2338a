import { View } from "react-native";

import { getTint, useColors } from "@/hooks/use-colors";
import type { Presence } from "@/lib/directory/presence";
import { getAvatarColor } from "@/lib/format/avatar-color";
import { getInitials } from "@/lib/format/initials";

import { Icon, type IconName } from "./icon";
import { PresenceDot } from "./presence";
import { Text } from "./text";

interface AvatarProps {
  /** Selects the tint, so that a person has one color on every screen. */
  id: string;
  /** Without a name that has letters, the avatar is a gray person icon. */
  name?: string | null;
  /** Replaces the initials, as for a group. */
  icon?: IconName;
  /** 30 beside bubbles, 44 in lists, 96 in details and calls. */
  size?: number;
  presence?: Presence;
}

export function Avatar({ id, name, icon, size = 44, presence }: AvatarProps) {
  const colors = useColors();
  const initials = getInitials(name ?? "");
  const color = initials || icon ? getAvatarColor(id) : "muted";
  const fontSize = Math.round(size * 0.37);
  const dotOffset = size * 0.06 - 5;

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getTint(colors[color]) }}
    >
      {icon || !initials ? (
        <Icon name={icon ?? "person"} size={size * 0.52} color={color} />
      ) : (
        <Text
          allowFontScaling={false}
          weight="semibold"
          color={color}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
        >
          {initials}
        </Text>
      )}
      {presence && (
        <View
          className="absolute rounded-full p-0.5"
          style={{ right: dotOffset, bottom: dotOffset, backgroundColor: colors.background }}
        >
          <PresenceDot presence={presence} size={size > 64 ? 20 : 13} />
        </View>
      )}
    </View>
  );
}
