import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/hooks/use-colors";
import { useIsLargeText } from "@/hooks/use-is-large-text";

import { Divider } from "./divider";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

interface ListRowProps extends Omit<
  PressableProps,
  "children" | "className" | "onPressIn" | "onPressOut"
> {
  title: string;
  titleColor?: ColorToken;
  /** A string is shown as one line of secondary text. */
  subtitle?: ReactNode;
  /** Usually a 44 pt Avatar. */
  leading?: ReactNode;
  /** Passive content at the end of the pressable area, such as a time or a badge. */
  trailing?: ReactNode;
  /** Buttons. They are siblings of the pressable area, so that screen readers reach them. */
  actions?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  actions,
  ...pressableProps
}: ListRowProps) {
  const titleLineCount = useIsLargeText() ? 2 : 1;
  // The highlight is on the outer view, so that it also spans `actions`.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <View className={`flex-row items-center ${isPressed ? "bg-muted/tint" : "bg-transparent"}`}>
      <Pressable
        feedback="none"
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        className={`min-h-[68px] flex-1 flex-row items-center gap-3 py-2.5 pl-gutter ${actions ? "pr-1" : "pr-gutter"}`}
        {...pressableProps}
      >
        {leading}
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {typeof subtitle === "string" ? (
            <Text variant="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {trailing}
      </Pressable>
      {actions && <View className="flex-row items-center pr-2.5">{actions}</View>}
      <Divider className={`absolute bottom-0 right-0 ${leading ? "left-[76px]" : "left-gutter"}`} />
    </View>
  );
}
