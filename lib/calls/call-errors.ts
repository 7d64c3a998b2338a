import { type ErrorTexts, getErrorText } from "@/lib/api/error-text";

const DEVICE_ERROR_TEXTS = {
  offline: "No connection. Calls need Wi-Fi or mobile data.",
  invalid_number: "That isn’t a valid number. Check it and try again.",
  emergency_number: "A call can’t be transferred to an emergency number.",
  microphone_denied: "Deskline needs the microphone for calls. Allow it in Settings.",
  microphone_unavailable: "The microphone couldn’t start. Another app may be using it.",
  camera_denied: "Deskline needs the camera for video. Allow it in Settings.",
  camera_unavailable: "The camera couldn’t start. Another app may be using it.",
};

export type CallErrorCode = keyof typeof DEVICE_ERROR_TEXTS;

/** A failure that the device finds by itself, without a request. */
export class CallError extends Error {
  override readonly name = "CallError";

  constructor(
    readonly code: CallErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const API_ERROR_TEXTS: ErrorTexts = {
  call_not_found: "That call has ended.",
  call_ended: "That call has ended.",
  call_answered_elsewhere: "That call was answered on another device.",
  call_on_another_device: "That call is on another device.",
  invalid_call_state: "That isn’t possible at this point in the call.",
  invalid_sdp_offer: "The audio couldn’t be set up. Try again.",
  phone_server_unavailable: "Your company’s phone system isn’t responding. Try again in a moment.",
  caller_id_not_assigned: "That caller ID is no longer yours. Choose another one.",
  unknown_number: "No one has that number. Check it and try again.",
  own_number: "That’s your own number.",
  invalid_number: DEVICE_ERROR_TEXTS.invalid_number,
  emergency_number: "Use your phone’s own dialer for emergency numbers.",
  premium_number: "Your company doesn’t allow calls to premium-rate numbers.",
  country_not_allowed: "Your company doesn’t allow calls to that country.",
  park_slot_empty: "No call is parked there. Someone may have picked it up.",
  parking_lot_full: "All parking slots are taken. Try again in a moment.",
  recording_not_allowed: "Your company has turned call recording off.",
  video_not_allowed: "Your company has turned video calls off.",
  video_unavailable: "Video works only with a colleague who is using the app.",
  too_many_calls: "End one of your calls before starting another.",
};

export function getCallErrorText(error: unknown): string {
  return error instanceof CallError
    ? DEVICE_ERROR_TEXTS[error.code]
    : getErrorText(error, API_ERROR_TEXTS);
}

/** Returns the permission whose absence caused `error`, so that a screen can link to its setting. */
export function findDeniedPermission(error: unknown): "microphone" | "camera" | undefined {
  if (!(error instanceof CallError)) return undefined;
  if (error.code === "microphone_denied") return "microphone";
  return error.code === "camera_denied" ? "camera" : undefined;
}
