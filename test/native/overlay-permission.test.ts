import { Platform } from "react-native";

import { overlayPermission } from "@/native/calls/overlay-permission";

import { DesklineNative } from "./support/deskline-native-stub";

jest.mock("@/modules/deskline-native", () => jest.requireActual("./support/deskline-native-stub"));

beforeEach(() => jest.clearAllMocks());

it.each([
  ["android", true, "granted"],
  ["android", false, "undetermined"],
  ["ios", false, "granted"],
])("on %s with canDrawOverlays %s is %s", async (platform, canDrawOverlays, expectedStatus) => {
  jest.replaceProperty(Platform, "OS", platform);
  DesklineNative.canDrawOverlays.mockReturnValue(canDrawOverlays);

  expect(await overlayPermission.getStatus()).toBe(expectedStatus);
});

it("opens the overlay settings page on a request", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  DesklineNative.canDrawOverlays.mockReturnValue(false);

  await overlayPermission.request();

  expect(DesklineNative.openOverlaySettings).toHaveBeenCalledTimes(1);
});
