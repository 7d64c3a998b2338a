import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { RecordingPlayer } from "@/components/call-history/recording-player";

import { renderScreen } from "../support/render";
import { pressButton } from "../support/user-actions";

async function renderPlayer(status) {
  const { adapters, backend, setOnline } = await renderScreen(
    <RecordingPlayer fileKey="recording-key" />,
  );
  const { players } = adapters.audioPlayback;
  await waitFor(() => expect(players).toHaveLength(1));
  act(() => players[0].emitStatus({ durationSec: 90, ...status }));
  return { backend, setOnline, players, player: players[0] };
}

describe("the recording player", () => {
  it("seeks to where the scrubber is released", async () => {
    await renderPlayer({ state: "paused" });

    fireEvent(screen.getByLabelText("Playback position"), "slidingComplete", 30);

    expect(await screen.findByText("−1:00")).toBeOnTheScreen();
  });

  it("plays from the start after it has finished", async () => {
    const { player } = await renderPlayer({ state: "finished", positionSec: 90 });

    await pressButton("Play recording");

    await waitFor(() => expect(player.status).toMatchObject({ state: "playing", positionSec: 0 }));
  });

  it("pauses when a call rings", async () => {
    const { backend, player } = await renderPlayer({ state: "playing" });

    backend.calls.ringUser();

    await waitFor(() => expect(player.status.state).toBe("paused"));
  });

  it("says that a recording that failed to load needs a connection", async () => {
    const { setOnline } = await renderPlayer({ state: "failed" });

    act(() => setOnline(false));

    expect(screen.getByText("Available when you’re online")).toBeOnTheScreen();
  });

  it("loads again on Retry", async () => {
    const { players } = await renderPlayer({ state: "failed" });

    await pressButton("Retry");

    await waitFor(() => expect(players).toHaveLength(2));
  });
});
