import { useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";

const VARIANTS = {
  control: { className: "bg-control", color: "foreground", haptic: "medium" },
  active: { className: "bg-foreground", color: "background", haptic: "medium" },
  answer: { className: "bg-mint", color: "onMint", haptic: "success" },
  end: { className: "bg-danger-fill", color: "onFill", haptic: "warning" },
} as const;

/** The diameter of the round controls, which shrink so that three rows fit a small phone. */
export function useCallButtonSize(): number {
  const { height } = useWindowDimensions();
  if (height >= 800) return 72;
  return height >= 660 ? 64 : 54;
}

export interface CallButtonProps {
  icon: IconName;
  /** Shown below the circle, and read by screen readers unless `accessibilityLabel` is set. */
  label: string;
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isLabelHidden?: boolean;
  isPending?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function CallButton({
  icon,
  label,
  accessibilityLabel = label,
  variant = "control",
  size,
  isLabelHidden = false,
  isPending = false,
  disabled = false,
  onPress,
}: CallButtonProps) {
  const defaultSize = useCallButtonSize();
  const diameter = size ?? defaultSize;
  const { className, color, haptic } = VARIANTS[variant];
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled || isPending}
      haptic={haptic}
      className={`flex-1 items-center gap-1.5 ${disabled ? "opacity-40" : ""}`}
      onPress={onPress}
    >
      <View
        className={`items-center justify-center rounded-full ${className}`}
        style={{ width: diameter, height: diameter }}
      >
        {isPending ? (
          <Spinner color={color} />
        ) : (
          <Icon name={icon} size={Math.round(diameter * 0.42)} color={color} />
        )}
      </View>
      {!isLabelHidden && (
        <Text
          variant="secondary"
          weight="medium"
          color="foreground"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
