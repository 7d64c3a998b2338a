import { View } from "react-native";

import { getTint, useColors, type ColorToken } from "@/hooks/use-colors";

import { Icon, type IconName } from "./icon";

interface IconTileProps {
  icon: IconName;
  color?: ColorToken;
  size?: number;
}

/** An icon on a rounded square of its own tint. */
export function IconTile({ icon, color = "primary", size = 34 }: IconTileProps) {
  const backgroundColor = getTint(useColors()[color]);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}
