import { AudioModule, RecordingPresets, setAudioModeAsync } from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import { type AudioRecorder, RECORDING_STATUS_INTERVAL_MS } from "@/lib/adapters/audio-recorder";

const SILENCE_DB = -160;
const { ios, android, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;

/** Mono AAC in MP4. The native constructor takes the platform's options at the top level. */
const RECORDING_OPTIONS = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...(Platform.OS === "ios" ? ios : android),
};

export const audioRecorder: AudioRecorder = {
  async startRecording(onStatus) {
    // The mode is not restored afterwards: a call may own the session by then, and players set theirs.
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      recorder.release();
      throw error;
    }
    const timer = setInterval(() => {
      const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      onStatus({ durationSec: durationMillis / 1000, levelDb: metering });
    }, RECORDING_STATUS_INTERVAL_MS);

    return {
      async stop() {
        clearInterval(timer);
        const { uri } = recorder;
        await recorder.stop().finally(() => recorder.release());
        if (!uri) throw new Error("the recorder has no output file");
        return { uri, name: "greeting.m4a", mime: "audio/mp4", sizeBytes: new File(uri).size };
      },
    };
  },
};
