import { StackActions, useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/button";
import { useAdapters } from "@/hooks/use-services";
import { useStartCall } from "@/hooks/use-start-call";
import { ApiError, hasErrorCode } from "@/lib/api/api-error";
import type { EndedCall } from "@/lib/calls/active-call";
import { findDeniedPermission } from "@/lib/calls/call-errors";

/** The action that can follow an unsuccessful call. Renders nothing if there is none. */
export function RecoveryButton({ call }: { call: EndedCall }) {
  const navigation = useNavigation();
  const { permissions } = useAdapters();
  const { startCall, blockedReason } = useStartCall();
  const { remoteNumber, remoteName, callerIdUsed, direction, error } = call;
  const deniedPermission = findDeniedPermission(error);
  if (deniedPermission) {
    return (
      <Button label="Open settings" onPress={() => permissions.openSettings(deniedPermission)} />
    );
  }
  if (!remoteNumber) return null;
  if (isUnknownNumber(call)) {
    const openDialer = StackActions.replace("Dialer", { number: remoteNumber });
    return (
      <Button label="Edit number" icon="keypad" onPress={() => navigation.dispatch(openDialer)} />
    );
  }
  if (isRefusal(error)) return null;
  const options = { number: remoteNumber, name: remoteName, callerId: callerIdUsed ?? undefined };
  const isOffline = blockedReason === "offline";
  const callLabel = direction === "out" ? "Call again" : "Call back";
  return (
    <Button
      label={isOffline ? "No connection" : callLabel}
      icon={isOffline ? "offline" : "call"}
      variant={isOffline ? "neutral" : "call"}
      disabled={isOffline}
      haptic="success"
      onPress={() => startCall(options)}
    />
  );
}

function isUnknownNumber({ endReason, error }: EndedCall): boolean {
  return endReason === "unknown_number" || hasErrorCode(error, "unknown_number");
}

/** Whether the server rejected the request itself, so that repeating it cannot help. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}
