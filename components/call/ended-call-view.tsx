import { useEffect } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAdapters } from "@/hooks/use-services";
import { useStartCall } from "@/hooks/use-start-call";
import { ApiError } from "@/lib/api/api-error";
import type { EndedCall } from "@/lib/calls/active-call";
import { findDeniedPermission } from "@/lib/calls/call-errors";
import { getCallOutcome } from "@/lib/calls/call-texts";

import { useControlGridLayout } from "./control-grid";
import { CallIdentity, VoiceCallLayout } from "./voice-call-layout";

const AUTO_CLOSE_DELAY_MS = 1_200;

interface EndedCallViewProps {
  call: EndedCall;
  onClose(): void;
}

/** Says why the call ended. It closes by itself unless there is something to read or do. */
export function EndedCallView({ call, onClose }: EndedCallViewProps) {
  const { title, message } = getCallOutcome(call);
  const isParked = call.endReason === "parked";
  // The name stays where it was during the call.
  const gridHeight = useControlGridLayout().height;

  useAnnouncement(title);
  useEffect(() => {
    if (message) return;
    const timer = setTimeout(onClose, AUTO_CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message, onClose]);

  return (
    <VoiceCallLayout call={call} topBar={<View className="h-touch" />}>
      <CallIdentity call={call}>
        <Text
          role="alert"
          aria-live="polite"
          variant="heading"
          color={message && !isParked ? "danger" : "muted"}
          className="text-center"
        >
          {title}
        </Text>
        {isParked && (
          <Card accessible className="my-3 items-center px-12 py-4">
            <Text variant="secondary">Slot</Text>
            <Text
              weight="bold"
              color="success"
              isTabular
              allowFontScaling={false}
              style={{ fontSize: 56, lineHeight: 64 }}
            >
              {call.parkSlot}
            </Text>
          </Card>
        )}
        {message && (
          <Text color="muted" className="max-w-[300px] text-center">
            {message}
          </Text>
        )}
      </CallIdentity>
      <View className="justify-end gap-3 px-gutter" style={{ minHeight: message ? 0 : gridHeight }}>
        {message && !isParked && <RecoveryButton call={call} />}
        {message && (
          <Button label={isParked ? "Done" : "Close"} variant="neutral" onPress={onClose} />
        )}
      </View>
    </VoiceCallLayout>
  );
}

function RecoveryButton({ call }: { call: EndedCall }) {
  const { permissions } = useAdapters();
  const { startCall } = useStartCall();
  const { remoteNumber, remoteName, callerIdUsed, direction, endReason, error } = call;
  const deniedPermission = findDeniedPermission(error);
  if (deniedPermission) {
    return (
      <Button label="Open settings" onPress={() => permissions.openSettings(deniedPermission)} />
    );
  }
  if (!remoteNumber || endReason === "unknown_number" || isRefusal(error)) return null;
  const options = { number: remoteNumber, name: remoteName, callerId: callerIdUsed ?? undefined };
  return (
    <Button
      label={direction === "out" ? "Call again" : "Call back"}
      icon="call"
      variant="call"
      haptic="success"
      onPress={() => startCall(options)}
    />
  );
}

/** Whether the server rejected the request itself, so that repeating it cannot help. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}
