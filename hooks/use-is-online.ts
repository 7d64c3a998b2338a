import { useStore } from "zustand";

import { useServices } from "./use-services";

/** Whether the phone has a network and the server is reachable through it. */
export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOnline);
}
