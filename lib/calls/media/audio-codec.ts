import { queryOptions, skipToken } from "@tanstack/react-query";

export interface AudioCodec {
  name: string;
  sampleRateHz: number;
}

/** G.722 samples at 16 kHz, although its RTP clock rate is 8 kHz. */
const CODECS_BY_ENCODING: Record<string, AudioCodec> = {
  opus: { name: "Opus", sampleRateHz: 48_000 },
  g722: { name: "G.722", sampleRateHz: 16_000 },
  pcmu: { name: "G.711 μ-law", sampleRateHz: 8_000 },
  pcma: { name: "G.711 A-law", sampleRateHz: 8_000 },
};

const MIN_HD_SAMPLE_RATE_HZ = 16_000;

/** The codec of the latest call. No request fetches it: the query cache stores it until sign-out. */
export const lastAudioCodecQuery = queryOptions<AudioCodec>({
  queryKey: ["last-audio-codec"],
  queryFn: skipToken,
});

/** Returns the codec that `sdpAnswer` selects, which is the first format of its audio section. */
export function findAudioCodec(sdpAnswer: string): AudioCodec | undefined {
  const audioSection = sdpAnswer.split(/^m=/m).find((section) => section.startsWith("audio "));
  const payloadType = audioSection?.match(/^audio \S+ \S+ (\d+)/)?.[1];
  const rtpMapPattern = new RegExp(`^a=rtpmap:${payloadType} ([^/]+)/(\\d+)`, "m");
  const [, encoding, clockRate] = audioSection?.match(rtpMapPattern) ?? [];
  if (!encoding) return undefined;
  return (
    CODECS_BY_ENCODING[encoding.toLowerCase()] ?? {
      name: encoding,
      sampleRateHz: Number(clockRate),
    }
  );
}

export function isHdCodec({ sampleRateHz }: AudioCodec): boolean {
  return sampleRateHz >= MIN_HD_SAMPLE_RATE_HZ;
}
