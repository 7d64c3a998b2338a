import { getTint } from "@/hooks/use-colors";
import { palettes, TINT_OPACITY } from "@/theme.config";

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = [
  "foreground",
  "muted",
  "primary",
  "success",
  "warning",
  "danger",
  "dnd",
  "teal",
  "pink",
];

function getChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColor: string, backdropChannels: number[]): number {
  const luminances = [getChannels(hexColor), backdropChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendTint(hexColor: string, backdrop: string): number[] {
  const tint = getChannels(getTint(hexColor));
  return getChannels(backdrop).map((value, index) => value + (tint[index] - value) * TINT_OPACITY);
}

describe.each(Object.entries(palettes))("the %s palette", (_, palette) => {
  it.each(TEXT_TOKENS)("keeps %s text readable on plain and tinted backdrops", (token) => {
    const backdrops = [palette.background, palette.surface].flatMap((backdrop) => [
      getChannels(backdrop),
      blendTint(palette[token], backdrop),
    ]);

    const ratios = [...backdrops, getChannels(palette.control)].map((backdrop) =>
      getContrastRatio(palette[token], backdrop),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each([
    ["onFill", "primaryFill"],
    ["onFill", "successFill"],
    ["onFill", "dangerFill"],
    ["onMint", "mint"],
  ])("keeps %s text readable on %s", (token, fillToken) => {
    const ratio = getContrastRatio(palette[token], getChannels(palette[fillToken]));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
