import { FakeApiError } from "@/dev/fake-backend/router";

import { advanceTime, createIdleApp, getCalls, getEndedCall } from "./support";

async function startCall(app, options = {}) {
  await app.services.calls.startCall({ number: "102", ...options });
  await advanceTime();
  return getCalls(app)[0]?.id;
}

const getStartRequests = (app) => app.backend.router.getRequests("post", "/calls");

describe("starting a call", () => {
  it("sends the number in E.164 with the chosen caller ID", async () => {
    const app = await createIdleApp();

    await startCall(app, { number: "(202) 555-0143", callerId: "+12025550101" });

    expect(getStartRequests(app)).toMatchObject([
      { body: { target: "+12025550143", callerId: "+12025550101" } },
    ]);
  });

  it("sends the offer although ICE gathering never completes", async () => {
    const app = await createIdleApp();

    await startCall(app);

    expect(getStartRequests(app)).toMatchObject([
      { body: { sdpOffer: "v=0\r\nm=audio\r\na=sendrecv" } },
    ]);
  });

  it("sends the microphone's audio", async () => {
    const app = await createIdleApp();

    await startCall(app);

    expect(app.adapters.webRtc.peerConnections[0].sentTracks.audio).toMatchObject({
      id: "microphone",
      enabled: true,
    });
  });

  it("shows the call as connected on the system's screen when the other party answers", async () => {
    const app = await createIdleApp();
    const callId = await startCall(app);

    app.backend.calls.connectCall(callId);

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ callId, state: "connected" }]);
  });

  it("dials once for a double tap", async () => {
    const app = await createIdleApp();

    await Promise.all([startCall(app), startCall(app)]);

    expect(getStartRequests(app)).toHaveLength(1);
  });

  it("repeats a request whose response was lost", async () => {
    const app = await createIdleApp();
    app.backend.router.failNext("post", "/calls", "lost_response");

    await startCall(app);

    expect(app.adapters.webRtc.openPeerConnections).toMatchObject([
      { connectionState: "connected" },
    ]);
  });

  it("uses the stored TURN credentials", async () => {
    const iceServers = [{ urls: ["turn:turn.example.com"], username: "1:a", credential: "b" }];
    const app = await createIdleApp({
      arrange: ({ backend }) => (backend.calls.iceServers = iceServers),
    });

    await startCall(app);

    expect(app.adapters.webRtc.peerConnections[0].iceServers).toEqual(iceServers);
  });
});

describe("an emergency number", () => {
  it.each([true, false])("goes to the phone's dialer when isOnline is %s", async (isOnline) => {
    const app = await createIdleApp();
    app.setOnline(isOnline);

    await startCall(app, { number: "911" });

    expect(app.adapters.links.dialedNumbers).toEqual(["911"]);
    expect(getStartRequests(app)).toEqual([]);
  });

  it("goes to the phone's dialer when only the server recognizes it", async () => {
    const app = await createIdleApp();
    app.backend.router.failNext("post", "/calls", new FakeApiError(422, "emergency_number"));

    await startCall(app, { number: "1234" });

    expect(app.adapters.links.dialedNumbers).toEqual(["1234"]);
  });
});

describe("a call that cannot start", () => {
  it("rejects an invalid number", async () => {
    const app = await createIdleApp();

    await expect(startCall(app, { number: "abc" })).rejects.toMatchObject({
      code: "invalid_number",
    });
  });

  it("rejects while offline", async () => {
    const app = await createIdleApp();
    app.setOnline(false);

    await expect(startCall(app)).rejects.toMatchObject({ code: "offline" });
  });

  it("rejects without the microphone permission", async () => {
    const app = await createIdleApp({
      arrange: ({ adapters }) => (adapters.permissions.statuses.microphone = "denied"),
    });

    await expect(startCall(app)).rejects.toMatchObject({ code: "microphone_denied" });
  });

  it("ends with the server's error", async () => {
    const app = await createIdleApp();
    app.backend.router.failNext("post", "/calls", new FakeApiError(404, "unknown_number"));

    await startCall(app);

    expect(getEndedCall(app)).toMatchObject({ error: { code: "unknown_number" } });
    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("ends on the server too when the microphone fails to start", async () => {
    const app = await createIdleApp();
    app.adapters.webRtc.canCapture = false;

    await startCall(app);

    const endedCall = getEndedCall(app);
    expect(endedCall.error).toMatchObject({ code: "microphone_unavailable" });
    expect(app.backend.calls.getCall(endedCall.id).state).toBe("ended");
  });
});

describe("hanging up", () => {
  it("releases the microphone and the peer connection", async () => {
    const app = await createIdleApp();

    await app.services.calls.hangUpCall(await startCall(app));

    expect(app.adapters.webRtc.capturedTracks).toEqual([]);
    expect(app.adapters.webRtc.openPeerConnections).toEqual([]);
  });

  it("ends a call whose start request was still in flight", async () => {
    const app = await createIdleApp();
    await app.services.calls.startCall({ number: "102" });
    const callId = getCalls(app)[0].id;

    void app.services.calls.hangUpCall(callId);
    await advanceTime();

    expect(app.backend.calls.getCall(callId).endReason).toBe("hung_up");
  });

  it("reaches the server when the network returns", async () => {
    const app = await createIdleApp();
    const callId = await startCall(app);
    app.setOnline(false);
    await app.services.calls.hangUpCall(callId);

    app.setOnline(true);
    await advanceTime();

    expect(app.backend.calls.getCall(callId).endReason).toBe("hung_up");
  });

  it("happens before a sign-out", async () => {
    const app = await createIdleApp();
    const callId = await startCall(app);

    await app.services.session.signOut();

    expect(app.backend.calls.getCall(callId).endReason).toBe("hung_up");
  });
});
