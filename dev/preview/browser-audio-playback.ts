import { Asset } from "expo-asset";

import type {
  AudioPlayback,
  AudioPlayer,
  AudioPlayerStatus,
  AudioSource,
} from "@/lib/adapters/audio-playback";

const STATUS_EVENTS = ["loadedmetadata", "play", "pause", "timeupdate", "ended", "error"];

export function createBrowserAudioPlayback(): AudioPlayback {
  // A browser has one output.
  return { createPlayer, setSpeakerEnabled: async () => {} };
}

/** An audio element cannot send headers, so a protected file is downloaded first. */
async function resolveSource(source: AudioSource): Promise<string> {
  if ("assetId" in source) return Asset.fromModule(source.assetId).uri;
  if (!source.headers) return source.url;
  const response = await fetch(source.url, { headers: source.headers });
  return URL.createObjectURL(await response.blob());
}

function getState(audio: HTMLAudioElement): AudioPlayerStatus["state"] {
  if (audio.error) return "failed";
  if (audio.readyState === HTMLMediaElement.HAVE_NOTHING) return "loading";
  if (audio.ended) return "finished";
  return audio.paused ? "paused" : "playing";
}

function createPlayer(source: AudioSource, onStatus: (status: AudioPlayerStatus) => void) {
  const audio = new Audio();
  const subscription = new AbortController();
  const reportStatus = () =>
    onStatus({
      state: getState(audio),
      positionSec: audio.currentTime,
      durationSec: Number.isFinite(audio.duration) ? audio.duration : 0,
    });
  for (const type of STATUS_EVENTS) {
    audio.addEventListener(type, reportStatus, { signal: subscription.signal });
  }
  // An empty source makes the element report an error.
  const loading = resolveSource(source)
    .catch(() => "")
    .then((url) => void (audio.src = url));
  const pause = () => void loading.then(() => audio.pause());

  return {
    // The element reports a failure to play as an event too.
    play: () => void loading.then(() => audio.play()).catch(() => undefined),
    pause,
    seekTo: async (positionSec) => void (audio.currentTime = positionSec),
    setRate(rate) {
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
    release() {
      subscription.abort();
      pause();
    },
  } satisfies AudioPlayer;
}
