import { NavigationContainer } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";

import { useIsAnsweringAtLaunch } from "@/hooks/use-is-answering-at-launch";
import { useNeedsPermissionStep } from "@/hooks/use-needs-permission-step";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";

import { renderCallBarLayout } from "../call/call-screens";
import { useCallToasts } from "../call/use-call-toasts";
import { renderSetupScreens } from "./setup-screens";
import { renderSignedInScreens } from "./signed-in-screens";
import { Stack } from "./stack";
import { useNavigationTheme } from "./use-navigation-theme";
import { useOpenedLinks } from "./use-opened-links";

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: { fontSize: 17, fontWeight: "600" },
  headerBackButtonDisplayMode: "minimal",
};

/** The session's status selects the routes. When they change, the first route of the set opens. */
export function RootNavigator() {
  const { ref: navigationRef, openPendingRoute } = useServices().navigation;
  const status = useSession((session) => session.status);
  const isAnsweringAtLaunch = useIsAnsweringAtLaunch();
  const needsPermissionStep = useNeedsPermissionStep();
  const theme = useNavigationTheme();
  useOpenedLinks();
  useCallToasts();

  if (status === "restoring" || isAnsweringAtLaunch)
    return <View className="flex-1 bg-background" />;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={openPendingRoute}
      onStateChange={openPendingRoute}
    >
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderCallBarLayout}>
        {status === "signed_in"
          ? renderSignedInScreens(needsPermissionStep)
          : renderSetupScreens(status === "signed_out")}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
