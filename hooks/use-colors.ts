import { createContext, useContext } from "react";

import { palettes, TINT_OPACITY, tintBaseColors } from "@/theme.config";

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorToken = keyof Palette;

/** The scheme of the nearest ThemeProvider, which can differ from the system's. */
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Palette {
  return palettes[useContext(ColorSchemeContext)];
}

/** Returns the translucent background that goes behind text or an icon of `hexColor`. */
export function getTint(hexColor: string): string {
  return (tintBaseColors[hexColor] ?? hexColor) + Math.round(TINT_OPACITY * 255).toString(16);
}
