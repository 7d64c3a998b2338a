import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/ui/banner";
import { useMe } from "@/hooks/use-me";
import { useRemoteParty } from "@/hooks/use-remote-party";

/** Reminds the user that calls do not ring, while forwarding is "always" or do not disturb is on. */
export function StatusBanner() {
  const navigation = useNavigation();
  const me = useMe().data;
  const target = useRemoteParty({ number: me?.forwarding.target ?? null });
  const action = { label: "Change", onPress: () => navigation.navigate("Status") };
  const forwardedMessage = `Calls go to ${target.title}.`;

  if (me?.forwarding.mode === "always") {
    return (
      <Banner
        icon="callForward"
        color="primary"
        title="Forwarding is on"
        message={forwardedMessage}
        action={action}
      />
    );
  }
  if (me?.status.status === "dnd") {
    const message = me.forwarding.mode === "busy" ? forwardedMessage : "Calls go to voicemail.";
    return (
      <Banner
        icon="doNotDisturb"
        color="dnd"
        title="Do not disturb is on"
        message={message}
        action={action}
      />
    );
  }
  return null;
}
