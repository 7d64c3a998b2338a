import type { CoreServices } from "@/lib/core-services";

import { type CallEndReason, isRingingIncoming } from "./active-call";
import type { CallStore } from "./call-store";

/** Each method ends the call on this device at once, whether or not the server can be reached. */
export interface CallEnding {
  /** Declines a ringing call, and hangs up any other. */
  hangUpCall(callId: string): Promise<void>;
  /** Reports a ringing call that the system would not show, which the server treats as busy. */
  refuseCall(callId: string): void;
  /** `error` is absent when the media did not connect in time. */
  failCall(callId: string, error?: unknown): void;
}

export function createCallEnding({ api, session }: CoreServices, callStore: CallStore): CallEnding {
  async function endCall(callId: string, endReason: CallEndReason, error?: unknown) {
    const call = callStore.getCall(callId);
    if (!call) return;
    callStore.endCall(callId, endReason, { error });
    const path = { call_id: callId };
    const isFailure = endReason !== "hung_up";
    const request = isRingingIncoming(call)
      ? api.post("/calls/{call_id}/decline", { path, body: { isBusy: isFailure } })
      : api.post("/calls/{call_id}/hang-up", { path, body: { isMediaTimeout: isFailure } });
    // The call sync repeats a hang-up that was lost, and a ringing call times out by itself.
    await request.catch(() => undefined);
  }

  const hangUpCall = (callId: string) => endCall(callId, "hung_up");

  session.onBeforeSignOut(() =>
    Promise.all(callStore.store.getState().calls.map(({ id }) => hangUpCall(id))),
  );
  session.onClearUserData(callStore.clearEndedCall);

  return {
    hangUpCall,
    refuseCall(callId) {
      if (!callStore.getCall(callId)?.isAnswered) void endCall(callId, "busy");
    },
    failCall: (callId, error) => void endCall(callId, error ? "failed" : "media_timeout", error),
  };
}
