import { restartTestApp } from "../support/test-app";
import {
  advanceTime,
  createAppInCall,
  createCallPush,
  createIdleApp,
  getCalls,
  interruptSocket,
  ringWithoutSocket,
  showSystemCall,
} from "./support";

/** Starts the app with a push and the user's `actions` queued, and with no socket. */
async function startByPush(actions: ("answer" | "end")[]) {
  const previousApp = await createIdleApp();
  const callId = ringWithoutSocket(previousApp);
  const app = restartTestApp(previousApp, (phone) => {
    phone.socket.isRefusing = true;
    showSystemCall(phone, callId);
    phone.adapters.pushGateway.emitIncomingCall(createCallPush(previousApp, callId));
    for (const type of actions) phone.adapters.systemCallUi.emit({ type, callId });
  });
  await advanceTime();
  return { ...app, callId };
}

const getCallRoutes = (app) =>
  app.backend.router.requests.map(({ route }) => route).filter((route) => route.includes("call"));

describe("a start by a push", () => {
  it("sends one answer request, and no other call request, for a queued Answer", async () => {
    const app = await startByPush(["answer"]);

    expect(getCallRoutes(app)).toEqual(["/calls/{call_id}/answer"]);
    expect(getCalls(app)).toMatchObject([{ state: "connected", remoteName: "Leo Park" }]);
  });

  it("sends no answer request when End is queued too", async () => {
    const app = await startByPush(["answer", "end"]);

    expect(getCallRoutes(app)).toEqual(["/calls/{call_id}/decline"]);
    expect(app.adapters.webRtc.capturedTracks).toEqual([]);
  });

  it("records a queued Decline", async () => {
    const app = await startByPush(["end"]);

    expect(app.backend.calls.getCall(app.callId).endReason).toBe("declined");
  });

  it("does not ring again for a call that the user has declined", async () => {
    const app = await startByPush(["end"]);

    expect(app.adapters.systemCallUi.endReasons.has(app.callId)).toBe(false);
  });
});

describe("a call back from the system's recents", () => {
  it("places one call after the session is restored", async () => {
    const app = restartTestApp(await createIdleApp(), ({ adapters }) =>
      adapters.systemCallUi.emit({ type: "call_back", number: "202-555-0143", callId: null }),
    );

    await advanceTime();

    expect(app.backend.router.getRequests("post", "/calls")).toMatchObject([
      { body: { target: "+12025550143" } },
    ]);
  });

  it("uses the call that the system has created", async () => {
    const app = await createIdleApp();
    const callId = crypto.randomUUID();

    app.adapters.systemCallUi.emit({ type: "call_back", number: "102", callId });
    await advanceTime();

    expect(getCalls(app)).toMatchObject([{ id: callId }]);
  });

  it("is placed although the socket failed while the app was in the background", async () => {
    const app = await createIdleApp();
    await interruptSocket(app);

    app.adapters.systemCallUi.emit({ type: "call_back", number: "102", callId: null });
    await advanceTime();

    expect(getCalls(app)).toHaveLength(1);
  });

  it("ends the system's call when no user is signed in", async () => {
    const app = await createIdleApp({ status: "signed_out" });
    const callId = crypto.randomUUID();
    showSystemCall(app, callId);

    app.adapters.systemCallUi.emit({ type: "call_back", number: "102", callId });
    await advanceTime();

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });
});

describe("a restart", () => {
  it("ends a system call that the server does not know", async () => {
    const app = restartTestApp(await createIdleApp(), (phone) =>
      showSystemCall(phone, crypto.randomUUID()),
    );

    await advanceTime();

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("continues a live system call on a new media leg", async () => {
    const previousApp = await createAppInCall();
    const app = restartTestApp(previousApp, (phone) => showSystemCall(phone, previousApp.callId));

    await advanceTime();

    expect(getCalls(app)).toMatchObject([{ id: previousApp.callId, state: "connected" }]);
    expect(app.adapters.webRtc.openPeerConnections).toMatchObject([
      { connectionState: "connected", sentTracks: { audio: { id: "microphone" } } },
    ]);
  });

  it("hangs up a live call that the system no longer has", async () => {
    const previousApp = await createAppInCall();
    const app = restartTestApp(previousApp);

    await advanceTime();

    expect(app.backend.calls.getCall(previousApp.callId).state).toBe("ended");
    expect(app.adapters.webRtc.capturedTracks).toEqual([]);
  });
});
