import { waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";
import { createMe } from "@/dev/fake-backend/factories";
import { PUBLISH_DELAY_MS } from "@/lib/coalesced-publisher";
import { MAX_COMMAND_AGE_MS } from "@/lib/watch/run-watch-command";

import { getCalls, interruptSocket } from "../calls/support";
import { createTestApp } from "../support/test-app";
import commands from "./fixtures/commands.json";
import replies from "./fixtures/replies.json";

const { user, favorites, call } = replies.incomingCallUpdate.state;
const { callId } = call;
const colleagueId = favorites[0].id;

const getWatch = (app) => app.adapters.watchLink.store.getState();
const getServerCall = (app) => app.backend.calls.getCall(callId);

/** Sends the fixture of `type`, as if it had just been sent. */
function sendCommand(app, type, overrides = {}) {
  const command = commands.find((fixture) => fixture.type === type);
  return app.adapters.watchLink.sendCommand({ ...command, sentAt: Date.now(), ...overrides });
}

async function createAppWithWatch() {
  const app = await createTestApp({
    arrange({ backend }) {
      backend.auth.me = createMe({
        account: { id: user.id },
        extension: { displayName: user.name },
      });
      backend.directory.colleagues = [
        createColleague({
          id: colleagueId,
          name: "Ben Ortiz",
          presence: "on_call",
          isFavorite: true,
        }),
        createColleague({ extension: "103" }),
      ];
    },
  });
  await waitFor(() => expect(getWatch(app).state.favorites).toHaveLength(1));
  return app;
}

async function createRingingApp(callFields = {}) {
  const app = await createAppWithWatch();
  app.backend.calls.ringUser({ id: callId, ...callFields });
  await waitFor(() => expect(getCalls(app)).toHaveLength(1));
  return app;
}

async function createConnectedApp() {
  const app = await createRingingApp();
  await app.services.calls.answerCall(callId);
  return app;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe("state", () => {
  it("matches the fixture while a call rings", async () => {
    const app = await createRingingApp();
    expect(getWatch(app).state).toEqual(replies.incomingCallUpdate.state);
  });

  it("is cleared on sign-out", async () => {
    const app = await createAppWithWatch();
    await app.services.session.signOut();
    expect(getWatch(app).state).toEqual(replies.signedOutError.state);
  });

  it("does not name a caller from the device contacts", async () => {
    const app = await createRingingApp({ remoteNumber: "+12025550143", remoteName: null });
    app.adapters.contacts.contacts = [{ localId: "1", name: "Mom", numbers: ["202 555 0143"] }];
    await app.services.directory.deviceContacts.reloadContacts();
    expect(app.services.directory.getRemoteParty({ number: "+12025550143" }).title).toBe("Mom");

    const reply = await sendCommand(app, "get_state");

    expect(reply.state.call.name).toBe("(202) 555-0143");
  });

  it("is sent once for a burst of 100 presence events", async () => {
    const app = await createAppWithWatch();
    const { updateCount } = getWatch(app);

    for (let index = 0; index < 100; index++) {
      const presence = index % 2 ? "busy" : "dnd";
      app.socket.emit({
        type: "presence.changed",
        changes: [{ userId: colleagueId, presence, statusNote: null }],
      });
    }
    await jest.advanceTimersByTimeAsync(2 * PUBLISH_DELAY_MS);

    expect(getWatch(app).updateCount).toBe(updateCount + 1);
  });
});

describe("commands", () => {
  it("answers a ringing call", async () => {
    const app = await createRingingApp();
    await sendCommand(app, "answer");
    await waitFor(() => expect(getServerCall(app).state).toBe("connected"));
  });

  it("declines a ringing call", async () => {
    const app = await createRingingApp();
    await sendCommand(app, "decline");
    await waitFor(() => expect(getServerCall(app).endReason).toBe("declined"));
  });

  it("hangs up a connected call", async () => {
    const app = await createConnectedApp();
    await sendCommand(app, "hang_up");
    await waitFor(() => expect(getServerCall(app).endReason).toBe("hung_up"));
  });

  it("calls a favorite", async () => {
    const app = await createAppWithWatch();
    await sendCommand(app, "call");
    expect(getCalls(app)).toMatchObject([{ direction: "out", remoteNumber: "102" }]);
  });

  it("calls a favorite although the socket failed while the app was suspended", async () => {
    const app = await createAppWithWatch();
    await interruptSocket(app);
    expect((await sendCommand(app, "call")).error).toBeNull();
  });

  it("asks for a tap on the phone where a background call may be refused", async () => {
    const app = await createAppWithWatch();
    app.adapters.watchLink.canCallFromBackground = false;
    app.adapters.appLifecycle.setForeground(false);
    const openRoute = jest.spyOn(app.services.navigation, "openRoute");

    const reply = await sendCommand(app, "call");

    expect(reply.error.code).toBe("confirm_on_phone");
    expect(openRoute).toHaveBeenCalledWith("Dialer", { number: "102" });
  });

  it("replies with the reason that a call could not start", async () => {
    const app = await createAppWithWatch();
    app.setOnline(false);
    expect((await sendCommand(app, "call")).error.message).toMatch(/^No connection/);
  });
});

describe("rejections", () => {
  it.each([
    ["an unknown type", "answer", { type: "transfer" }, "invalid_command"],
    ["a missing callId", "answer", { callId: undefined }, "invalid_command"],
    ["an unknown call", "answer", { callId: "other" }, "stale_command"],
    ["an old command", "answer", { sentAt: Date.now() - MAX_COMMAND_AGE_MS - 1 }, "stale_command"],
    ["a hang-up of a ringing call", "hang_up", {}, "stale_command"],
    ["a call to an unknown colleague", "call", { colleagueId: "other" }, "unknown_favorite"],
  ])("rejects %s and changes nothing", async (_description, type, overrides, expectedCode) => {
    const app = await createRingingApp();
    const callsBefore = getCalls(app);

    const reply = await sendCommand(app, type, { ...overrides, requestId: "r9" });

    expect(reply).toMatchObject({ requestId: "r9", error: { code: expectedCode } });
    expect(getCalls(app)).toBe(callsBefore);
  });

  it.each([undefined, null, "answer", [], { requestId: 5 }])("replies to %j", async (payload) => {
    const app = await createAppWithWatch();
    const reply = await app.adapters.watchLink.sendCommand(payload);
    expect(reply).toMatchObject({ requestId: null, error: { code: "invalid_command" } });
  });

  it("rejects Answer for a call that has ended", async () => {
    const app = await createRingingApp();
    app.backend.calls.endCall(callId, "missed");
    await waitFor(() => expect(getCalls(app)).toEqual([]));
    expect((await sendCommand(app, "answer")).error.code).toBe("stale_command");
  });

  it("keeps a call that was answered on the phone before Decline arrived", async () => {
    const app = await createConnectedApp();
    await sendCommand(app, "decline");
    expect(getCalls(app)).toMatchObject([{ state: "connected" }]);
  });

  it("matches the fixture while signed out", async () => {
    const app = await createTestApp({ status: "signed_out" });
    expect(await sendCommand(app, "call")).toEqual(replies.signedOutError);
  });
});
