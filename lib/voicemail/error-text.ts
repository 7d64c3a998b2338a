import { type ErrorTexts, getErrorText } from "@/lib/api/error-text";

const VOICEMAIL_ERROR_TEXTS: ErrorTexts = {
  voicemail_not_found: "This voicemail has been deleted.",
  greeting_not_found: "This greeting has been deleted.",
  greeting_empty: "The recording is silent. Check your microphone and record it again.",
  greeting_too_long: "A greeting can be up to 2 minutes long. Record a shorter one.",
  invalid_greeting_audio: "The recording is damaged. Record it again.",
  too_many_greetings: "You already have 10 greetings. Delete one to save another.",
  storage_full: "The server is full. Tell your administrator.",
};

export function getVoicemailErrorText(error: unknown): string {
  return getErrorText(error, VOICEMAIL_ERROR_TEXTS);
}
