import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useContext, useMemo } from "react";

import { ColorSchemeContext, useColors } from "@/hooks/use-colors";

export function useNavigationTheme(): Theme {
  const isDark = useContext(ColorSchemeContext) === "dark";
  const colors = useColors();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [isDark, colors],
  );
}
