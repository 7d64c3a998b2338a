import { waitFor } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createAudioPlayback } from "@/native/audio-playback";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const PAUSED = { isLoaded: true, playing: false, duration: 8, currentTime: 3, error: null };
const AT_END = { ...PAUSED, currentTime: 8 };
const FINISHED = { ...AT_END, didJustFinish: true };
const UNLOADED = { ...PAUSED, isLoaded: false };

/** Emits `statuses` from expo-audio's player, and returns the last state that the adapter reports. */
function getStateAfter(statuses) {
  const nativePlayer = { addListener: jest.fn(), pause: jest.fn() };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const handleStatus = jest.fn();
  createAudioPlayback({}).createPlayer({ url: "file:///voicemail.m4a" }, handleStatus);
  const [, emitStatus] = nativePlayer.addListener.mock.lastCall;
  statuses.forEach((status) => emitStatus(status));
  return handleStatus.mock.lastCall[0].state;
}

it("stays failed when a status without the error follows", () => {
  expect(getStateAfter([{ ...UNLOADED, error: "Source error" }, UNLOADED])).toBe("failed");
});

it("stays finished when another status at the end follows", () => {
  expect(getStateAfter([FINISHED, AT_END])).toBe("finished");
});

it("is paused after a seek from the end", () => {
  expect(getStateAfter([FINISHED, PAUSED])).toBe("paused");
});

it("keeps playing while Android buffers after a seek", () => {
  expect(getStateAfter([{ ...UNLOADED, playing: true }])).toBe("playing");
});

it("selects an audio mode that continues when the screen locks", async () => {
  createAudioPlayer.mockReturnValue({ addListener: jest.fn(), play: jest.fn() });
  const playback = createAudioPlayback({ listCallIds: async () => [] });

  playback.createPlayer({ url: "file:///voicemail.m4a" }, jest.fn()).play();

  const expectedMode = expect.objectContaining({ shouldPlayInBackground: true });
  await waitFor(() => expect(setAudioModeAsync).toHaveBeenCalledWith(expectedMode));
});
