import type { ColorToken } from "@/hooks/use-colors";

import { BUTTON_VARIANTS, type ButtonVariant } from "./button-variants";
import { Icon, type IconName } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Spinner } from "./spinner";

interface IconButtonProps extends Omit<PressableProps, "children" | "style"> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: ButtonVariant;
  /** Overrides the variant's icon color. */
  color?: ColorToken;
  /** The diameter in points: at least 44. */
  size?: number;
  isPending?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = BUTTON_VARIANTS[variant].color,
  size = 44,
  isPending = false,
  disabled,
  className = "",
  ...pressableProps
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      className={`items-center justify-center rounded-full ${BUTTON_VARIANTS[variant].className} ${disabled ? "opacity-40" : ""} ${className}`}
      style={{ width: size, height: size }}
      {...pressableProps}
    >
      {isPending ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={Math.max(22, Math.round(size * 0.44))} color={color} />
      )}
    </Pressable>
  );
}
