import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AudioPlayback, AudioPlayerStatus } from "@/lib/adapters/audio-playback";
import type { SystemCallUi } from "@/lib/adapters/system-call-ui";

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise a pause deactivates the iOS audio session, which a call may be using.
  keepAudioSessionActive: true,
};

/** A stopped player can report a position slightly before the end of its audio. */
const END_TOLERANCE_SEC = 0.1;

type PlayerState = AudioPlayerStatus["state"];

/** expo-audio sets `error` and `didJustFinish` in one status only, and more statuses follow it. */
function getPlayerState(status: AudioStatus, previousState: PlayerState): PlayerState {
  if (status.error || previousState === "failed") return "failed";
  if (status.didJustFinish) return "finished";
  if (status.playing) return "playing";
  if (!status.isLoaded) return "loading";
  const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SEC;
  return previousState === "finished" && isAtEnd ? "finished" : "paused";
}

export function createAudioPlayback(systemCallUi: SystemCallUi): AudioPlayback {
  let isSpeakerEnabled = true;

  async function applyAudioMode() {
    const isInCall = (await systemCallUi.listCallIds()).length > 0;
    if (isInCall) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      // Otherwise playback pauses when the screen locks, and resumes by itself at the next unlock.
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
      // iOS offers the earpiece only to a session that can record.
      allowsRecording: !isSpeakerEnabled,
      shouldRouteThroughEarpiece: !isSpeakerEnabled,
    });
  }

  return {
    createPlayer(source, onStatus) {
      const player = createAudioPlayer(
        "url" in source ? { uri: source.url } : source.assetId,
        PLAYER_OPTIONS,
      );
      let state: PlayerState = "loading";
      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        state = getPlayerState(status, state);
        // Otherwise Android resumes by itself at the next seek.
        if (status.didJustFinish) player.pause();
        onStatus({
          state,
          positionSec: status.currentTime,
          durationSec: status.duration > 0 ? status.duration : 0,
        });
      });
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
