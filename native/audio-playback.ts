import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AudioPlayback, AudioPlayerStatus } from "@/lib/adapters/audio-playback";
import type { SystemCallUi } from "@/lib/adapters/system-call-ui";

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise a pause deactivates the iOS audio session, which a call may be using.
  keepAudioSessionActive: true,
};

function getPlayerState(status: AudioStatus): AudioPlayerStatus["state"] {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  if (!status.isLoaded) return "loading";
  return status.playing ? "playing" : "paused";
}

export function createAudioPlayback(systemCallUi: SystemCallUi): AudioPlayback {
  let isSpeakerEnabled = true;

  async function applyAudioMode() {
    const isInCall = (await systemCallUi.listCallIds()).length > 0;
    if (isInCall) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
      // iOS offers the earpiece only to a session that can record.
      allowsRecording: !isSpeakerEnabled,
      shouldRouteThroughEarpiece: !isSpeakerEnabled,
    });
  }

  return {
    createPlayer(source, onStatus) {
      const player = createAudioPlayer(
        "url" in source ? { uri: source.url, headers: source.headers } : source.assetId,
        PLAYER_OPTIONS,
      );
      const subscription = player.addListener("playbackStatusUpdate", (status) =>
        onStatus({
          state: getPlayerState(status),
          positionSec: status.currentTime,
          durationSec: status.duration > 0 ? status.duration : 0,
        }),
      );
      return {
        play() {
          // A call or a recording leaves the audio session in its own mode.
          void applyAudioMode();
          player.play();
        },
        pause: () => player.pause(),
        seekTo: (positionSec) => player.seekTo(positionSec),
        setRate: (rate) => player.setPlaybackRate(rate, "high"),
        release() {
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
    setSpeakerEnabled(isEnabled) {
      isSpeakerEnabled = isEnabled;
      return applyAudioMode();
    },
  };
}
