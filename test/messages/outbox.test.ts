import { FakeApiError } from "@/dev/fake-backend/router";
import { RETRY_DELAY_MS } from "@/lib/messages/outbox";
import { ACK_TIMEOUT_MS } from "@/lib/realtime/pending-requests";
import { restartTestApp } from "@/test/support/test-app";

import {
  createAppWithConversation,
  getCachedBodies,
  getOutboxItems,
  getSendEvents,
  getSentBodies,
} from "./support";

const ONE_HOUR_MS = 3_600_000;

/** Makes the server answer every socket event with an error. Returns a function that ends that. */
function refuseEvents({ backend }, status, code) {
  const refusal = jest.spyOn(backend.router.clientEvents, "emit").mockImplementation(() => {
    throw new FakeApiError(status, code);
  });
  return () => refusal.mockRestore();
}

async function sendText(app, text, elapsedMs = 0) {
  await app.services.messages.outbox.sendText(app.conversationId, text);
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("the outbox", () => {
  it("sends emoji and right-to-left text unchanged", async () => {
    const app = await createAppWithConversation();

    await sendText(app, " שלום 👩‍💻 مرحبا\n");

    expect(getCachedBodies(app, app.conversationId)).toEqual(["Message 1", "שלום 👩‍💻 مرحبا"]);
    expect(getOutboxItems(app)).toEqual([]);
  });

  it("stores one message when the acknowledgement is lost and the app retries", async () => {
    const app = await createAppWithConversation();
    app.socket.isDroppingFrames = true;
    await sendText(app, "Once", ACK_TIMEOUT_MS - 1);
    app.socket.isDroppingFrames = false;

    await jest.advanceTimersByTimeAsync(1 + RETRY_DELAY_MS);

    expect(getSendEvents(app)).toHaveLength(2);
    expect(getSentBodies(app, app.conversationId)).toEqual(["Once"]);
    expect(getCachedBodies(app, app.conversationId)).toEqual(["Message 1", "Once"]);
  });

  it("sends queued messages in order after a restart", async () => {
    const firstRun = await createAppWithConversation();
    firstRun.setOnline(false);
    for (const text of ["First", "Second", "Third"]) await sendText(firstRun, text);

    const app = restartTestApp(firstRun);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentBodies(app, firstRun.conversationId)).toEqual(["First", "Second", "Third"]);
  });

  it("uses no attempt during an hour offline", async () => {
    const app = await createAppWithConversation();
    app.setOnline(false);

    await sendText(app, "Later", ONE_HOUR_MS);

    expect(getOutboxItems(app)).toMatchObject([{ state: "sending", attemptCount: 0 }]);
  });

  it("does not count an attempt that the loss of the network interrupts", async () => {
    const app = await createAppWithConversation();
    app.socket.isDroppingFrames = true;
    await sendText(app, "Interrupted");

    app.setOnline(false);
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(getOutboxItems(app)).toMatchObject([{ state: "sending", attemptCount: 0 }]);
  });

  it("marks the message failed after 3 attempts", async () => {
    const app = await createAppWithConversation();
    refuseEvents(app, 503, "database_unavailable");

    await sendText(app, "Undeliverable", 10 * RETRY_DELAY_MS);

    expect(getSendEvents(app)).toHaveLength(3);
    expect(getOutboxItems(app)).toMatchObject([{ state: "failed" }]);
  });

  it("fails a refused message at once, with the reason", async () => {
    const app = await createAppWithConversation();
    refuseEvents(app, 404, "conversation_not_found");

    await sendText(app, "Refused");

    expect(getOutboxItems(app)).toMatchObject([
      { state: "failed", body: "Refused", failureText: "You’re no longer in this conversation." },
    ]);
  });

  it("sends later messages past a failed one", async () => {
    const app = await createAppWithConversation();
    const acceptEvents = refuseEvents(app, 422, "message_too_long");
    await sendText(app, "Refused");
    acceptEvents();

    await sendText(app, "Accepted");

    expect(getSentBodies(app, app.conversationId)).toEqual(["Accepted"]);
  });

  it("drops a failed message that the server turns out to hold", async () => {
    const app = await createAppWithConversation();
    refuseEvents(app, 503, "database_unavailable");
    await sendText(app, "Stored", 10 * RETRY_DELAY_MS);
    const [{ clientMessageId }] = getOutboxItems(app);

    app.backend.messages.addMessage(app.conversationId, { clientMessageId });

    expect(getOutboxItems(app)).toEqual([]);
  });

  it("sends nothing that was queued before a sign-out", async () => {
    const app = await createAppWithConversation();
    app.setOnline(false);
    await sendText(app, "Private");
    await app.services.session.signOut();
    app.setOnline(true);

    await app.services.session.signIn(app.backend.auth.getCredentials());
    await jest.advanceTimersByTimeAsync(0);

    expect(getSendEvents(app)).toEqual([]);
    expect(app.adapters.keyValueStorage.items.has("outbox.v1")).toBe(false);
  });
});
