import { findAudioCodec } from "@/lib/calls/media/audio-codec";

function createSdp(...lines: string[]): string {
  return ["v=0", ...lines, ""].join("\r\n");
}

describe("findAudioCodec", () => {
  it.each([
    ["opus/48000/2", "Opus", 48_000],
    ["G722/8000", "G.722", 16_000],
    ["PCMU/8000", "G.711 μ-law", 8_000],
    ["iLBC/8000", "iLBC", 8_000],
  ])("reads %s as %s at %i Hz", (encoding, name, sampleRateHz) => {
    const sdp = createSdp("m=audio 9 UDP/TLS/RTP/SAVPF 96", `a=rtpmap:96 ${encoding}`);

    expect(findAudioCodec(sdp)).toEqual({ name, sampleRateHz });
  });

  it("selects the first format of the audio section", () => {
    const sdp = createSdp(
      "m=video 9 UDP/TLS/RTP/SAVPF 9",
      "a=rtpmap:9 VP8/90000",
      "m=audio 9 UDP/TLS/RTP/SAVPF 9 96",
      "a=rtpmap:96 opus/48000/2",
      "a=rtpmap:9 G722/8000",
    );

    expect(findAudioCodec(sdp)?.name).toBe("G.722");
  });

  it("finds no codec without an audio section", () => {
    expect(findAudioCodec(createSdp())).toBeUndefined();
  });
});
