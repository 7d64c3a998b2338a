import { createStore, type StoreApi } from "zustand/vanilla";

import type { NetworkStatus } from "@/lib/adapters/network-status";

import type { Realtime } from "./realtime";

export interface Connectivity {
  /** `isOnline` is true until there is evidence against it, so no banner flashes at start-up. */
  store: StoreApi<{ isOnline: boolean }>;
}

export function createConnectivity(networkStatus: NetworkStatus, realtime: Realtime): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  let hasNetwork = true;

  function updateState() {
    const isOnline = hasNetwork && !realtime.store.getState().isUnreachable;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  realtime.store.subscribe(updateState);
  networkStatus.subscribe(({ isConnected }) => {
    hasNetwork = isConnected;
    updateState();
  });
  return { store };
}
