import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useColors, type ColorToken } from "@/hooks/use-colors";

const WEIGHT_CLASSES = {
  light: "font-light",
  regular: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

type Weight = keyof typeof WEIGHT_CLASSES;

/** Large variants scale less with the system's font size, as the platforms' own titles do. */
const VARIANTS = {
  dialedNumber: { className: "text-[36px] leading-[44px]", weight: "light", maxScale: 1.2 },
  callerName: { className: "text-[30px] leading-[36px]", weight: "semibold", maxScale: 1.3 },
  largeTitle: { className: "text-[28px] leading-[34px]", weight: "bold", maxScale: 1.3 },
  title: { className: "text-[22px] leading-[28px]", weight: "bold", maxScale: 1.5 },
  heading: { className: "text-[17px] leading-[22px]", weight: "semibold", maxScale: 2 },
  rowTitle: { className: "text-[16px] leading-[21px]", weight: "semibold", maxScale: 2 },
  body: { className: "text-[15px] leading-[21px]", weight: "regular", maxScale: 2 },
  secondary: { className: "text-[13px] leading-[18px]", weight: "regular", maxScale: 2 },
  caption: { className: "text-[12px] leading-[16px]", weight: "regular", maxScale: 2 },
} satisfies Record<string, { className: string; weight: Weight; maxScale: number }>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Defaults to `muted` for the secondary and caption variants, and to `foreground` otherwise. */
  color?: ColorToken;
  weight?: Weight;
  /** Gives all digits one width, so that timers and counts do not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = variant === "secondary" || variant === "caption" ? "muted" : "foreground",
  weight = VARIANTS[variant].weight,
  isTabular = false,
  className = "",
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      className={`${VARIANTS[variant].className} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: colors[color] }, isTabular && { fontVariant: ["tabular-nums"] }, style]}
      {...textProps}
    />
  );
}
