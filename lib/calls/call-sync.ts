import { hasErrorCode } from "@/lib/api/api-error";
import type { CoreServices } from "@/lib/core-services";

import {
  type ActiveCall,
  createActiveCall,
  isHeldOnServer,
  isProvisional,
  isRingingIncoming,
  type ServerCall,
} from "./active-call";
import type { CallStore } from "./call-store";

export interface CallSync {
  /** Applies a call from a response or a socket event. */
  applyServerCall(serverCall: ServerCall): void;
  /** Fetches one call. Does nothing if the server cannot be reached. */
  refreshCall(callId: string): Promise<void>;
  /** Makes the app's and the system's calls match the server's, after a start or a socket gap. */
  reconcileCalls(): Promise<void>;
}

/** Keeps the call store equal to the server's calls, since the server is the authority. */
export function createCallSync(core: CoreServices, callStore: CallStore): CallSync {
  const { adapters, api, realtime, session } = core;

  function isOnThisDevice({ deviceSessionId }: ServerCall): boolean {
    return deviceSessionId !== null && deviceSessionId === session.store.getState().deviceSessionId;
  }

  /** Ends a call that this device has left while the server still has it. */
  function hangUpAbandonedCall(callId: string) {
    const isMediaTimeout = callStore.getEndReason(callId) !== "hung_up";
    // After a failure, the next reconciliation finds the call again.
    api
      .post("/calls/{call_id}/hang-up", { path: { call_id: callId }, body: { isMediaTimeout } })
      .catch(() => undefined);
  }

  function applyServerCall(serverCall: ServerCall) {
    const { id, endReason, parkSlot } = serverCall;
    if (endReason) return callStore.endCall(id, endReason, { parkSlot });
    if (callStore.getEndReason(id)) {
      if (isOnThisDevice(serverCall)) hangUpAbandonedCall(id);
      return;
    }
    if (isRingingIncoming(serverCall)) callStore.addCall(createActiveCall(serverCall));
    else if (!isOnThisDevice(serverCall)) return callStore.endCall(id, "answered_elsewhere");
    callStore.mergeServerCall(serverCall);
  }

  async function refreshCall(callId: string) {
    try {
      applyServerCall(await api.get("/calls/{call_id}", { path: { call_id: callId } }));
    } catch (error) {
      const isUnknown = hasErrorCode(error, "call_not_found");
      if (isUnknown && !isStarting(callStore.getCall(callId))) callStore.endCall(callId, "failed");
    }
  }

  /** Continues a call from before a restart of the JavaScript runtime. */
  function restoreCall(serverCall: ServerCall) {
    callStore.addCall({
      ...createActiveCall(serverCall),
      isAnswered: true,
      isHeld: isHeldOnServer(serverCall),
      connectedAtMs: serverCall.connectedAt ? Date.parse(serverCall.connectedAt) : null,
    });
  }

  async function listLocalCallIds(): Promise<string[]> {
    const systemCallIds = await adapters.systemCallUi.listCallIds();
    return [
      ...new Set([...systemCallIds, ...callStore.store.getState().calls.map(({ id }) => id)]),
    ];
  }

  async function reconcileCalls() {
    await session.waitUntilRestored();
    const localCallIds = await listLocalCallIds();
    if (!session.isSignedIn()) {
      return localCallIds.forEach((callId) => callStore.endCall(callId, "failed"));
    }
    // After a failure, the next socket connection runs this again.
    const serverCalls = await api.get("/calls/active").catch(() => undefined);
    if (!serverCalls) return;

    for (const serverCall of serverCalls) {
      if (isOnThisDevice(serverCall) && !callStore.getCall(serverCall.id)) {
        // Without a system call the user has quit the app, and expects no open microphone.
        if (localCallIds.includes(serverCall.id)) restoreCall(serverCall);
        else callStore.endCall(serverCall.id, "failed");
      }
      applyServerCall(serverCall);
    }
    const missingCallIds = localCallIds.filter((id) => !serverCalls.some((call) => call.id === id));
    await Promise.all(missingCallIds.map(refreshCall));
  }

  realtime.on("call.updated", ({ call }) => applyServerCall(call));
  realtime.onConnect(reconcileCalls);
  session.store.subscribe(({ status }, previous) => {
    if (status !== previous.status && status !== "signed_in") void reconcileCalls();
  });

  return { applyServerCall, refreshCall, reconcileCalls };
}

/** Whether the request that creates `call` on the server may still be in flight. */
function isStarting(call: ActiveCall | undefined): boolean {
  return call !== undefined && call.direction === "out" && isProvisional(call);
}
