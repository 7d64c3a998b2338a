import { toast } from "sonner-native";

import type { Links } from "@/lib/adapters/links";

import { subscribeToWindow } from "./window-events";

/** A `deskline:link` event whose `detail` is a URL opens that link in the running app. */
export function createPreviewLinks(initialUrl: string | null): Links {
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: (listener) =>
      subscribeToWindow(["deskline:link"], (event) => {
        if (event instanceof CustomEvent) listener(String(event.detail));
      }),
    openDialer: async (number) => void toast(`The phone’s own dialer opens with ${number}`),
    openBrowser: async (url) => void window.open(url, "_blank", "noopener"),
    openSoundSettings: async () => void toast("The phone’s sound settings open"),
  };
}
