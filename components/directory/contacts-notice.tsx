import { memo, type ComponentProps } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { SectionHeader } from "@/components/ui/section-header";
import { usePermissionAction } from "@/hooks/use-permission-action";
import { useServices } from "@/hooks/use-services";
import { CONTACTS_HEADING } from "@/lib/directory/team-items";

function useContactsBanner(): ComponentProps<typeof Banner> | null {
  const { deviceContacts } = useServices().directory;
  const { status, isAccessLimited } = useStore(deviceContacts.store);
  const permissionAction = usePermissionAction("contacts");

  if (permissionAction) {
    const message = "They never leave this phone.";
    return {
      icon: "contacts",
      title: "Call your own contacts too",
      message,
      action: permissionAction,
    };
  }
  if (status === "failed") {
    const action = { label: "Retry", onPress: deviceContacts.reloadContacts };
    return { icon: "warning", color: "warning", title: "Couldn’t read your contacts", action };
  }
  if (isAccessLimited) {
    const action = { label: "Add more", onPress: deviceContacts.shareMoreContacts };
    return { icon: "contacts", title: "You’re sharing only some contacts", action };
  }
  return null;
}

/** Ends the Team list with the reason that device contacts are missing, if there is one. */
export const ContactsNotice = memo(function ContactsNotice({
  needsHeading,
}: {
  needsHeading: boolean;
}) {
  const notice = useContactsBanner();
  return (
    <View className="pb-4">
      {notice && needsHeading && <SectionHeader title={CONTACTS_HEADING} />}
      {notice && <Banner color="primary" className="mx-4 mt-2" {...notice} />}
    </View>
  );
});
