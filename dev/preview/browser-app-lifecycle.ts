import type { AppLifecycle } from "@/lib/adapters/app-lifecycle";

import { subscribeToWindow } from "./window-events";

export function createBrowserAppLifecycle(): AppLifecycle {
  const isForeground = () => document.visibilityState === "visible";
  return {
    isForeground,
    subscribe: (listener) =>
      subscribeToWindow(["visibilitychange", "focus"], () => listener(isForeground())),
  };
}
