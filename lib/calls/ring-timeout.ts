import { isInProgress } from "./active-call";
import type { CallStore } from "./call-store";

/** The longest ring time that the server allows, plus a margin. */
export const LOCAL_RING_TIMEOUT_MS = 65_000;

/** Stops the ringing if the server's own timeout never reaches this device. */
export function startRingTimeouts(callStore: CallStore): void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function clearTimer(callId: string) {
    clearTimeout(timers.get(callId));
    timers.delete(callId);
  }

  callStore.onChange((call, previousCall) => {
    if (isInProgress(call)) return clearTimer(call.id);
    if (previousCall) return;
    const endCall = () => callStore.endCall(call.id, "missed");
    timers.set(call.id, setTimeout(endCall, LOCAL_RING_TIMEOUT_MS));
  });
  callStore.onEnd(clearTimer);
}
