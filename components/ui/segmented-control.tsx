import { View } from "react-native";

import { CountBadge } from "./badge";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  /** Gives the options equal widths, for a control that spans the screen. */
  isFullWidth?: boolean;
  onChange: (value: Value) => void;
}

/** Filter pills on a track. The pills are 34 pt high inside 44 pt touch targets. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isFullWidth = false,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row px-[3px]">
      <View className="absolute inset-x-0 inset-y-[3px] rounded-full bg-control" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="light"
            className={`min-h-touch py-1.5 ${isFullWidth ? "flex-1" : ""}`}
            onPress={() => onChange(option.value)}
          >
            <View
              className={`min-w-[52px] grow flex-row items-center justify-center gap-1.5 rounded-full px-3 ${isSelected ? "bg-primary-fill" : "bg-transparent"}`}
            >
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? "onFill" : "muted"}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
              {!isSelected && <CountBadge count={option.count ?? 0} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
