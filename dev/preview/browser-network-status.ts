import type { NetworkStatus } from "@/lib/adapters/network-status";

import { subscribeToWindow } from "./window-events";

/** A `deskline:network` event whose `detail` is an interface type simulates a handoff. */
export function createBrowserNetworkStatus(): NetworkStatus {
  return {
    subscribe(listener) {
      let type = "wifi";
      const reportState = () => listener({ isConnected: navigator.onLine, type });
      reportState();
      return subscribeToWindow(["online", "offline", "deskline:network"], (event) => {
        if (event instanceof CustomEvent) type = String(event.detail);
        reportState();
      });
    },
  };
}
