import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { ActiveCall } from "@/lib/calls/active-call";
import type { CallsState } from "@/lib/calls/call-store";
import type { MediaState } from "@/lib/calls/media/media-session";
import {
  type NetworkQuality,
  type NetworkSample,
  rateNetworkQuality,
  readNetworkSample,
} from "@/lib/calls/media/network-quality";
import { getRemoteIdentity } from "@/lib/directory/remote-party";

import { useRemoteParty } from "./use-remote-party";
import { useServices } from "./use-services";

const STATS_INTERVAL_MS = 2_000;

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

/** Samples the call's statistics only while a screen shows them. */
export function useNetworkQuality(callId: string): NetworkQuality {
  const { getMediaSession } = useServices().calls;
  const [quality, setQuality] = useState<NetworkQuality>("good");

  useEffect(() => {
    let previousSample: NetworkSample | undefined;
    async function takeSample() {
      const sample = readNetworkSample((await getMediaSession(callId)?.readStats()) ?? []);
      setQuality(rateNetworkQuality(sample, previousSample));
      previousSample = sample;
    }
    // Reading fails when the leg is replaced meanwhile. The next sample reads its successor.
    const timer = setInterval(() => takeSample().catch(() => undefined), STATS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getMediaSession, callId]);

  return quality;
}
