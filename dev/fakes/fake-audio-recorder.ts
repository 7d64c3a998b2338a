import type { AudioRecorder, RecordingStatus } from "@/lib/adapters/audio-recorder";

export class FakeAudioRecorder implements AudioRecorder {
  private onStatus: ((status: RecordingStatus) => void) | null = null;

  get isRecording() {
    return this.onStatus !== null;
  }

  async startRecording(onStatus: (status: RecordingStatus) => void) {
    this.onStatus = onStatus;
    return {
      stop: async () => {
        this.onStatus = null;
        return { uri: "file:///take.m4a", name: "greeting.m4a", mime: "audio/mp4", sizeBytes: 1 };
      },
    };
  }

  emitStatus(durationSec: number, levelDb = -20) {
    this.onStatus?.({ durationSec, levelDb });
  }
}
