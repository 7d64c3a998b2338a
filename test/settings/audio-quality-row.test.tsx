import { act, screen } from "@testing-library/react-native";

import { AudioQualityRow } from "@/components/settings/audio-quality-row";
import { createCall } from "@/dev/fake-backend/call-factory";

import { renderScreen } from "../support/render";
import { pressButton } from "../support/user-actions";

async function renderRowAfterCall(encoding: string) {
  const { backend, services } = await renderScreen(<AudioQualityRow />);
  const { deviceSessionId } = services.session.store.getState();
  backend.router.handle("post", "/calls", ({ body }) => ({
    call: createCall({ id: body.callId, direction: "out", deviceSessionId }),
    sdpAnswer: `v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 96\r\na=rtpmap:96 ${encoding}`,
  }));
  await act(() => services.calls.startCall({ number: "102" }));
}

describe("the audio row", () => {
  it("names no negotiated codec before the first call", async () => {
    await renderScreen(<AudioQualityRow />);

    await pressButton(/Audio/);

    expect(await screen.findByText("Not known yet")).toBeOnTheScreen();
  });

  it.each([
    ["opus/48000/2", "Opus HD"],
    ["PCMA/8000", "G.711 A-law"],
  ])("shows a call that negotiated %s as %s", async (encoding, text) => {
    await renderRowAfterCall(encoding);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});
