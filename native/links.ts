import * as Linking from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import type { Links } from "@/lib/adapters/links";

/**
 * On iOS, `getInitialURL` knows only the process's launch, which may have been for a push.
 * `getLinkingURL` has the last link instead, so it is cleared once that link is handled.
 */
async function getInitialUrl(): Promise<string | null> {
  if (Platform.OS !== "ios") return Linking.getInitialURL();
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

export const links: Links = {
  getInitialUrl,
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
  async openDialer(number) {
    await Linking.openURL(`tel:${encodeURIComponent(number)}`);
  },
  async openBrowser(url) {
    await openBrowserAsync(url);
  },
  openSoundSettings: () => Linking.sendIntent("android.settings.SOUND_SETTINGS"),
};
