import { rateNetworkQuality, readNetworkSample } from "@/lib/calls/media/network-quality";

const PREVIOUS = { packetsReceived: 1_000, packetsLost: 200, jitterSec: 0.01, roundTripSec: 0.05 };

describe("rateNetworkQuality", () => {
  it.each([
    ["only earlier loss", { packetsReceived: 1_100 }, "good"],
    ["4% loss", { packetsReceived: 1_096, packetsLost: 204 }, "fair"],
    ["15% loss", { packetsReceived: 1_085, packetsLost: 215 }, "poor"],
    ["high jitter", { jitterSec: 0.05 }, "fair"],
    ["a long round trip", { roundTripSec: 0.8 }, "poor"],
    ["the counters of a new leg", { packetsReceived: 50, packetsLost: 0 }, "good"],
    [
      "the counters of another stream",
      { ssrc: 2, packetsReceived: 1_050, packetsLost: 250 },
      "good",
    ],
  ])("rates %s", (_name, changes, expectedQuality) => {
    expect(rateNetworkQuality({ ...PREVIOUS, ...changes }, PREVIOUS)).toBe(expectedQuality);
  });
});

describe("readNetworkSample", () => {
  it("reads the audio stream and the candidate pair in use", () => {
    const sample = readNetworkSample([
      { type: "inbound-rtp", kind: "video", packetsReceived: 9, packetsLost: 9, jitter: 9 },
      {
        type: "inbound-rtp",
        kind: "audio",
        packetsReceived: 1_000,
        packetsLost: 200,
        jitter: 0.01,
      },
      { type: "candidate-pair", nominated: false, currentRoundTripTime: 9 },
      { type: "candidate-pair", nominated: true, currentRoundTripTime: 0.05 },
    ]);

    expect(sample).toEqual(PREVIOUS);
  });
});
