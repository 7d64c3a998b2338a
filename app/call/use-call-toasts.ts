import { useEffect } from "react";
import { toast } from "sonner-native";

import { useServices } from "@/hooks/use-services";
import { useShowCallError } from "@/hooks/use-show-call-error";
import { isMissedCall } from "@/lib/call-history/call-record";
import { isInProgress } from "@/lib/calls/active-call";
import { getCallOutcome } from "@/lib/calls/call-texts";
import { getRemoteIdentity } from "@/lib/directory/remote-party";

/** Reports what the call screen cannot: it is hidden, or it has gone on to the user's other call. */
export function useCallToasts(): void {
  const { calls, directory, navigation, realtime } = useServices();
  const showCallError = useShowCallError();

  useEffect(() => calls.onError(showCallError), [calls, showCallError]);

  useEffect(
    () =>
      calls.onEnd((_callId, endReason, call) => {
        if (!call || !isInProgress(call)) return;
        if (endReason === "hung_up" || endReason === "transferred") return;
        const routes = navigation.ref.isReady() ? navigation.ref.getRootState()?.routes : [];
        const isCallScreenOpen = routes?.some(({ name }) => name === "ActiveCall");
        if (isCallScreenOpen && !calls.store.getState().calls.some(isInProgress)) return;

        const { title } = getCallOutcome(call);
        const party = directory.getRemoteParty(getRemoteIdentity(call));
        const text = call.parkSlot ? `${title} in slot ${call.parkSlot}` : title;
        if (call.error) showCallError(call.error);
        else toast.info(text, { description: party.title });
      }),
    [calls, directory, navigation, showCallError],
  );

  // A third call does not ring, and the call screen covers the missed-call badge.
  useEffect(
    () =>
      realtime.on("call_record.new", ({ record }) => {
        if (!isMissedCall(record) || !calls.store.getState().calls.some(isInProgress)) return;
        const party = directory.getRemoteParty(getRemoteIdentity(record));
        toast.info("Missed call", { description: party.title });
      }),
    [calls, directory, realtime],
  );
}
