import * as z from "zod/mini";

import type { Schemas } from "@/lib/api/types";

export type IncomingCallPush = Schemas["IncomingCallPush"];
export type AlertPush = Schemas["AlertPush"];

const incomingCallPushSchema = z.object({
  type: z.literal("incoming_call"),
  userId: z.string(),
  callId: z.guid(),
  from: z.nullable(z.string()),
  callerName: z.nullable(z.string()),
  sentAt: z.iso.datetime({ offset: true }),
  isVideo: z.boolean(),
});

const alertPushSchema = z.object({
  type: z.literal("alert"),
  userId: z.string(),
  screen: z.enum(["calls", "conversation", "voicemail"]),
  targetId: z.nullable(z.guid()),
});

export function parseIncomingCallPush(payload: unknown): IncomingCallPush | undefined {
  return incomingCallPushSchema.safeParse(payload).data;
}

export function parseAlertPush(payload: unknown): AlertPush | undefined {
  return alertPushSchema.safeParse(payload).data;
}
