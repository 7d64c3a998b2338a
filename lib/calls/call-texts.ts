import type { ActiveCall, CallEndReason, EndedCall } from "./active-call";
import { getCallErrorText } from "./call-errors";
import type { ConnectionStatus } from "./media/media-connection";

export interface CallStatus {
  text: string;
  /** A sentence for the call screen, where `text` alone does not say what to expect. */
  hint?: string;
  /** Whether the two parties cannot hear each other although the call is established. */
  isInterrupted: boolean;
}

/** Returns `null` during a normal conversation, when the timer takes the place of a status. */
export function getCallStatus(call: ActiveCall, media?: ConnectionStatus): CallStatus | null {
  // A held call waits for the network without a deadline, so the hold comes first.
  if (call.isHeld) return { text: "On hold", isInterrupted: true };
  if (media === "reconnecting") return { text: "Reconnecting…", isInterrupted: true };
  if (call.isHeldByRemote) return { text: "You’re on hold", isInterrupted: true };
  const progress = getProgress(call, media);
  return progress && { ...progress, isInterrupted: false };
}

function getProgress(
  call: ActiveCall,
  media?: ConnectionStatus,
): Pick<CallStatus, "text" | "hint"> | null {
  if (call.state === "dialing") return { text: "Calling…" };
  if (call.state === "ringing" && call.direction === "out") return { text: "Ringing…" };
  if (call.hasReachedVoicemail) {
    return { text: "Voicemail", hint: "Speak after the beep, then hang up." };
  }
  if (call.isWaitingInQueue) return { text: "Waiting for an agent…" };
  const isConnecting = media === "connecting" || call.connectedAtMs === null;
  return isConnecting ? { text: "Connecting…" } : null;
}

/** How long the call screen shows an outcome that has no `message`. */
export const AUTO_CLOSE_DELAY_MS = 1_200;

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
