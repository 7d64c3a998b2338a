import { waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { createTestApp, type TestApp, type TestAppOptions } from "../support/test-app";

export const OTHER_DEVICE_SESSION_ID = "00000000-0000-4000-8000-00000000dead";
const CACHE_WRITE_DELAY_MS = 1_000;

/** Runs everything that is due within `durationMs`. Needs Jest's fake timers. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts a signed-in app on fake timers, with its start-up requests finished and forgotten. */
export async function createIdleApp(options?: TestAppOptions): Promise<TestApp> {
  jest.useFakeTimers();
  const app = await createTestApp(options);
  await advanceTime(CACHE_WRITE_DELAY_MS);
  app.backend.router.requests.length = 0;
  return app;
}

export function getCalls({ services }: TestApp) {
  return services.calls.store.getState().calls;
}

export function getEndedCall({ services }: TestApp) {
  return services.calls.store.getState().endedCall;
}

export function getMediaStatus({ services }: TestApp, callId: string) {
  return services.calls.getMediaSession(callId)?.store.getState().status;
}

/** Rings the app, answers on the system's call screen and returns the call's ID. */
export async function answerIncomingCall(app: TestApp, fields?: Partial<Schemas["Call"]>) {
  const { id } = app.backend.calls.ringUser(fields);
  app.adapters.systemCallUi.emit({ type: "answer", callId: id });
  await advanceTime();
  return id;
}

export async function createAppInCall(options?: TestAppOptions) {
  const app = await createIdleApp(options);
  return { ...app, callId: await answerIncomingCall(app) };
}

export function createCallPush(app: TestApp, callId: string, overrides: object = {}) {
  return {
    type: "incoming_call",
    userId: app.backend.auth.me.account.id,
    callId,
    from: "102",
    callerName: "Leo Park",
    sentAt: new Date().toISOString(),
    isVideo: false,
    ...overrides,
  };
}

/** Creates a call on the server that no socket event announces to the app. */
export function ringWithoutSocket(app: TestApp, fields?: Partial<Schemas["Call"]>): string {
  app.socket.isDroppingFrames = true;
  return app.backend.calls.ringUser(fields).id;
}

/** Leaves the app waiting to reconnect to a server that has become reachable again. */
export async function interruptSocket({ services, socket }: TestApp) {
  socket.isRefusing = true;
  socket.disconnect();
  await waitFor(() => expect(services.realtime.store.getState().isUnreachable).toBe(true));
  socket.isRefusing = false;
}

/** Shows a call on the system's screen, as native code does for a VoIP push. */
export function showSystemCall({ adapters }: Pick<TestApp, "adapters">, callId: string) {
  const call = { callId, number: "102", displayName: "Leo Park", isVideo: false };
  adapters.systemCallUi.reportIncomingCall(call);
}
