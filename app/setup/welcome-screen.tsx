import { View } from "react-native";

import { WelcomeIllustration } from "@/components/setup/welcome-illustration";
import { Button } from "@/components/ui/button";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

import type { RootScreenProps } from "../navigation/routes";

export function WelcomeScreen({ navigation }: RootScreenProps<"Welcome">) {
  return (
    <ScrollScreen edges={["top", "bottom"]} className="gap-6 p-gutter">
      <View className="grow items-center justify-center gap-7">
        <WelcomeIllustration />
        <View className="gap-2">
          <Text role="heading" variant="largeTitle" className="text-center">
            Welcome to Deskline
          </Text>
          <Text
            variant="rowTitle"
            weight="regular"
            color="muted"
            className="max-w-[290px] self-center text-center"
          >
            Your office extension, wherever you are. Start with the setup code from your
            administrator.
          </Text>
        </View>
      </View>
      <View className="gap-2.5">
        <Button
          label="Scan setup code"
          icon="qrCode"
          onPress={() => navigation.navigate("ScanCode")}
        />
        <Button
          label="Paste setup link"
          icon="link"
          variant="secondary"
          onPress={() => navigation.navigate("PasteLink")}
        />
        {navigation.canGoBack() && (
          <Button label="Back to sign-in" variant="plain" onPress={navigation.goBack} />
        )}
      </View>
    </ScrollScreen>
  );
}
