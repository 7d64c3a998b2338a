import * as s from "superstruct";

import type { Schemas } from "@/lib/api/types";
import { parseValue } from "@/lib/parse-value";

export type IncomingCallPush = Schemas["IncomingCallPush"];
export type AlertPush = Schemas["AlertPush"];

const uuidSchema = s.pattern(s.string(), /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i);
const dateTimeSchema = s.refine(s.string(), "date-time", (text) => !Number.isNaN(Date.parse(text)));

const incomingCallPushSchema = s.object({
  type: s.literal("incoming_call"),
  userId: s.string(),
  callId: uuidSchema,
  from: s.nullable(s.string()),
  callerName: s.nullable(s.string()),
  sentAt: dateTimeSchema,
  isVideo: s.boolean(),
});

const alertPushSchema = s.object({
  type: s.literal("alert"),
  userId: s.string(),
  screen: s.enums(["calls", "conversation", "voicemail"]),
  targetId: s.nullable(uuidSchema),
});

export function parseIncomingCallPush(payload: unknown): IncomingCallPush | undefined {
  return parseValue(incomingCallPushSchema, payload);
}

export function parseAlertPush(payload: unknown): AlertPush | undefined {
  return parseValue(alertPushSchema, payload);
}
