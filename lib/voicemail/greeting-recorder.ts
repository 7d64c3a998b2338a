import { createStore } from "zustand/vanilla";

import type { Adapters } from "@/lib/adapters/adapters";
import type { FileDescription } from "@/lib/adapters/attachment-files";
import type { Recording, RecordingStatus } from "@/lib/adapters/audio-recorder";

export const MAX_GREETING_SEC = 120;
const LEVEL_COUNT = 36;
/** The next draft replaces one that a killed app left behind. iOS needs the extension to play it. */
export const DRAFT_FILE_ID = "greeting-draft.m4a";

const LEVEL_FLOOR_DB = -55;

export interface GreetingDraft extends FileDescription {
  /** The same in every attempt to save this draft, so that the server stores it once. */
  greetingId: string;
  uri: string;
}

export interface RecorderState {
  phase: "idle" | "starting" | "recording" | "stopping" | "recorded" | "failed";
  durationSec: number;
  /** The most recent input levels, from 0 to 1, oldest first. */
  levels: number[];
  draft: GreetingDraft | null;
}

const INITIAL_STATE: RecorderState = {
  phase: "idle",
  durationSec: 0,
  levels: Array<number>(LEVEL_COUNT).fill(0),
  draft: null,
};

/** Records one draft at a time, and stops by itself at `MAX_GREETING_SEC`. */
export function createGreetingRecorder({ audioRecorder, attachmentFiles, randomSource }: Adapters) {
  const store = createStore<RecorderState>(() => INITIAL_STATE);
  let recording: Promise<Recording> | null = null;

  function handleStatus({ durationSec, levelDb }: RecordingStatus) {
    const level = Math.min(1, Math.max(0, 1 - levelDb / LEVEL_FLOOR_DB));
    store.setState(({ levels }) => ({
      durationSec: Math.min(durationSec, MAX_GREETING_SEC),
      levels: [...levels.slice(1), level],
    }));
    if (durationSec >= MAX_GREETING_SEC) void stopRecording();
  }

  async function startRecording() {
    if (recording) return;
    store.setState({ ...INITIAL_STATE, phase: "starting" });
    try {
      recording = audioRecorder.startRecording(handleStatus);
      await recording;
      if (store.getState().phase === "starting") store.setState({ phase: "recording" });
    } catch {
      recording = null;
      store.setState({ phase: "failed" });
    }
  }

  async function stopRecording() {
    const stoppedRecording = recording;
    if (!stoppedRecording) return;
    recording = null;
    store.setState({ phase: "stopping" });
    try {
      const file = await (await stoppedRecording).stop();
      await attachmentFiles.deleteFile(DRAFT_FILE_ID);
      await attachmentFiles.storeFile(DRAFT_FILE_ID, file);
      const uri = attachmentFiles.getUri(DRAFT_FILE_ID);
      const draft = { ...file, uri, greetingId: randomSource.createUuid() };
      store.setState({ phase: "recorded", draft });
    } catch {
      store.setState({ phase: "failed" });
    }
  }

  async function discardDraft() {
    await stopRecording();
    store.setState(INITIAL_STATE);
    await attachmentFiles.deleteFile(DRAFT_FILE_ID);
  }

  return { store, startRecording, stopRecording, discardDraft };
}
