import type { ActiveCall, CallEndReason, EndedCall } from "./active-call";
import { getCallErrorText } from "./call-errors";
import type { ConnectionStatus } from "./media/media-connection";

export interface CallStatus {
  text: string;
  /** Whether the two parties cannot hear each other although the call is established. */
  isInterrupted: boolean;
}

/** Returns `null` during a normal conversation, when the timer takes the place of a status. */
export function getCallStatus(call: ActiveCall, media?: ConnectionStatus): CallStatus | null {
  if (media === "reconnecting") return { text: "Reconnecting…", isInterrupted: true };
  if (call.isHeld) return { text: "On hold", isInterrupted: true };
  if (call.isHeldByRemote) return { text: "You’re on hold", isInterrupted: true };
  const text = getProgressText(call, media);
  return text ? { text, isInterrupted: false } : null;
}

function getProgressText(call: ActiveCall, media?: ConnectionStatus): string | null {
  if (call.state === "dialing") return "Calling…";
  if (call.state === "ringing") return call.direction === "out" ? "Ringing…" : "Connecting…";
  if (call.hasReachedVoicemail) return "Voicemail";
  if (call.isWaitingInQueue) return "Waiting for an agent…";
  return media === "connecting" || call.connectedAtMs === null ? "Connecting…" : null;
}

export interface CallOutcome {
  title: string;
  /** Present when the user needs to read or do something, so the screen must stay open. */
  message?: string;
}

const OUTCOMES: Record<CallEndReason, CallOutcome> = {
  hung_up: { title: "Call ended" },
  remote_hung_up: { title: "Call ended" },
  missed: { title: "Call ended" },
  declined: { title: "Call ended" },
  transferred: { title: "Call transferred" },
  forwarded: { title: "Call forwarded" },
  answered_elsewhere: { title: "Answered on another device" },
  parked: {
    title: "Call parked",
    message: "Anyone can dial this number to pick up. If no one does, the call rings you back.",
  },
  no_answer: { title: "No answer", message: "No one picked up." },
  busy: { title: "Line busy", message: "Try again in a moment." },
  rejected: { title: "Call declined", message: "They can’t take the call right now." },
  unknown_number: { title: "Number not in service", message: "Check the number and try again." },
  media_timeout: { title: "Call failed", message: "The connection was lost and didn’t come back." },
  failed: { title: "Call failed", message: "Your company’s phone system couldn’t carry the call." },
};

export function getCallOutcome({ endReason, error }: EndedCall): CallOutcome {
  return error ? { title: "Call failed", message: getCallErrorText(error) } : OUTCOMES[endReason];
}
