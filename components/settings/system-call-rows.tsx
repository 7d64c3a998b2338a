import { useNavigation } from "@react-navigation/native";

import { CardRow, SwitchRow } from "@/components/ui/card-row";
import { useCallPreferences } from "@/hooks/use-call-preferences";
import { usePermission } from "@/hooks/use-permission";
import { useAdapters } from "@/hooks/use-services";
import { RINGTONES } from "@/lib/calls/ringtones";

// On Android the system rings and logs the app's calls itself, so these rows open its settings.

export function RingtoneRow() {
  const navigation = useNavigation();
  const { operatingSystem, links } = useAdapters();
  const { ringtoneId } = useCallPreferences();
  const rowProps = { icon: "ringtone", iconColor: "pink", title: "Ringtone" } as const;

  return operatingSystem === "android" ? (
    <CardRow
      {...rowProps}
      subtitle="Your phone’s ringtone"
      accessory="externalLink"
      onPress={() => links.openSoundSettings()}
    />
  ) : (
    <CardRow
      {...rowProps}
      value={RINGTONES.find(({ id }) => id === ringtoneId)?.name}
      onPress={() => navigation.navigate("Ringtone")}
    />
  );
}

export function SystemRecentsRow() {
  const { operatingSystem } = useAdapters();
  const { isShownInRecents, update } = useCallPreferences();
  const { openSettings } = usePermission("phoneAccount");
  const rowProps = {
    icon: "history",
    iconColor: "teal",
    title: "Show in phone’s recents",
  } as const;

  return operatingSystem === "android" ? (
    <CardRow
      {...rowProps}
      subtitle="On while Deskline is a calling account"
      accessory="externalLink"
      onPress={openSettings}
    />
  ) : (
    <SwitchRow
      {...rowProps}
      value={isShownInRecents}
      onValueChange={(value) => update({ isShownInRecents: value })}
    />
  );
}

/** Android only. */
export function OpenOnAnswerRow() {
  const { status, openSettings } = usePermission("overlay");
  return (
    <CardRow
      icon="earpiece"
      iconColor="success"
      title="Open Deskline when you answer"
      subtitle={status === "granted" ? "On" : "Off. Let it display over other apps."}
      accessory="externalLink"
      onPress={openSettings}
    />
  );
}
