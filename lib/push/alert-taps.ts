import { createStore, type StoreApi } from "zustand/vanilla";

import type { CoreServices } from "@/lib/core-services";

import { type AlertPush, parseAlertPush } from "./push-payloads";

export interface AlertTaps {
  /** Holds a tap until the navigator has mounted and opened its screen. */
  store: StoreApi<{ tappedAlert: AlertPush | null }>;
  clearTappedAlert(): void;
}

export function createAlertTaps({ adapters, session }: CoreServices): AlertTaps {
  const store = createStore<{ tappedAlert: AlertPush | null }>(() => ({ tappedAlert: null }));
  const clearTappedAlert = () => store.setState({ tappedAlert: null });

  adapters.notifications.onAlertTap(async (payload) => {
    const alert = parseAlertPush(payload);
    await session.waitUntilRestored();
    if (alert?.userId === session.store.getState().userId) store.setState({ tappedAlert: alert });
  });
  session.onClearUserData(clearTappedAlert);

  return { store, clearTappedAlert };
}
