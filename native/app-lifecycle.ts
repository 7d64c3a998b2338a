import { AppState } from "react-native";

import type { AppLifecycle } from "@/lib/adapters/app-lifecycle";

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === "active",
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
