import { SymbolView } from "expo-symbols";
import { memo } from "react";
import { Platform } from "react-native";

import { useColors, type ColorToken } from "@/hooks/use-colors";

import { ICONS, type IconName } from "./icon-names";
import { MaterialIcon } from "./material-icon";

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 22, color = "foreground" }: IconProps) {
  const tintColor = useColors()[color];
  const { ios, material } = ICONS[name];
  return Platform.OS === "ios" ? (
    <SymbolView aria-hidden name={ios} size={size} tintColor={tintColor} />
  ) : (
    <MaterialIcon aria-hidden name={material} size={size} color={tintColor} />
  );
});
