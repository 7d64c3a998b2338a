import * as s from "superstruct";

import type { KeyValueStorage } from "@/lib/adapters/storage";
import { parseJson } from "@/lib/json";
import { parseValue } from "@/lib/parse-value";

export type SessionStatus = "restoring" | "needs_setup" | "signed_out" | "signed_in";

export interface SessionState {
  status: SessionStatus;
  serverUrl: string | null;
  username: string;
  companyName: string;
  /** Whether Sign-in must ask the user to choose a password. */
  needsPassword: boolean;
  /** Whether the server, not the user, ended the last session. */
  hasExpired: boolean;
  /** The user whose data is on this phone. It outlives an expired session. */
  userId: string | null;
  deviceSessionId: string | null;
}

export const EMPTY_SESSION_STATE: SessionState = {
  status: "needs_setup",
  serverUrl: null,
  username: "",
  companyName: "",
  needsPassword: false,
  hasExpired: false,
  userId: null,
  deviceSessionId: null,
};

const STORAGE_KEY = "session";

const storedStateSchema = s.object({
  status: s.enums(["needs_setup", "signed_out", "signed_in"]),
  serverUrl: s.nullable(s.string()),
  username: s.string(),
  companyName: s.string(),
  needsPassword: s.boolean(),
  hasExpired: s.boolean(),
  userId: s.nullable(s.string()),
  deviceSessionId: s.nullable(s.string()),
});

export async function loadSessionState(storage: KeyValueStorage): Promise<SessionState> {
  const text = await storage.getItem(STORAGE_KEY).catch(() => null);
  return parseValue(storedStateSchema, parseJson(text)) ?? EMPTY_SESSION_STATE;
}

export function saveSessionState(storage: KeyValueStorage, state: SessionState): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(state));
}
