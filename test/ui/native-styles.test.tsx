import { render, screen } from "@testing-library/react-native";
import postcss from "postcss";
import { processColor, StyleSheet, View } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import tailwindcss from "tailwindcss";

import { ThemeProvider } from "@/components/ui/theme-provider";
import { getTint } from "@/hooks/use-colors";
import { palettes } from "@/theme.config";

/** Compiles `className` as Metro does for a phone, where no browser resolves CSS variables. */
async function registerNativeClass(className: string) {
  process.env.NATIVEWIND_OS = "ios";
  const config = { ...jest.requireActual("@/tailwind.config"), content: [{ raw: className }] };
  const { css } = await postcss([tailwindcss(config)]).process("@tailwind utilities;", {
    from: undefined,
  });
  setupAllComponents();
  registerCSS(css);
}

describe("color classes on a phone", () => {
  it.each([
    ["bg-surface", "light", palettes.light.surface],
    ["bg-primary-fill", "dark", palettes.dark.primaryFill],
    ["bg-primary/tint", "dark", getTint(palettes.dark.primary)],
  ] as const)("resolves %s in the %s scheme", async (className, scheme, expectedColor) => {
    await registerNativeClass(className);

    render(
      <ThemeProvider scheme={scheme}>
        <View testID="view" className={className} />
      </ThemeProvider>,
    );

    const { backgroundColor } = StyleSheet.flatten(screen.getByTestId("view").props.style);
    expect(processColor(backgroundColor)).toBe(processColor(expectedColor));
  });
});
