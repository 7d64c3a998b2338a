import type { SystemCall, SystemCallUi, SystemEndReason } from "@/lib/adapters/system-call-ui";
import type { Directory } from "@/lib/directory/directory";
import { getRemoteIdentity } from "@/lib/directory/remote-party";

import type { ActiveCall, CallEndReason } from "./active-call";
import type { CallStore } from "./call-store";

/** The parts of a call that both the app and the system's call screen can change. */
type SharedState = Pick<ActiveCall, "isAnswered" | "isMuted" | "isHeld">;

export interface SystemCallReporter {
  /** Records a call that native code has shown. Reporting it could ring again after it has ended. */
  recordSystemCall(callId: string): void;
  /**
   * Records a change that the system has made, so that it is not reported back. Returns false if
   * the system already had that value, which marks the event as the echo of a report.
   */
  recordSystemChange(callId: string, key: keyof SharedState, value: boolean): boolean;
}

const SYSTEM_END_REASONS: Partial<Record<CallEndReason, SystemEndReason>> = {
  hung_up: "local",
  missed: "unanswered",
  no_answer: "unanswered",
  declined: "declined_elsewhere",
  answered_elsewhere: "answered_elsewhere",
  media_timeout: "failed",
  failed: "failed",
};

/** Reports each change in the call store to the system's call screen. */
export function createSystemCallReporter(
  systemCallUi: SystemCallUi,
  directory: Directory,
  callStore: CallStore,
): SystemCallReporter {
  const systemStates = new Map<string, SharedState>();

  function describeCall(call: ActiveCall): SystemCall {
    const { id, remoteNumber, queueName, isVideo } = call;
    const { title } = directory.getRemoteParty(getRemoteIdentity(call));
    const displayName = queueName ? `${queueName}: ${title}` : title;
    return { callId: id, number: remoteNumber, displayName, isVideo };
  }

  function recordSystemChange(callId: string, key: keyof SharedState, value: boolean): boolean {
    const state = systemStates.get(callId);
    if (!state || state[key] === value) return false;
    state[key] = value;
    return true;
  }

  function recordSystemCall(callId: string) {
    systemStates.set(callId, { isAnswered: false, isMuted: false, isHeld: false });
  }

  function reportNewCall(call: ActiveCall) {
    if (systemStates.has(call.id)) return;
    const { isAnswered, isMuted, isHeld } = call;
    systemStates.set(call.id, { isAnswered, isMuted, isHeld });
    const systemCall = describeCall(call);
    if (call.direction === "out") return systemCallUi.reportOutgoingCall(systemCall);
    systemCallUi.reportIncomingCall(systemCall);
    // Native code may have shown the call already, knowing neither the contacts nor the queue.
    systemCallUi.updateCall(systemCall);
  }

  function reportCallerNames() {
    for (const call of callStore.store.getState().calls) {
      if (call.remoteNumber) systemCallUi.updateCall(describeCall(call));
    }
  }

  function reportChanges(call: ActiveCall, previousCall: ActiveCall) {
    const hasChanged = (key: keyof ActiveCall) => call[key] !== previousCall[key];
    const needsReport = (key: keyof SharedState) =>
      hasChanged(key) && recordSystemChange(call.id, key, call[key]);

    if ((["remoteNumber", "remoteName", "queueName", "isVideo"] as const).some(hasChanged)) {
      systemCallUi.updateCall(describeCall(call));
    }
    if (needsReport("isAnswered")) systemCallUi.answerCall(call.id);
    if (isConnecting(previousCall) && !isConnecting(call)) systemCallUi.reportConnected(call.id);
    if (needsReport("isMuted")) systemCallUi.setMuted(call.id, call.isMuted);
    if (needsReport("isHeld")) systemCallUi.setHeld(call.id, call.isHeld);
  }

  callStore.onChange((call, previousCall) =>
    previousCall ? reportChanges(call, previousCall) : reportNewCall(call),
  );
  callStore.onEnd((callId, endReason) => {
    systemStates.delete(callId);
    systemCallUi.endCall(callId, SYSTEM_END_REASONS[endReason] ?? "remote");
  });
  // After a cold start, the call rings before the contacts have loaded.
  directory.deviceContacts.store.subscribe((state, previousState) => {
    if (state.entriesBySuffix !== previousState.entriesBySuffix) reportCallerNames();
  });

  return { recordSystemCall, recordSystemChange };
}

function isConnecting({ state }: ActiveCall): boolean {
  return state === "dialing" || state === "ringing";
}
