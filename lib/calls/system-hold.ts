import type { CoreServices } from "@/lib/core-services";

import type { ActiveCall } from "./active-call";
import type { CallStore } from "./call-store";
import type { CallSync } from "./call-sync";

/** Allows several attempts before the server ends a call that has been silent for 10 s. */
export const HOLD_RETRY_INTERVAL_MS = 2_000;

function needsHoldRequest(call: ActiveCall | undefined): boolean {
  return call !== undefined && call.isHeld && call.state === "connected";
}

/**
 * Tells the server of each call that the system has held, until the server confirms it. The
 * cellular call that causes such a hold can also cut the data.
 */
export function startSystemHoldRequests(
  { api, realtime }: CoreServices,
  callStore: CallStore,
  callSync: CallSync,
): void {
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function cancelRetry(callId: string) {
    clearTimeout(retryTimers.get(callId));
    retryTimers.delete(callId);
  }

  function requestHold(callId: string) {
    cancelRetry(callId);
    if (!needsHoldRequest(callStore.getCall(callId))) return;
    // The retry does not wait for a failure, since a request on a dead link takes 15 s to fail.
    const retryTimer = setTimeout(() => requestHold(callId), HOLD_RETRY_INTERVAL_MS);
    retryTimers.set(callId, retryTimer);
    api
      .post("/calls/{call_id}/hold", { path: { call_id: callId } })
      .then(callSync.applyServerCall, () => undefined);
  }

  callStore.onChange((call, previousCall) => {
    if (needsHoldRequest(call) !== needsHoldRequest(previousCall)) requestHold(call.id);
  });
  callStore.onEnd(cancelRetry);
  // Android stops timers in the background.
  realtime.onConnect(() => callStore.store.getState().calls.forEach(({ id }) => requestHold(id)));
}
