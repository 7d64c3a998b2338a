import {
  advanceTime,
  createCallPush,
  createIdleApp,
  getCalls,
  interruptSocket,
  ringWithoutSocket,
  showSystemCall,
} from "./support";

const FIVE_MINUTES_MS = 300_000;

const createLateTime = () => new Date(Date.now() - FIVE_MINUTES_MS).toISOString();

/** Delivers a push as iOS does, with the call already on the system's screen. */
async function deliverPush(app, callId, overrides = {}) {
  showSystemCall(app, callId);
  app.adapters.pushGateway.emitIncomingCall(createCallPush(app, callId, overrides));
  await advanceTime();
}

describe("a call push", () => {
  it("rings without the socket", async () => {
    const app = await createIdleApp();
    const callId = ringWithoutSocket(app);

    app.adapters.pushGateway.emitIncomingCall(createCallPush(app, callId));
    await advanceTime();

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ callId, displayName: "Leo Park" }]);
  });

  it.each([
    ["push", "socket"],
    ["socket", "push"],
    ["push", "push"],
  ])("makes one call that survives answering, for a %s and then a %s", async (...sources) => {
    const app = await createIdleApp();
    const callId = ringWithoutSocket(app);
    const call = app.backend.calls.getCall(callId);
    app.socket.isDroppingFrames = false;

    for (const source of sources) {
      if (source === "push") await deliverPush(app, callId);
      else app.socket.emit({ type: "call.updated", call });
    }
    await app.services.calls.answerCall(callId);

    expect(getCalls(app)).toMatchObject([{ id: callId, state: "connected" }]);
  });

  it("reconnects the socket, so that the caller's cancel stops the ringing", async () => {
    const app = await createIdleApp();
    await interruptSocket(app);
    const { id } = app.backend.calls.ringUser();
    await deliverPush(app, id);

    app.backend.calls.endCall(id, "missed");

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("leaves an answered call connected", async () => {
    const app = await createIdleApp();
    const { id } = app.backend.calls.ringUser();
    await app.services.calls.answerCall(id);

    await deliverPush(app, id);

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ callId: id, state: "connected" }]);
  });

  it("rings when only the phone's clock makes it look late", async () => {
    const app = await createIdleApp();
    const callId = ringWithoutSocket(app);

    await deliverPush(app, callId, { sentAt: createLateTime() });

    expect(getCalls(app)).toMatchObject([{ id: callId, state: "ringing" }]);
  });
});

describe("the system's call ends for a push", () => {
  it.each([true, false])("whose caller has canceled, if isDroppingFrames is %s", async (value) => {
    const app = await createIdleApp();
    app.socket.isDroppingFrames = value;
    const { id } = app.backend.calls.ringUser();
    app.backend.calls.endCall(id, "missed");

    await deliverPush(app, id);

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("that is five minutes late, also when the server is unreachable", async () => {
    const app = await createIdleApp();
    app.backend.router.failNext("get", "/calls/{call_id}", "timeout");

    await deliverPush(app, crypto.randomUUID(), { sentAt: createLateTime() });

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("for a call that the server does not know", async () => {
    const app = await createIdleApp();

    await deliverPush(app, crypto.randomUUID());

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("for another user", async () => {
    const app = await createIdleApp();

    await deliverPush(app, ringWithoutSocket(app), { userId: crypto.randomUUID() });

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("after a sign-out", async () => {
    const app = await createIdleApp();
    await app.services.session.signOut();

    await deliverPush(app, crypto.randomUUID());

    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it.each([null, "text", {}, { type: "incoming_call", callId: 7 }])(
    "that is %j",
    async (payload) => {
      const app = await createIdleApp();
      showSystemCall(app, crypto.randomUUID());

      app.adapters.pushGateway.emitIncomingCall(payload);
      await advanceTime();

      expect(app.adapters.systemCallUi.calls).toEqual([]);
    },
  );
});
