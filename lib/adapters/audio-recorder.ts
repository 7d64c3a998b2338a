import type { PickedFile } from "./file-picker";

export interface RecordingStatus {
  durationSec: number;
  /** The input level in dBFS: 0 is the maximum, and silence is about -60 or lower. */
  levelDb: number;
}

export interface Recording {
  /** Releases the microphone and returns the audio. Call it once. No status follows. */
  stop(): Promise<PickedFile>;
}

export interface AudioRecorder {
  /** The caller obtains the microphone permission first. `onStatus` runs 10 times a second. */
  startRecording(onStatus: (status: RecordingStatus) => void): Promise<Recording>;
}

export const RECORDING_STATUS_INTERVAL_MS = 100;
