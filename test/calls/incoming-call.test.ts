import { LOCAL_RING_TIMEOUT_MS } from "@/lib/calls/ring-timeout";

import {
  advanceTime,
  answerIncomingCall,
  createAppInCall,
  createIdleApp,
  getCalls,
  getEndedCall,
  OTHER_DEVICE_SESSION_ID,
  ringWithoutSocket,
} from "./support";

describe("a ringing call", () => {
  it.each([
    [{ remoteName: "Leo Park" }, "Leo Park"],
    [{ remoteName: null, remoteNumber: "+12025550143" }, "(202) 555-0143"],
    [{ remoteName: null, remoteNumber: null }, "Unknown caller"],
    [{ remoteName: "Leo Park", queueName: "Support" }, "Support: Leo Park"],
  ])("with %j shows as %s", async (fields, displayName) => {
    const app = await createIdleApp();

    app.backend.calls.ringUser(fields);

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ state: "ringing", displayName }]);
  });

  it("has a leg ready but captures nothing", async () => {
    const app = await createIdleApp();

    app.backend.calls.ringUser();
    await advanceTime();

    expect(app.adapters.webRtc.openPeerConnections).toHaveLength(1);
    expect(app.adapters.webRtc.capturedTracks).toEqual([]);
  });

  it.each([
    ["missed", "unanswered"],
    ["declined", "declined_elsewhere"],
    ["answered_elsewhere", "answered_elsewhere"],
  ] as const)("that ends as %s is logged by the system as %s", async (endReason, systemReason) => {
    const app = await createIdleApp();
    const { id } = app.backend.calls.ringUser();

    app.backend.calls.endCall(id, endReason);

    expect(app.adapters.systemCallUi.endReasons.get(id)).toBe(systemReason);
  });

  it("stops when another device answers", async () => {
    const app = await createIdleApp();
    const { id } = app.backend.calls.ringUser();

    app.backend.calls.connectCall(id, { deviceSessionId: OTHER_DEVICE_SESSION_ID });

    expect(app.adapters.systemCallUi.endReasons.get(id)).toBe("answered_elsewhere");
  });

  it("stops by itself when the server has become unreachable", async () => {
    const app = await createIdleApp();
    app.backend.calls.ringUser();
    app.setOnline(false);

    await advanceTime(LOCAL_RING_TIMEOUT_MS);

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("is found after a socket gap", async () => {
    const app = await createIdleApp();
    app.setOnline(false);
    const { id } = app.backend.calls.ringUser();

    app.setOnline(true);
    await advanceTime();

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ callId: id, state: "ringing" }]);
  });

  it.each([
    ["end", "declined"],
    ["refuse", "missed"],
  ] as const)("ends on the system's %s event as %s", async (type, endReason) => {
    const app = await createIdleApp();
    const { id } = app.backend.calls.ringUser();

    app.adapters.systemCallUi.emit({ type, callId: id });
    await advanceTime();

    expect(app.backend.calls.getCall(id).endReason).toBe(endReason);
  });
});

describe("answering", () => {
  it("sends the answer request and no other", async () => {
    const app = await createAppInCall();

    expect(app.backend.router.requests).toMatchObject([{ route: "/calls/{call_id}/answer" }]);
  });

  it("brings the app forward", async () => {
    const app = await createAppInCall();

    expect(app.adapters.systemCallUi.foregroundRequestCount).toBe(1);
  });

  it("in the app stops the system's ringing, and ignores the echo", async () => {
    const app = await createIdleApp();
    const { id } = app.backend.calls.ringUser();

    await app.services.calls.answerCall(id);

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ state: "connected" }]);
    expect(app.backend.router.requests).toHaveLength(1);
  });

  it("a second call holds the first", async () => {
    const app = await createAppInCall();

    await answerIncomingCall(app);

    expect(getCalls(app).map(({ state }) => state)).toEqual(["held", "connected"]);
    expect(app.adapters.systemCallUi.calls.map(({ isHeld }) => isHeld)).toEqual([true, false]);
  });

  it("at the same time as another device ends as answered elsewhere", async () => {
    const app = await createIdleApp();
    const { id } = app.backend.calls.ringUser();
    app.socket.isDroppingFrames = true;
    app.backend.calls.connectCall(id, { deviceSessionId: OTHER_DEVICE_SESSION_ID });

    await app.services.calls.answerCall(id);

    expect(getEndedCall(app)?.endReason).toBe("answered_elsewhere");
    expect(app.backend.calls.getCall(id).state).toBe("connected");
  });

  it("while the caller hangs up releases the microphone", async () => {
    const app = await createIdleApp();
    const callId = ringWithoutSocket(app);
    app.backend.calls.endCall(callId, "missed");

    app.adapters.systemCallUi.emit({ type: "answer", callId });
    await advanceTime();

    expect(getEndedCall(app)?.endReason).toBe("remote_hung_up");
    expect(app.adapters.webRtc.capturedTracks).toEqual([]);
  });

  it("on the lock screen without the microphone ends the call with an alert", async () => {
    const app = await createIdleApp({
      arrange({ adapters }) {
        adapters.permissions.statuses.microphone = "undetermined";
        adapters.appLifecycle.setForeground(false);
      },
    });

    const callId = await answerIncomingCall(app);

    expect(app.backend.calls.getCall(callId).endReason).toBe("missed");
    expect(app.adapters.notifications.shownAlerts).toMatchObject([
      { body: expect.stringContaining("needs the microphone") },
    ]);
  });
});

describe("server events", () => {
  it("do not replace a newer version of the call", async () => {
    const app = await createAppInCall();
    const connectedCall = app.backend.calls.getCall(app.callId);
    await app.services.calls.holdCall(app.callId);

    app.socket.emit({ type: "call.updated", call: connectedCall });

    expect(getCalls(app)[0].state).toBe("held");
  });

  it("about a call on another device show nothing", async () => {
    const app = await createIdleApp();

    app.backend.calls.ringUser({ direction: "out", deviceSessionId: OTHER_DEVICE_SESSION_ID });

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("that were lost with the socket are made up for", async () => {
    const app = await createAppInCall();
    app.socket.disconnect();
    app.backend.calls.endCall(app.callId, "remote_hung_up");

    await advanceTime(1_000);

    expect(getEndedCall(app)?.endReason).toBe("remote_hung_up");
  });
});
