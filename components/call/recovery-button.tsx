import { Button } from "@/components/ui/button";
import { useAdapters } from "@/hooks/use-services";
import { useStartCall } from "@/hooks/use-start-call";
import { ApiError } from "@/lib/api/api-error";
import type { EndedCall } from "@/lib/calls/active-call";
import { findDeniedPermission } from "@/lib/calls/call-errors";

/** The action that can follow an unsuccessful call. Renders nothing if there is none. */
export function RecoveryButton({ call }: { call: EndedCall }) {
  const { permissions } = useAdapters();
  const { startCall, blockedReason } = useStartCall();
  const { remoteNumber, remoteName, callerIdUsed, direction, endReason, error } = call;
  const deniedPermission = findDeniedPermission(error);
  if (deniedPermission) {
    return (
      <Button label="Open settings" onPress={() => permissions.openSettings(deniedPermission)} />
    );
  }
  if (!remoteNumber || endReason === "unknown_number" || isRefusal(error)) return null;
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

/** Whether the server rejected the request itself, so that repeating it cannot help. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}
