import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import { addPushTokenListener } from "expo-notifications";
import { Platform } from "react-native";

import { createPushGateway } from "@/native/push-gateway";

import { DesklineNative, emitNativeEvent } from "./support/deskline-native-stub";

jest.mock("@/modules/deskline-native", () => jest.requireActual("./support/deskline-native-stub"));
jest.mock("expo-application", () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock("expo-notifications", () => ({
  addPushTokenListener: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

function startGateway(platformName) {
  jest.replaceProperty(Platform, "OS", platformName);
  const gateway = createPushGateway();
  const handleToken = jest.fn();
  const handleCall = jest.fn();
  gateway.onPushToken(handleToken);
  gateway.onIncomingCall(handleCall);
  return { gateway, handleToken, handleCall };
}

it.each([
  ["development", "sandbox"],
  ["production", "production"],
  [null, "production"],
])("maps the entitlement %s to the environment %s", async (entitlement, environment) => {
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(entitlement);
  const { handleToken } = startGateway("ios");
  await emitNativeEvent("onVoipToken", "ab12");
  expect(handleToken).toHaveBeenCalledWith({ kind: "apns_voip", token: "ab12", environment });
});

it.each([
  ["ios", "apns_alert"],
  ["android", "fcm"],
])("labels the device token on %s as %s", async (platformName, kind) => {
  const { handleToken } = startGateway(platformName);
  await addPushTokenListener.mock.lastCall[0]({ data: "cd34" });
  expect(handleToken).toHaveBeenCalledWith(expect.objectContaining({ kind, token: "cd34" }));
});

it.each([
  ['{"from":"102"}', { from: "102" }],
  ["not JSON", undefined],
])("parses the call push %s", (body, expectedPayload) => {
  const { handleCall } = startGateway("android");
  emitNativeEvent("onCallPush", body);
  expect(handleCall).toHaveBeenCalledWith(expectedPayload);
});

it("turns VoIP pushes off on unregister, so that a signed-out iPhone cannot ring", async () => {
  const { gateway } = startGateway("ios");
  await gateway.unregister();
  expect(DesklineNative.setVoipPushEnabled).toHaveBeenLastCalledWith(false);
});
