import { createStore, type StoreApi } from "zustand/vanilla";

import { createListeners } from "@/lib/listeners";

import {
  type ActiveCall,
  type CallEndReason,
  type EndedCall,
  isHeldOnServer,
  isInProgress,
  type ServerCall,
} from "./active-call";

export interface CallsState {
  /** The calls that ring or are in progress on this device, oldest first. */
  calls: ActiveCall[];
  /** The last call in progress to end. The call screen shows it while there is no other. */
  endedCall: EndedCall | null;
}

export interface CallStore {
  store: StoreApi<CallsState>;
  getCall(callId: string): ActiveCall | undefined;
  /** Returns how a call ended. A late push or event cannot bring such a call back. */
  getEndReason(callId: string): CallEndReason | undefined;
  addCall(call: ActiveCall): void;
  updateCall(callId: string, changes: Partial<ActiveCall>): void;
  /** Applies `serverCall` to a known call, unless a newer version is already applied. */
  mergeServerCall(serverCall: ServerCall): void;
  /** `callId` may be unknown to the store, since the system can ring before the app knows why. */
  endCall(callId: string, endReason: CallEndReason, details?: Partial<EndedCall>): void;
  clearEndedCall(): void;
  /** `previousCall` is `undefined` for a new call. */
  onChange(listener: (call: ActiveCall, previousCall?: ActiveCall) => unknown): () => void;
  /** `call` is `undefined` if the store did not have it. */
  onEnd(
    listener: (callId: string, endReason: CallEndReason, call?: EndedCall) => unknown,
  ): () => void;
}

export function createCallStore(): CallStore {
  const store = createStore<CallsState>(() => ({ calls: [], endedCall: null }));
  const endReasons = new Map<string, CallEndReason>();
  const changeListeners = createListeners<[ActiveCall, ActiveCall?]>();
  const endListeners = createListeners<[string, CallEndReason, EndedCall?]>();

  const getCall = (callId: string) => store.getState().calls.find(({ id }) => id === callId);

  function addCall(call: ActiveCall) {
    if (getCall(call.id) || endReasons.has(call.id)) return;
    store.setState(({ calls }) => ({ calls: [...calls, call] }));
    changeListeners.emit(call);
  }

  function updateCall(callId: string, changes: Partial<ActiveCall>) {
    const previousCall = getCall(callId);
    if (!previousCall) return;
    const call = { ...previousCall, ...changes };
    store.setState(({ calls }) => ({
      calls: calls.map((other) => (other === previousCall ? call : other)),
    }));
    changeListeners.emit(call, previousCall);
  }

  function mergeServerCall(serverCall: ServerCall) {
    const call = getCall(serverCall.id);
    if (!call || serverCall.version <= call.version) return;
    const hasHoldChanged = isHeldOnServer(serverCall) !== isHeldOnServer(call);
    const hasCameraStopped = call.isCameraOn && !serverCall.isCameraOn;
    updateCall(call.id, {
      ...serverCall,
      isHeld: hasHoldChanged ? isHeldOnServer(serverCall) : call.isHeld,
      isCameraEnabled: call.isCameraEnabled && !hasCameraStopped,
      connectedAtMs: serverCall.connectedAt ? (call.connectedAtMs ?? Date.now()) : null,
    });
  }

  function endCall(callId: string, endReason: CallEndReason, details: Partial<EndedCall> = {}) {
    if (!endReasons.has(callId)) endReasons.set(callId, endReason);
    const call = getCall(callId);
    const endedCall: EndedCall | undefined = call && {
      ...call,
      ...details,
      state: "ended",
      endReason,
      durationSec: call.connectedAtMs === null ? null : (Date.now() - call.connectedAtMs) / 1_000,
    };
    if (endedCall) {
      store.setState((state) => ({
        calls: state.calls.filter(({ id }) => id !== callId),
        endedCall: isInProgress(endedCall) ? endedCall : state.endedCall,
      }));
    }
    endListeners.emit(callId, endReason, endedCall);
  }

  return {
    store,
    getCall,
    getEndReason: (callId) => endReasons.get(callId),
    addCall,
    updateCall,
    mergeServerCall,
    endCall,
    clearEndedCall: () => store.setState({ endedCall: null }),
    onChange: changeListeners.add,
    onEnd: endListeners.add,
  };
}
