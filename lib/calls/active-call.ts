import type { Schemas } from "@/lib/api/types";

export type ServerCall = Schemas["Call"];
export type CallEndReason = Schemas["CallEndReason"];

/** The server's view of a call, with the state that only this device knows. */
export interface ActiveCall extends ServerCall {
  /** Set when the user answers. `state` stays `ringing` until the server responds. */
  isAnswered: boolean;
  isMuted: boolean;
  /** Follows `state`, and is also set when the system holds the call for a cellular one. */
  isHeld: boolean;
  /** Only a tap on this device sets it, so that no server event can turn the camera on. */
  isCameraEnabled: boolean;
  /** The timer's origin on this device's clock, which can differ from the server's. */
  connectedAtMs: number | null;
}

export interface EndedCall extends ActiveCall {
  endReason: CallEndReason;
  /** `null` if the call never connected. */
  durationSec: number | null;
  /** The failure on this device that ended the call, if any. */
  error?: unknown;
}

export function createActiveCall(
  fields: Pick<ActiveCall, "id" | "direction"> & Partial<ActiveCall>,
): ActiveCall {
  return {
    version: 0,
    state: fields.direction === "in" ? "ringing" : "dialing",
    deviceSessionId: null,
    remoteNumber: null,
    remoteName: null,
    remoteUserId: null,
    queueName: null,
    callerIdUsed: null,
    startedAt: new Date().toISOString(),
    connectedAt: null,
    isHeldByRemote: false,
    isParked: false,
    isWaitingInQueue: false,
    hasReachedVoicemail: false,
    isRecording: false,
    isRemoteRecording: false,
    isVideo: false,
    isCameraOn: false,
    isRemoteCameraOn: false,
    canAddVideo: false,
    needsNewLeg: false,
    hasPendingLeg: false,
    consultationCallId: null,
    parkSlot: null,
    endReason: null,
    isAnswered: false,
    isMuted: false,
    isHeld: false,
    isCameraEnabled: false,
    connectedAtMs: null,
    ...fields,
  };
}

/** Whether the server has yet to describe `call`. */
export function isProvisional(call: ActiveCall): boolean {
  return call.version === 0;
}

export function isRingingIncoming(call: ServerCall): boolean {
  return call.direction === "in" && call.state === "ringing";
}

/** Whether the user has started or answered `call` on this device. */
export function isInProgress(call: ActiveCall): boolean {
  return call.direction === "out" || call.isAnswered;
}

export function isHeldOnServer(call: ServerCall): boolean {
  return call.state === "held" || call.state === "consulting";
}

/** Whether the call's media leg must carry video. A video call starts with an audio leg. */
export function hasVideoMedia(call: ServerCall): boolean {
  return call.isVideo && call.connectedAt !== null;
}

/** Returns the call that the user is speaking on, or else the newest held one. */
export function findForegroundCall(calls: readonly ActiveCall[]): ActiveCall | undefined {
  const newestFirst = calls.filter(isInProgress).reverse();
  return newestFirst.find((call) => !call.isHeld) ?? newestFirst[0];
}

/** Whether a person has answered, which hold and recording require. */
export function isInConversation(call: ServerCall): boolean {
  const isEstablished = call.state === "connected" || call.state === "held";
  return isEstablished && call.connectedAt !== null && !call.isWaitingInQueue;
}

/** Whether `call` has another party to transfer or park. A parked call has none. */
export function isTransferable(call: ServerCall): boolean {
  return isInConversation(call) && !call.isParked;
}
