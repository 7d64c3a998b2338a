const path = require("node:path");

const { getTokenClassName, palettes, TINT_OPACITY } = require("./theme.config");

// ThemeProvider sets the variables, so one class serves both color schemes.
const colors = Object.fromEntries(
  Object.keys(palettes.light)
    .map(getTokenClassName)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["app", "components"].map((directory) =>
    path.join(__dirname, directory, "**/*.{ts,tsx}"),
  ),
  presets: [require("nativewind/preset")],
  theme: {
    colors: { ...colors, transparent: "transparent" },
    extend: {
      opacity: { tint: String(TINT_OPACITY) },
      spacing: { gutter: "20px", touch: "44px" },
      borderRadius: { card: "16px", input: "12px", tile: "10px", bubble: "18px" },
    },
  },
};
