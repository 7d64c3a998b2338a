import type { CoreServices } from "@/lib/core-services";
import type { Navigation } from "@/lib/navigation/navigation";

import { type AlertPush, parseAlertPush } from "./push-payloads";

/** Opens the screen that a tapped alert is about, unless the alert is for another user. */
export function subscribeToAlertTaps({ adapters, session }: CoreServices, navigation: Navigation) {
  adapters.notifications.onAlertTap(async (payload) => {
    const alert = parseAlertPush(payload);
    await session.waitUntilRestored();
    if (alert?.userId === session.store.getState().userId) openAlertScreen(navigation, alert);
  });
}

function openAlertScreen(navigation: Navigation, { screen, targetId }: AlertPush) {
  if (screen === "calls") navigation.openRoute("Tabs", { screen: "Calls" });
  if (screen === "voicemail" && targetId) {
    navigation.openRoute("VoicemailDetails", { voicemailId: targetId });
  }
  if (screen === "conversation" && targetId) {
    navigation.openRoute("Conversation", { conversationId: targetId });
  }
}
