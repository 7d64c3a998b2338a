import type { ColorToken } from "@/hooks/use-colors";

/** The background and the content color that Button and IconButton share. */
export const BUTTON_VARIANTS = {
  primary: { className: "bg-primary-fill", color: "onFill" },
  secondary: { className: "bg-primary/tint", color: "primary" },
  neutral: { className: "bg-control", color: "foreground" },
  plain: { className: "bg-transparent", color: "primary" },
  call: { className: "bg-mint", color: "onMint" },
  danger: { className: "bg-danger-fill", color: "onFill" },
  dangerTint: { className: "bg-danger/tint", color: "danger" },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
