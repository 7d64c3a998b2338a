import { BUTTON_VARIANTS, type ButtonVariant } from "./button-variants";
import { Icon, type IconName } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

const SIZE_CLASSES = {
  large: "min-h-[52px] rounded-card px-5",
  small: "min-h-touch rounded-full px-4",
};

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "large",
  isPending = false,
  disabled,
  className = "",
  ...pressableProps
}: ButtonProps) {
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      className={`flex-row items-center justify-center gap-2 py-2 ${SIZE_CLASSES[size]} ${variantClassName} ${disabled ? "opacity-40" : ""} ${className}`}
      {...pressableProps}
    >
      {isPending ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={size === "large" ? "rowTitle" : "body"}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={size === "large" ? 2 : 1.4}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
