import { useMutation } from "@tanstack/react-query";
import { ScrollView, View } from "react-native";

import { PermissionRow } from "@/components/permissions/permission-row";
import { SetupHeading } from "@/components/setup/setup-heading";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { useServices } from "@/hooks/use-services";
import { CALL_PERMISSION_NAMES } from "@/lib/permissions/call-permissions";

import type { RootScreenProps } from "../navigation/routes";

export function PermissionsScreen({ navigation }: RootScreenProps<"Permissions">) {
  const { adapters, permissions } = useServices();
  const isAndroid = adapters.operatingSystem === "android";
  const finishStep = useMutation({
    async mutationFn() {
      // The system shows one prompt at a time.
      for (const name of CALL_PERMISSION_NAMES) await permissions.request(name);
    },
    onSettled: () => navigation.replace("Tabs"),
  });

  return (
    <Screen edges={["top", "bottom"]}>
      <ScrollView contentContainerClassName="gap-6 p-gutter">
        <SetupHeading title="Get ready for calls" message="Let Deskline work like a phone." />
        <CardGroup title="For calls">
          <PermissionRow
            name="microphone"
            title="Microphone"
            reason="So people can hear you"
            icon="microphone"
            color="primary"
          />
          <PermissionRow
            name="notifications"
            title="Notifications"
            reason="For calls and messages"
            icon="bell"
            color="warning"
          />
          {isAndroid && (
            <PermissionRow
              name="phoneAccount"
              title="Calling account"
              reason="Turn on Deskline in the list so that calls ring"
              icon="call"
              color="success"
            />
          )}
        </CardGroup>
        <CardGroup title="Optional" footer="Your contacts never leave this phone.">
          <PermissionRow
            name="contacts"
            title="Contacts"
            reason="To see who’s calling"
            icon="contacts"
            color="dnd"
          />
          {isAndroid && (
            <PermissionRow
              name="overlay"
              title="Display over other apps"
              reason="Opens Deskline when you answer"
              icon="earpiece"
              color="teal"
            />
          )}
        </CardGroup>
      </ScrollView>
      <View className="px-gutter pb-gutter pt-2">
        <Button
          label="Continue"
          isPending={finishStep.isPending}
          onPress={() => finishStep.mutate()}
        />
      </View>
    </Screen>
  );
}
