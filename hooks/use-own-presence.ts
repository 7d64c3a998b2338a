import type { Presence } from "@/lib/directory/presence";

import { usePresence } from "./use-directory";
import { useIsOnline } from "./use-is-online";
import { useMe } from "./use-me";

/** The presence that colleagues see for the signed-in user. */
export function useOwnPresence(): Presence {
  const me = useMe().data;
  const isOnline = useIsOnline();
  const isOnCall = usePresence(me?.account.id)?.presence === "on_call";
  if (!me || !isOnline) return "offline";
  return isOnCall ? "on_call" : me.status.status;
}
