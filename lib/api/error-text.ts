import { ApiError, type ApiErrorCode } from "./api-error";

export type ErrorTexts = Partial<Record<ApiErrorCode, string>>;

const GENERAL_ERROR_TEXTS: ErrorTexts = {
  network_error: "No connection. Check your network and try again.",
  timeout: "The server took too long to respond. Try again.",
  unexpected_response: "The server isn’t responding properly. Try again in a moment.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
  database_unavailable: "The server is temporarily unavailable. Try again in a moment.",
  forbidden: "You don’t have permission to do that.",
  request_too_large: "That’s too large to send.",
};

const FALLBACK_ERROR_TEXT = "Something went wrong. Try again.";

/** Returns the text that tells a user why an action failed. `domainTexts` takes precedence. */
export function getErrorText(error: unknown, domainTexts: ErrorTexts = {}): string {
  if (!(error instanceof ApiError)) return FALLBACK_ERROR_TEXT;
  return domainTexts[error.code] ?? GENERAL_ERROR_TEXTS[error.code] ?? FALLBACK_ERROR_TEXT;
}
