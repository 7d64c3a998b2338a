import * as s from "superstruct";

import type { Presence } from "@/lib/directory/presence";

// targets/watch/WatchProtocol.swift and targets/wear's WatchProtocol.kt mirror these types.
// The fixtures in test/watch/fixtures pin all three.

const commandFields = {
  requestId: s.size(s.string(), 0, 64),
  /** Unix time in milliseconds. */
  sentAt: s.number(),
};

export const watchCommandSchema = s.union([
  s.object({ ...commandFields, type: s.literal("get_state") }),
  s.object({ ...commandFields, type: s.literal("call"), colleagueId: s.string() }),
  s.object({
    ...commandFields,
    type: s.enums(["answer", "decline", "hang_up"]),
    callId: s.string(),
  }),
]);

export type WatchCommand = s.Infer<typeof watchCommandSchema>;

/** The user, or a favorite colleague. */
export interface WatchPerson {
  id: string;
  name: string;
  presence: Presence;
  presenceLabel: string;
}

export interface WatchCall {
  callId: string;
  name: string;
  /** `true` while the call can be answered or declined. Any other call can be hung up. */
  isIncoming: boolean;
  statusLabel: string;
}

export interface WatchState {
  /** `null` while signed out. */
  user: WatchPerson | null;
  favorites: WatchPerson[];
  call: WatchCall | null;
}

export type WatchErrorCode =
  | "invalid_command"
  | "stale_command"
  | "signed_out"
  | "unknown_favorite"
  | "confirm_on_phone"
  | "call_failed";

export interface WatchError {
  code: WatchErrorCode;
  /** The watch shows this text as it is. */
  message: string;
}

/** The phone's only message. One that answers no command is a state update. */
export interface WatchReply {
  requestId: string | null;
  error: WatchError | null;
  state: WatchState;
}
