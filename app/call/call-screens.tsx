import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { palettes } from "@/theme.config";

import { Stack } from "../navigation/stack";
import { ActiveCallScreen } from "./active-call-screen";
import { CallBarLayout } from "./call-bar-layout";
import { TransferScreen } from "./transfer-screen";

interface ScreenLayoutProps {
  options: NativeStackNavigationOptions;
  children: ReactElement;
}

const DARK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: palettes.dark.background },
};

/** The navigator's `screenLayout`. The call screens replace it with their own. */
export function renderCallBarLayout({ options, children }: ScreenLayoutProps) {
  return <CallBarLayout hasHeader={options.headerShown !== false}>{children}</CallBarLayout>;
}

export function renderCallScreens() {
  return (
    <Stack.Group screenOptions={DARK_SCREEN_OPTIONS} screenLayout={({ children }) => children}>
      <Stack.Screen
        name="ActiveCall"
        getComponent={() => ActiveCallScreen}
        options={{ animation: "slide_from_bottom", gestureDirection: "vertical" }}
      />
      <Stack.Screen
        name="Transfer"
        getComponent={() => TransferScreen}
        options={{ presentation: "modal" }}
      />
    </Stack.Group>
  );
}
