/**
 * The only file with color literals. Tailwind and the useColors hook both read it.
 *
 * Text colors reach 4.5:1 on `background`, on `surface` and on a tint of themselves.
 * The `...Fill` colors are backgrounds for `onFill` text.
 */
const lightColors = {
  background: "#F8FAFF",
  surface: "#FFFFFF",
  control: "#EDF1FA",
  foreground: "#0D0F14",
  muted: "#5F6673",
  border: "#E2E8F0",
  outline: "#848D9E",
  primary: "#0052F0",
  success: "#007354",
  warning: "#985300",
  danger: "#C21F16",
  dnd: "#6D3BDB",
  teal: "#006C7D",
  pink: "#B0226A",
  primaryFill: "#0057FF",
  successFill: "#008562",
  dangerFill: "#DC2B21",
  onFill: "#FFFFFF",
  mint: "#00C896",
  onMint: "#0D0F14",
  amber: "#F09000",
  scrim: "#000000",
};

/** @type {typeof lightColors} */
const darkColors = {
  ...lightColors,
  background: "#0D0F14",
  surface: "#161A24",
  control: "#1E2432",
  foreground: "#F0F4FF",
  muted: "#8B95A8",
  border: "#1E2535",
  outline: "#636E85",
  primary: "#5C94FF",
  success: "#00E5A8",
  warning: "#FFB340",
  danger: "#FF6259",
  dnd: "#A78BFA",
  teal: "#45D0E6",
  pink: "#FF8AC2",
  primaryFill: "#2468F2",
  amber: "#FFB340",
};

const palettes = { light: lightColors, dark: darkColors };

const TINT_OPACITY = 0.125;

/**
 * A tint of these dark text colors looks gray, so it is made from a brighter color of the same hue.
 * @type {Record<string, string>}
 */
const tintBaseColors = {
  [lightColors.success]: lightColors.mint,
  [lightColors.warning]: lightColors.amber,
  [lightColors.teal]: "#00B4D8",
  [lightColors.pink]: "#F0388F",
  [lightColors.danger]: "#FF3B30",
};

/**
 * Converts a token such as `primaryFill` to its name in class names, `primary-fill`.
 * @param {string} token
 */
function getTokenClassName(token) {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

module.exports = { palettes, TINT_OPACITY, tintBaseColors, getTokenClassName };
