import * as Linking from "expo-linking";
import { Platform } from "react-native";

import { links } from "@/native/links";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const LINK = "deskline://voicemail";

/** Stores `url` as expo-linking does for each link that iOS opens. */
function setLastLink(url) {
  Linking.getLinkingURL.mockReturnValue(url);
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "ios");
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.clearInitialURL.mockImplementation(() => setLastLink(null));
  setLastLink(LINK);
});

it("returns the link that opened the window after a push launched the iOS app", async () => {
  expect(await links.getInitialUrl()).toBe(LINK);
});

it("does not repeat that link for the next window", async () => {
  await links.getInitialUrl();

  expect(await links.getInitialUrl()).toBeNull();
});

it("does not repeat a link that a subscriber has received", async () => {
  links.subscribe(jest.fn());
  const [, emitLink] = Linking.addEventListener.mock.lastCall;

  emitLink({ url: LINK });

  expect(await links.getInitialUrl()).toBeNull();
});

it("returns the activity's own link on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  Linking.getInitialURL.mockResolvedValue("deskline://team");

  expect(await links.getInitialUrl()).toBe("deskline://team");
});
