import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PushGateway, PushToken } from "@/lib/adapters/push-gateway";
import { parseJson } from "@/lib/json";
import { createListeners } from "@/lib/listeners";
import { DesklineNative } from "@/modules/deskline-native";

async function getPushEnvironment(): Promise<PushToken["environment"]> {
  if (Platform.OS !== "ios") return "production";
  // An App Store build has no provisioning profile, and reports null.
  const apsEnvironment = await getIosPushNotificationServiceEnvironmentAsync();
  return apsEnvironment === "development" ? "sandbox" : "production";
}

export function createPushGateway(): PushGateway {
  const isIos = Platform.OS === "ios";
  const tokenListeners = createListeners<[PushToken]>();

  async function emitToken(kind: PushToken["kind"], token: string) {
    tokenListeners.emit({ kind, token, environment: await getPushEnvironment() });
  }

  // This listener also receives the token that getDevicePushTokenAsync requests.
  Notifications.addPushTokenListener(({ data }) => emitToken(isIos ? "apns_alert" : "fcm", data));
  if (isIos) DesklineNative.addListener("onVoipToken", ({ body }) => emitToken("apns_voip", body));

  return {
    async register() {
      if (isIos) await DesklineNative.setVoipPushEnabled(true);
      await Notifications.getDevicePushTokenAsync();
    },
    async unregister() {
      if (isIos) await DesklineNative.setVoipPushEnabled(false);
      await Notifications.unregisterForNotificationsAsync();
    },
    onPushToken: tokenListeners.add,
    onIncomingCall(handler) {
      const subscription = DesklineNative.addListener("onCallPush", ({ body }) =>
        handler(parseJson(body)),
      );
      return () => subscription.remove();
    },
  };
}
