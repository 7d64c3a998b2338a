import { PasteLinkScreen } from "../setup/paste-link-screen";
import { RedeemCodeScreen } from "../setup/redeem-code-screen";
import { ScanCodeScreen } from "../setup/scan-code-screen";
import { SignInScreen } from "../setup/sign-in-screen";
import { WelcomeScreen } from "../setup/welcome-screen";
import { Stack } from "./stack";

/** Sign-in comes first once the phone knows its server. */
export function renderSetupScreens(hasServer: boolean) {
  const signInScreen = (
    <Stack.Screen
      name="SignIn"
      getComponent={() => SignInScreen}
      options={{ headerShown: false }}
    />
  );
  return (
    <>
      {hasServer && signInScreen}
      <Stack.Screen
        name="Welcome"
        getComponent={() => WelcomeScreen}
        options={{ headerShown: false }}
      />
      {!hasServer && signInScreen}
      <Stack.Screen
        name="ScanCode"
        getComponent={() => ScanCodeScreen}
        options={{ title: "Scan code" }}
      />
      <Stack.Screen
        name="PasteLink"
        getComponent={() => PasteLinkScreen}
        options={{ title: "Paste link" }}
      />
      <Stack.Screen
        name="RedeemCode"
        getComponent={() => RedeemCodeScreen}
        getId={({ params }) => params.code}
        options={{ title: "Setup" }}
      />
    </>
  );
}
