import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./text";

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_OFFSET = 72;

interface ScreenProps {
  /** The edges to keep clear. The default suits a screen below a navigation header. */
  edges?: readonly ("top" | "bottom")[];
  className?: string;
  children: ReactNode;
}

export function Screen({ edges = ["bottom"], className = "", children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: edges.includes("top") ? insets.top : 0,
        paddingBottom: edges.includes("bottom") ? insets.bottom : 0,
      }}
    >
      <View className={`flex-1 ${className}`}>{children}</View>
    </View>
  );
}

/** A screen whose bottom edge follows the keyboard. */
export function KeyboardScreen({ children, ...screenProps }: ScreenProps) {
  return (
    <Screen {...screenProps}>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen of cards or a form. It keeps the focused input above the keyboard. */
export function ScrollScreen({
  edges = ["bottom"],
  className = "gap-6 p-4",
  scrollRef,
  children,
}: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  // The bottom inset is inside the content, so that the content scrolls under the home indicator.
  const paddingBottom = edges.includes("bottom") ? insets.bottom : 0;
  return (
    <Screen edges={edges.filter((edge) => edge === "top")}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className={`grow ${className}`}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

interface TabScreenProps {
  title: string;
  /** Controls beside the title. */
  headerRight?: ReactNode;
  children: ReactNode;
}

/** The root of a tab, with its large title. */
export function TabScreen({ title, headerRight, children }: TabScreenProps) {
  return (
    <Screen edges={["top"]}>
      <View className="min-h-[64px] flex-row items-center gap-2 py-2 pl-gutter pr-4">
        <Text role="heading" variant="largeTitle" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {headerRight}
      </View>
      {children}
    </Screen>
  );
}
