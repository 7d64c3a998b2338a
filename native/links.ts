import * as Linking from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

import type { Links } from "@/lib/adapters/links";

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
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
