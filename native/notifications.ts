import * as ExpoNotifications from "expo-notifications";

import type { Notifications } from "@/lib/adapters/notifications";

/** Android's channels. The server addresses them by these IDs. */
const CHANNEL_NAMES = { calls: "Missed calls", conversation: "Messages", voicemail: "Voicemail" };

export function createNotifications(): Notifications {
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    const importance = ExpoNotifications.AndroidImportance.HIGH;
    void ExpoNotifications.setNotificationChannelAsync(channelId, { name, importance });
  }

  return {
    onAlertTap(handler) {
      function handleResponse(response: ExpoNotifications.NotificationResponse) {
        // Otherwise the next subscriber would receive this tap again.
        ExpoNotifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data);
      }
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    async showAlert(content) {
      await ExpoNotifications.scheduleNotificationAsync({
        content,
        trigger: { channelId: "calls" },
      });
    },
    dismissAlerts: ExpoNotifications.dismissAllNotificationsAsync,
  };
}
