import type { StartCallOptions } from "@/lib/calls/call-setup";

import { useIsOnline } from "./use-is-online";
import { usePermission } from "./use-permission";
import { useServices } from "./use-services";
import { useShowCallError } from "./use-show-call-error";

export type CallBlockedReason = "offline" | "microphone";

/** The one way for a screen to place a call. The call screen opens by itself. */
export function useStartCall() {
  const { calls } = useServices();
  const showCallError = useShowCallError();
  const isOnline = useIsOnline();
  const microphone = usePermission("microphone");

  function getBlockedReason(): CallBlockedReason | null {
    if (!isOnline) return "offline";
    return microphone.status === "denied" ? "microphone" : null;
  }

  /** Returns false, after showing the reason, if the call could not start. */
  async function startCall(options: StartCallOptions): Promise<boolean> {
    try {
      await calls.startCall(options);
      return true;
    } catch (error) {
      showCallError(error);
      return false;
    }
  }

  return { startCall, blockedReason: getBlockedReason() };
}
