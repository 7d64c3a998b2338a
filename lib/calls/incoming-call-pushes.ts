import type { CoreServices } from "@/lib/core-services";
import { parseIncomingCallPush } from "@/lib/push/push-payloads";

import { createActiveCall, isProvisional } from "./active-call";
import type { CallStore } from "./call-store";
import type { CallSync } from "./call-sync";
import { LOCAL_RING_TIMEOUT_MS } from "./ring-timeout";

/**
 * Rings for each call push, and confirms the call with the server. On iOS native code has already
 * shown every push, so a push that must not ring is ended rather than ignored.
 */
export function subscribeToIncomingCallPushes(
  { adapters, realtime, session }: CoreServices,
  callStore: CallStore,
  callSync: CallSync,
): void {
  async function handlePush(payload: unknown) {
    const push = parseIncomingCallPush(payload);
    if (!push) return callSync.reconcileCalls();
    const { callId } = push;
    await session.waitUntilRestored();
    const { status, userId } = session.store.getState();
    if (status !== "signed_in" || userId !== push.userId)
      return callStore.endCall(callId, "failed");
    const endReason = callStore.getEndReason(callId);
    if (endReason) return callStore.endCall(callId, endReason);

    // Only the socket stops the ringing, and it may have died while the app was suspended.
    realtime.checkConnection();
    const party = { remoteNumber: push.from, remoteName: push.callerName, isVideo: push.isVideo };
    const call = callStore.getCall(callId);
    if (call) {
      // The socket or a queued Answer came first, and either one confirms the call.
      if (isProvisional(call)) callStore.updateCall(callId, party);
      return;
    }

    // A wrong clock on the phone also makes a push look stale, so the server still decides.
    const isStale = Date.now() - Date.parse(push.sentAt) > LOCAL_RING_TIMEOUT_MS;
    if (!isStale) callStore.addCall(createActiveCall({ id: callId, direction: "in", ...party }));
    await callSync.refreshCall(callId);
    if (!callStore.getCall(callId)) callStore.endCall(callId, "missed");
  }

  adapters.pushGateway.onIncomingCall((payload) => void handlePush(payload));
}
