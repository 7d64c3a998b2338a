import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import { useColors, type ColorToken } from "@/hooks/use-colors";
import { useIsLargeText } from "@/hooks/use-is-large-text";

import type { Haptic } from "./haptics";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Pressable } from "./pressable";
import { SelectionIcon } from "./selection-icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

const ROW_CLASSES = "min-h-[56px] flex-row items-center gap-3 px-4 py-2.5";
/** A disabled row is gray instead of faded, so that its subtitle can say why. */
const DISABLED_COLORS = { titleColor: "muted", iconColor: "outline" } as const;

interface RowContentProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Replaces the icon tile. */
  leading?: ReactNode;
}

function RowContent({ title, titleColor, subtitle, icon, iconColor, leading }: RowContentProps) {
  return (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View className="flex-1">
        <Text variant="rowTitle" weight="medium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </>
  );
}

interface CardRowProps extends RowContentProps {
  /** A short value at the end of the row. Long values go in `subtitle`. */
  value?: string;
  /** The icon at the end of a pressable row; null for an action that opens nothing. */
  accessory?: IconName | null;
  haptic?: Haptic;
  isPending?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A row of a CardGroup. Without `onPress` it only shows information. */
export function CardRow({
  value,
  accessory = "chevronRight",
  haptic,
  isPending = false,
  disabled = false,
  onPress,
  ...contentProps
}: CardRowProps) {
  const isValueBelowTitle = useIsLargeText();
  const subtitleLines = [contentProps.subtitle, isValueBelowTitle && value].filter(Boolean);
  const content = (
    <>
      <RowContent
        {...contentProps}
        {...(disabled && DISABLED_COLORS)}
        subtitle={subtitleLines.join("\n")}
      />
      {value && !isValueBelowTitle ? (
        <Text color="muted" className="max-w-[58%] text-right">
          {value}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      feedback="highlight"
      haptic={haptic}
      aria-busy={isPending}
      disabled={disabled || isPending}
      className={ROW_CLASSES}
      onPress={onPress}
    >
      {content}
      {isPending ? <Spinner /> : accessory && <Icon name={accessory} size={18} color="outline" />}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, since the control alone is a small touch target. */
export function SwitchRow({ value, onValueChange, ...contentProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      haptic="medium"
      feedback="highlight"
      className={ROW_CLASSES}
      onPress={() => onValueChange(!value)}
    >
      <RowContent {...contentProps} />
      <View aria-hidden pointerEvents="none">
        <Switch
          value={value}
          trackColor={{ true: colors.primaryFill, false: colors.outline }}
          thumbColor={colors.onFill}
        />
      </View>
    </Pressable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  isPending?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One of several exclusive options in a CardGroup. */
export function RadioRow({
  isSelected,
  isPending = false,
  disabled,
  onPress,
  ...contentProps
}: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-busy={isPending}
      disabled={disabled}
      haptic="medium"
      feedback="highlight"
      className={`${ROW_CLASSES} ${disabled ? "opacity-40" : ""}`}
      onPress={onPress}
    >
      <RowContent {...contentProps} />
      {isPending ? <Spinner color="primary" /> : <SelectionIcon isSelected={isSelected} />}
    </Pressable>
  );
}
