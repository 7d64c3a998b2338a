import { countSmsSegments } from "./sms-segments";
import type { Conversation } from "./types";

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_GROUP_NAME_LENGTH = 60;
const MAX_BODY_LENGTH = 4000;
const MAX_SMS_SEGMENT_COUNT = 10;

/** NUL, which PostgreSQL cannot store, and half of a surrogate pair, which UTF-8 cannot encode. */
const UNSENDABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Returns the user's text for why `body` cannot be sent, or `undefined` if it can. */
export function findBodyProblem(body: string, kind: Conversation["kind"]): string | undefined {
  const text = body.trim();
  if (UNSENDABLE_CHARACTER.test(text)) {
    return "This text contains a hidden character that can’t be sent. Retype the pasted part.";
  }
  if (kind === "sms") {
    const isTooLong = countSmsSegments(text).segmentCount > MAX_SMS_SEGMENT_COUNT;
    return isTooLong ? `Too long. A text can be up to ${MAX_SMS_SEGMENT_COUNT} SMS.` : undefined;
  }
  const excessCount = [...text].length - MAX_BODY_LENGTH;
  if (excessCount <= 0) return undefined;
  const unit = excessCount === 1 ? "character" : "characters";
  return `Too long. Remove ${excessCount.toLocaleString()} ${unit}, or attach it as a file.`;
}

/** Returns the user's text for why nothing can be sent to `conversation`, if that is so. */
export function findReplyProblem(
  { kind, memberIds, externalNumber }: Conversation,
  isSmsEnabled: boolean,
): string | undefined {
  if (kind === "chat" && memberIds.length < 2) return "This colleague’s account was removed.";
  if (kind !== "sms") return undefined;
  if (!isSmsEnabled) return "Your company has turned off SMS.";
  return externalNumber?.startsWith("+") ? undefined : "This sender doesn’t accept replies.";
}
