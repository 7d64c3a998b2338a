import { type ErrorTexts, getErrorText } from "@/lib/api/error-text";

import { SetupCodeError } from "./parse-setup-code";

const SETUP_CODE_ERROR_TEXTS: Record<SetupCodeError["reason"], string> = {
  malformed: "That isn’t a Deskline setup code. Use the code or link from your administrator.",
  insecure_server:
    "That setup code points to a server without a secure connection. Ask your administrator for a new one.",
};

const AUTH_ERROR_TEXTS: ErrorTexts = {
  network_error: "Can’t reach your company’s server. Check your connection and try again.",
  setup_token_invalid: "That setup code isn’t valid. Ask your administrator for a new one.",
  setup_token_expired: "That setup code has expired. Ask your administrator for a new one.",
  setup_token_used: "That setup code has already been used. Ask your administrator for a new one.",
  password_grant_invalid:
    "The time to choose a password has run out. Ask your administrator for a new setup code.",
  invalid_credentials: "The username or password is incorrect.",
  wrong_password: "That isn’t your current password.",
  password_too_short: "Use at least 10 characters.",
  account_disabled: "This account is turned off. Contact your administrator.",
};

/** Returns the user's text for a failure of setup or sign-in. */
export function getAuthErrorText(error: unknown): string {
  if (error instanceof SetupCodeError) return SETUP_CODE_ERROR_TEXTS[error.reason];
  return getErrorText(error, AUTH_ERROR_TEXTS);
}
