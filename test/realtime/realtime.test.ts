import { QueryObserver } from "@tanstack/react-query";

import { FakeApiError } from "@/dev/fake-backend/router";
import { HEARTBEAT_INTERVAL_MS, PONG_TIMEOUT_MS } from "@/lib/realtime/connection";
import { ACK_TIMEOUT_MS } from "@/lib/realtime/pending-requests";
import { getReconnectDelayMs } from "@/lib/realtime/realtime";
import { createTestApp } from "@/test/support/test-app";

const PRESENCE_EVENT = { type: "presence.set", status: "busy" } as const;

const isConnected = (services) => services.realtime.store.getState().isConnected;
const isOnline = (services) => services.connectivity.store.getState().isOnline;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("the socket", () => {
  it("sends the token in the first frame and not in the URL", async () => {
    const { socket } = await createTestApp();

    expect(socket.openedUrls).toEqual(["wss://phone.example.com/ws"]);
    expect(socket.receivedEvents[0]).toEqual({ type: "auth", accessToken: expect.any(String) });
  });

  it.each(["", "{", "null", "7", '{"type":"from.the.future"}'])(
    "delivers events after the frame '%s'",
    async (frame) => {
      const { services, socket } = await createTestApp();
      const listener = jest.fn();
      services.realtime.on("directory.changed", listener);

      socket.emitFrame(frame);
      socket.emit({ type: "directory.changed" });

      expect(listener.mock.calls).toEqual([[{ type: "directory.changed" }]]);
    },
  );

  it("refetches observed queries after a gap", async () => {
    const { services, socket } = await createTestApp();
    const queryFn = jest.fn().mockResolvedValue("after");
    const options = { queryKey: ["data"], queryFn, initialData: "before" };
    const observer = new QueryObserver(services.queryClient, options);
    observer.subscribe(() => undefined);

    socket.disconnect();
    await jest.advanceTimersByTimeAsync(500);

    expect(observer.getCurrentResult().data).toBe("after");
  });

  it("refreshes a rejected token and reconnects", async () => {
    const { services, socket, backend } = await createTestApp();
    backend.auth.expireAccessTokens();

    socket.disconnect();
    await jest.advanceTimersByTimeAsync(1500);

    expect(isConnected(services)).toBe(true);
  });

  it("reconnects when a ping gets no answer", async () => {
    const { socket } = await createTestApp();
    socket.isDroppingFrames = true;

    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + PONG_TIMEOUT_MS + 500);

    expect(socket.openedUrls).toHaveLength(2);
  });

  it("stays open while pings are answered", async () => {
    const { socket } = await createTestApp();

    await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

    expect(socket.openedUrls).toHaveLength(1);
  });

  it("reconnects at once on a network handoff", async () => {
    const { socket, adapters } = await createTestApp();

    adapters.networkStatus.setState({ type: "cellular" });
    await jest.advanceTimersByTimeAsync(0);

    expect(socket.openedUrls).toHaveLength(2);
  });

  it("skips the backoff delay when the app comes to the foreground", async () => {
    const { services, socket, adapters } = await createTestApp();
    socket.disconnect();

    adapters.appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(isConnected(services)).toBe(true);
  });

  it.each([
    ["without a network", (app) => app.setOnline(false)],
    ["after sign-out", (app) => app.services.session.signOut()],
  ])("makes no attempt %s", async (_, act) => {
    const app = await createTestApp();

    await act(app);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(isConnected(app.services)).toBe(false);
    expect(app.socket.openedUrls).toHaveLength(1);
  });

  it.each([
    [0, 0, 250],
    [0, 1, 500],
    [3, 1, 4000],
    [50, 0, 7500],
    [50, 1, 15_000],
  ])("waits after %i failures with jitter %i for %i ms", (failureCount, random, expectedMs) => {
    expect(getReconnectDelayMs(failureCount, random)).toBe(expectedMs);
  });
});

describe("a socket request", () => {
  it("resolves on the acknowledgement", async () => {
    const { services } = await createTestApp();

    await expect(services.realtime.request(PRESENCE_EVENT)).resolves.toBeUndefined();
  });

  it("rejects with the server's error code", async () => {
    const { services, backend } = await createTestApp();
    backend.router.clientEvents.add(() => {
      throw new FakeApiError(422, "invalid_request");
    });

    const request = services.realtime.request(PRESENCE_EVENT);

    await expect(request).rejects.toMatchObject({ code: "invalid_request" });
  });

  it("times out without a reply", async () => {
    const { services, socket } = await createTestApp();
    socket.isDroppingFrames = true;

    const result = services.realtime.request(PRESENCE_EVENT).catch((error) => error);
    await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

    expect(await result).toMatchObject({ code: "timeout" });
  });
});

describe("the online state", () => {
  async function createAppWithUnreachableServer() {
    const app = await createTestApp();
    app.socket.isRefusing = true;
    app.socket.disconnect();
    await jest.advanceTimersByTimeAsync(500);
    return app;
  }

  it("stays online through a brief disconnect", async () => {
    const { services, socket } = await createTestApp();

    socket.disconnect();

    expect(isOnline(services)).toBe(true);
  });

  it("is offline while the server is unreachable", async () => {
    const { services } = await createAppWithUnreachableServer();

    expect(isOnline(services)).toBe(false);
  });

  it("is online again when the server returns", async () => {
    const { services, socket } = await createAppWithUnreachableServer();

    socket.isRefusing = false;
    await jest.advanceTimersByTimeAsync(1000);

    expect(isOnline(services)).toBe(true);
  });
});
