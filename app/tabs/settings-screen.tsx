import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ScrollView, View } from "react-native";

import { PermissionBanners } from "@/components/permissions/permission-banners";
import { AccountCard } from "@/components/settings/account-card";
import { AccountPlaceholder } from "@/components/settings/account-placeholder";
import { AudioQualityRow } from "@/components/settings/audio-quality-row";
import { DefaultCallerIdRow } from "@/components/settings/default-caller-id-row";
import { SignOutRow } from "@/components/settings/sign-out-row";
import {
  OpenOnAnswerRow,
  RingtoneRow,
  SystemRecentsRow,
} from "@/components/settings/system-call-rows";
import { OfflineBanner } from "@/components/ui/banner";
import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { TabScreen } from "@/components/ui/screen";
import { useMe } from "@/hooks/use-me";
import { useAdapters } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { formatServerUrl } from "@/lib/auth/server-name";
import { describeForwarding } from "@/lib/status/forwarding";

import type { TabScreenProps } from "../navigation/routes";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">) {
  const { operatingSystem, links } = useAdapters();
  const meQuery = useMe();
  const me = meQuery.data;
  const serverUrl = useSession((session) => session.serverUrl);
  const username = useSession((session) => session.username);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <TabScreen title="Settings">
      <OfflineBanner />
      <ScrollView ref={scrollRef}>
        <PermissionBanners />
        <View className="gap-6 px-4 pb-6 pt-1">
          {me ? <AccountCard me={me} /> : <AccountPlaceholder query={meQuery} />}
          <CardGroup title="Calls">
            <CardRow
              icon="callForward"
              iconColor="success"
              title="Status & Forwarding"
              subtitle={me && describeForwarding(me.forwarding, me.companySettings.regionCode)}
              onPress={() => navigation.navigate("Status")}
            />
            {me && <DefaultCallerIdRow extension={me.extension} />}
            <CardRow
              icon="voicemail"
              iconColor="warning"
              title="Voicemail greetings"
              onPress={() => navigation.navigate("Greetings")}
            />
            <RingtoneRow />
            <SystemRecentsRow />
            {operatingSystem === "android" && <OpenOnAnswerRow />}
            <AudioQualityRow />
          </CardGroup>
          <CardGroup title="Account">
            <CardRow
              icon="server"
              iconColor="muted"
              title={`Signed in as ${username}`}
              subtitle={formatServerUrl(serverUrl)}
            />
            <CardRow
              icon="lock"
              iconColor="warning"
              title="Change password"
              onPress={() => navigation.navigate("ChangePassword")}
            />
            <CardRow
              icon="privacy"
              title="Privacy"
              accessory="externalLink"
              onPress={() => links.openBrowser(`${serverUrl}/privacy`)}
            />
          </CardGroup>
          <CardGroup>
            <SignOutRow />
          </CardGroup>
        </View>
      </ScrollView>
    </TabScreen>
  );
}
