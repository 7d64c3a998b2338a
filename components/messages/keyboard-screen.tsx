import type { ComponentProps } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Screen } from "@/components/ui/screen";

/** A screen whose bottom edge follows the keyboard. */
export function KeyboardScreen({ children, ...screenProps }: ComponentProps<typeof Screen>) {
  return (
    <Screen {...screenProps}>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}
