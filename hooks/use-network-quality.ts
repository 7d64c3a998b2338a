import { useEffect, useState } from "react";

import {
  type NetworkQuality,
  type NetworkSample,
  rateNetworkQuality,
  readNetworkSample,
} from "@/lib/calls/media/network-quality";

import { useServices } from "./use-services";

const STATS_INTERVAL_MS = 2_000;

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
