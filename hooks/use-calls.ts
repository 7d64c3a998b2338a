import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { ActiveCall } from "@/lib/calls/active-call";
import type { CallsState } from "@/lib/calls/call-store";
import type { MediaState } from "@/lib/calls/media/media-session";
import { getRemoteIdentity } from "@/lib/directory/remote-party";

import { useRemoteParty } from "./use-remote-party";
import { useServices } from "./use-services";

export function useCalls<T>(selector: (state: CallsState) => T): T {
  return useStore(useServices().calls.store, selector);
}

/** Whether a call is ringing or in progress. */
export function useHasCall(): boolean {
  return useCalls(({ calls }) => calls.length > 0);
}

export function useCallParty(call: ActiveCall) {
  return useRemoteParty(getRemoteIdentity(call));
}

/** Returns `undefined` once the call has ended. */
export function useCallMedia(callId: string): MediaState | undefined {
  const store = useServices().calls.getMediaSession(callId)?.store;
  const subscribe = useCallback(
    (listener: () => void) => store?.subscribe(listener) ?? (() => {}),
    [store],
  );
  return useSyncExternalStore(subscribe, () => store?.getState());
}
