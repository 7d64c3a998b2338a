import { ATTEMPT_TIMEOUT_MS, RECONNECT_TIMEOUT_MS } from "@/lib/calls/media/connection-watchdog";

import {
  advanceTime,
  createAppInCall,
  createIdleApp,
  getCalls,
  getEndedCall,
  getMediaStatus,
} from "./support";

const MEDIA_ROUTE = "/calls/{call_id}/media";

const changeNetwork = (app) => app.adapters.networkStatus.setState({ type: "cellular" });
const dropMedia = (app) =>
  app.adapters.webRtc.openPeerConnections[0].setConnectionState("disconnected");

describe.each([
  ["a network change", changeNetwork],
  ["a disconnected leg", dropMedia],
])("%s", (_name, interruptCall) => {
  it("shows the call as reconnecting", async () => {
    const app = await createAppInCall();

    interruptCall(app);

    expect(getMediaStatus(app, app.callId)).toBe("reconnecting");
  });

  it("replaces the leg", async () => {
    const app = await createAppInCall();

    interruptCall(app);
    await advanceTime();

    const states = app.adapters.webRtc.peerConnections.map((peer) => peer.connectionState);
    expect(states).toEqual(["closed", "connected"]);
    expect(getMediaStatus(app, app.callId)).toBe("connected");
  });
});

describe("a handoff", () => {
  it("keeps the microphone muted", async () => {
    const app = await createAppInCall();
    app.services.calls.setMuted(app.callId, true);

    changeNetwork(app);
    await advanceTime();

    expect(app.adapters.webRtc.openPeerConnections[0].sentTracks.audio?.enabled).toBe(false);
  });

  it("repeats its request until the new network works, without the socket", async () => {
    const app = await createAppInCall();
    app.socket.isRefusing = true;
    app.backend.router.failNext("post", MEDIA_ROUTE, "network", 5);

    changeNetwork(app);
    await advanceTime(1_500);

    expect(getMediaStatus(app, app.callId)).toBe("connected");
  });

  it("abandons a request that hangs on the old network", async () => {
    const app = await createAppInCall();
    const hang = jest.fn().mockReturnValueOnce(new Promise(() => {}));
    app.backend.router.handle("post", MEDIA_ROUTE, async () => {
      await hang();
      return { call: app.backend.calls.getCall(app.callId), sdpAnswer: "v=0" };
    });

    changeNetwork(app);
    await advanceTime(ATTEMPT_TIMEOUT_MS);

    expect(getMediaStatus(app, app.callId)).toBe("connected");
    expect(app.adapters.webRtc.openPeerConnections).toHaveLength(1);
  });

  it("is still trying just before the limit", async () => {
    const app = await createAppInCall();
    app.adapters.webRtc.canConnect = false;

    dropMedia(app);
    await advanceTime(RECONNECT_TIMEOUT_MS - 1);

    expect(getMediaStatus(app, app.callId)).toBe("reconnecting");
  });

  it("fails the call on both sides at the limit", async () => {
    const app = await createAppInCall();
    app.adapters.webRtc.canConnect = false;

    dropMedia(app);
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(app.adapters.systemCallUi.endReasons.get(app.callId)).toBe("failed");
    expect(app.backend.calls.getCall(app.callId).endReason).toBe("media_timeout");
  });

  it("keeps a call whose old leg still works when the limit passes", async () => {
    const app = await createAppInCall();
    app.backend.router.failNext("post", MEDIA_ROUTE, "network", 1_000);

    changeNetwork(app);
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(getMediaStatus(app, app.callId)).toBe("connected");
  });

  it("learns from the refusal that the other party has hung up", async () => {
    const app = await createAppInCall();
    app.socket.isDroppingFrames = true;
    app.backend.calls.endCall(app.callId, "remote_hung_up");

    dropMedia(app);
    await advanceTime();

    expect(getEndedCall(app)?.endReason).toBe("remote_hung_up");
  });

  it("during ringing discards the prepared offer", async () => {
    const app = await createIdleApp();
    const { id } = app.backend.calls.ringUser();

    changeNetwork(app);
    await app.services.calls.answerCall(id);

    const states = app.adapters.webRtc.peerConnections.map((peer) => peer.connectionState);
    expect(states).toEqual(["closed", "connected"]);
  });
});

describe("a call whose media flows", () => {
  it("continues when timers that were frozen for five minutes fire at once", async () => {
    const app = await createAppInCall();

    jest.setSystemTime(Date.now() + 300_000);
    jest.runOnlyPendingTimers();
    await advanceTime();

    expect(getCalls(app)).toMatchObject([{ state: "connected" }]);
  });

  it("continues for five minutes without the socket", async () => {
    const app = await createAppInCall();
    app.socket.isRefusing = true;
    app.socket.disconnect();

    await advanceTime(300_000);

    expect(getCalls(app)).toMatchObject([{ state: "connected" }]);
  });
});
