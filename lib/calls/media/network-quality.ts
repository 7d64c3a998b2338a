export type NetworkQuality = "good" | "fair" | "poor";

/** The received audio's counters at one moment. */
export interface NetworkSample {
  /** Identifies the stream that the counters belong to. */
  ssrc?: number;
  packetsReceived: number;
  packetsLost: number;
  jitterSec: number;
  roundTripSec: number;
}

/** The values above which a conversation becomes hard (`poor`) or noticeably worse (`fair`). */
const THRESHOLDS = [
  { quality: "poor", lossRatio: 0.08, jitterSec: 0.1, roundTripSec: 0.6 },
  { quality: "fair", lossRatio: 0.02, jitterSec: 0.04, roundTripSec: 0.3 },
] as const;

/** The phone server starts a new stream at each hold or transfer. WebRTC reports only the newest. */
export function readNetworkSample(reports: Record<string, unknown>[]): NetworkSample {
  const audio = reports.find(({ type, kind }) => type === "inbound-rtp" && kind === "audio");
  const pair = reports.find(({ type, nominated }) => type === "candidate-pair" && nominated);
  return {
    ssrc: audio?.ssrc as number | undefined,
    packetsReceived: Number(audio?.packetsReceived ?? 0),
    packetsLost: Number(audio?.packetsLost ?? 0),
    jitterSec: Number(audio?.jitter ?? 0),
    roundTripSec: Number(pair?.currentRoundTripTime ?? 0),
  };
}

/** Rates the interval since `previous`, so that old packet loss does not count against the present. */
export function rateNetworkQuality(sample: NetworkSample, previous = sample): NetworkQuality {
  const receivedCount = sample.packetsReceived - previous.packetsReceived;
  const lostCount = sample.packetsLost - previous.packetsLost;
  // The counters restart with each new stream, and stand still while the call is held.
  const hasLoss = sample.ssrc === previous.ssrc && receivedCount > 0 && lostCount > 0;
  const lossRatio = hasLoss ? lostCount / (receivedCount + lostCount) : 0;
  const exceeded = THRESHOLDS.find(
    (threshold) =>
      lossRatio > threshold.lossRatio ||
      sample.jitterSec > threshold.jitterSec ||
      sample.roundTripSec > threshold.roundTripSec,
  );
  return exceeded?.quality ?? "good";
}
