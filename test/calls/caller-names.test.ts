import {
  advanceTime,
  createCallPush,
  createIdleApp,
  ringWithoutSocket,
  showSystemCall,
} from "./support";

const CONTACT = { localId: "1", name: "Mom", numbers: ["202.555.0143"] };
const CALLER = { remoteNumber: "+12025550143", remoteName: "WIRELESS", remoteUserId: null };

describe("a call that native code has already shown", () => {
  it("gets the name of the device contact", async () => {
    const app = await createIdleApp({
      arrange: ({ adapters }) => (adapters.contacts.contacts = [CONTACT]),
    });
    const callId = ringWithoutSocket(app, CALLER);
    const push = { from: CALLER.remoteNumber, callerName: CALLER.remoteName };
    showSystemCall(app, callId);

    app.adapters.pushGateway.emitIncomingCall(createCallPush(app, callId, push));
    await advanceTime();

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ displayName: "Mom" }]);
  });

  it("gets the queue's name from the socket", async () => {
    const app = await createIdleApp();
    const callId = ringWithoutSocket(app, { ...CALLER, queueName: "Support" });
    showSystemCall(app, callId);
    app.socket.isDroppingFrames = false;

    app.socket.emit({ type: "call.updated", call: app.backend.calls.getCall(callId) });

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ displayName: "Support: WIRELESS" }]);
  });

  it("is renamed when the device contacts finish loading", async () => {
    const app = await createIdleApp();
    app.backend.calls.ringUser(CALLER);
    app.adapters.contacts.contacts = [CONTACT];

    await app.services.directory.deviceContacts.reloadContacts();

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ displayName: "Mom" }]);
  });
});
