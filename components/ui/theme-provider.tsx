import { vars } from "nativewind";
import type { ReactNode } from "react";
import { useColorScheme, View } from "react-native";

import { ColorSchemeContext, type ColorScheme, type Palette } from "@/hooks/use-colors";
import { getTokenClassName, palettes } from "@/theme.config";

function getRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([token, hexColor]) => [
    `--color-${getTokenClassName(token)}`,
    getRgbChannels(hexColor),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

interface ThemeProviderProps {
  /** Overrides the system's scheme. Call screens are always dark. */
  scheme?: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Supplies the color tokens to class names and to useColors. */
export function ThemeProvider({ scheme, className = "flex-1", children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const activeScheme = scheme ?? systemScheme;
  return (
    <ColorSchemeContext value={activeScheme}>
      <View className={className} style={COLOR_VARIABLES[activeScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
