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

function getState(audio: HTMLAudioElement): AudioPlayerStatus["state"] {
  if (audio.error) return "failed";
  if (audio.readyState === HTMLMediaElement.HAVE_NOTHING) return "loading";
  if (audio.ended) return "finished";
  return audio.paused ? "paused" : "playing";
}

function createPlayer(source: AudioSource, onStatus: (status: AudioPlayerStatus) => void) {
  const audio = new Audio("url" in source ? source.url : Asset.fromModule(source.assetId).uri);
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

  return {
    // The element reports a failure to play as an event too.
    play: () => void audio.play().catch(() => undefined),
    pause: () => audio.pause(),
    seekTo: async (positionSec) => void (audio.currentTime = positionSec),
    setRate(rate) {
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
    release() {
      subscription.abort();
      audio.pause();
    },
  } satisfies AudioPlayer;
}
