import { FakeApiError } from "@/dev/fake-backend/router";

import type { TestApp, TestAppOptions } from "../support/test-app";
import { advanceTime, createIdleApp, getCalls, getMediaStatus } from "./support";

const PREPARE_ROUTE = "/calls/{call_id}/prepared-leg";
const PREPARED_ANSWER_ROUTE = "/calls/{call_id}/prepared-leg/answer";
const ANSWER_ROUTE = "/calls/{call_id}/answer";

type RingingApp = TestApp & { callId: string };

async function createRingingApp(arrange?: TestAppOptions["arrange"]): Promise<RingingApp> {
  const app = await createIdleApp({ arrange });
  const callId = app.backend.calls.ringUser().id;
  await advanceTime();
  app.backend.router.requests.length = 0;
  return { ...app, callId };
}

async function answerCall({ adapters, callId }: RingingApp) {
  adapters.systemCallUi.emit({ type: "answer", callId });
  await advanceTime();
}

const getRoutes = ({ backend }: TestApp) => backend.router.requests.map(({ route }) => route);

function describeLeg(direction: string, audio: object | null) {
  const description = { sdp: expect.stringContaining(`a=${direction}`) };
  return {
    connectionState: "connected",
    localDescription: description,
    remoteDescription: description,
    sentTracks: { audio },
  };
}

const ACTIVE_LEG = describeLeg("sendrecv", { id: "microphone" });

describe("while a call rings", () => {
  it("its leg connects with inactive audio and no track", async () => {
    const app = await createRingingApp();

    expect(app.adapters.webRtc.openPeerConnections).toMatchObject([describeLeg("inactive", null)]);
  });

  it("a network change replaces the leg", async () => {
    const app = await createRingingApp();

    app.adapters.networkStatus.setState({ type: "cellular" });
    await advanceTime();

    expect(app.adapters.webRtc.peerConnections).toMatchObject([
      { connectionState: "closed" },
      describeLeg("inactive", null),
    ]);
  });

  it("the caller's hang-up closes the leg", async () => {
    const app = await createRingingApp();

    app.backend.calls.endCall(app.callId, "missed");

    expect(app.adapters.webRtc.openPeerConnections).toEqual([]);
  });
});

describe("Answer with a connected leg", () => {
  it("sends one request, which names that leg", async () => {
    const app = await createRingingApp();

    await answerCall(app);

    expect(app.backend.router.requests).toMatchObject([
      { route: PREPARED_ANSWER_ROUTE, body: { legId: "leg-1" } },
    ]);
  });

  it("activates the audio of that leg", async () => {
    const app = await createRingingApp();

    await answerCall(app);

    expect(app.adapters.webRtc.peerConnections).toMatchObject([ACTIVE_LEG]);
    expect(getMediaStatus(app, app.callId)).toBe("connected");
  });

  it.each([
    ["is refused", new FakeApiError(409, "invalid_call_state")],
    ["loses its response", "lost_response"],
  ] as const)("connects a new leg if the request %s", async (_, failure) => {
    const app = await createRingingApp();
    app.backend.router.failNext("post", PREPARED_ANSWER_ROUTE, failure);

    await answerCall(app);

    expect(getRoutes(app)).toEqual([PREPARED_ANSWER_ROUTE, ANSWER_ROUTE]);
    expect(app.adapters.webRtc.openPeerConnections).toMatchObject([ACTIVE_LEG]);
  });

  it("leaves the leg inactive without the microphone permission", async () => {
    const app = await createRingingApp(({ adapters }) => {
      adapters.permissions.statuses.microphone = "undetermined";
      adapters.appLifecycle.setForeground(false);
    });

    await answerCall(app);

    expect(app.adapters.webRtc.peerConnections).toMatchObject([
      { ...describeLeg("inactive", null), connectionState: "closed" },
    ]);
  });
});

describe("Answer sends a new offer", () => {
  it.each(["connecting", "disconnected"])("if the leg is %s", async (connectionState) => {
    const app = await createRingingApp();
    app.adapters.webRtc.peerConnections[0].setConnectionState(connectionState);

    await answerCall(app);

    expect(getRoutes(app)).toEqual([ANSWER_ROUTE]);
    expect(app.adapters.webRtc.openPeerConnections).toMatchObject([ACTIVE_LEG]);
  });

  it("if preparing the leg has failed", async () => {
    const app = await createRingingApp(({ backend }) =>
      backend.router.failNext("post", PREPARE_ROUTE, "network"),
    );

    await answerCall(app);

    expect(getCalls(app)).toMatchObject([{ state: "connected" }]);
  });

  it("without waiting for a leg that is being prepared", async () => {
    const app = await createRingingApp(({ backend }) =>
      backend.router.handle("post", PREPARE_ROUTE, () => new Promise(() => {})),
    );

    await answerCall(app);

    expect(app.adapters.webRtc.openPeerConnections).toMatchObject([ACTIVE_LEG]);
  });
});
