import { useStore } from "zustand";

import type { SessionState } from "@/lib/auth/session-state";

import { useServices } from "./use-services";

export function useSession<T>(selector: (state: SessionState) => T): T {
  return useStore(useServices().session.store, selector);
}
