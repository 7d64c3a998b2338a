import { useEffect } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { EndedCall } from "@/lib/calls/active-call";
import { AUTO_CLOSE_DELAY_MS, getCallOutcome } from "@/lib/calls/call-texts";
import { formatDurationInWords } from "@/lib/format/duration";

import { CallIdentity } from "./call-identity";
import { useControlGridLayout } from "./control-grid";
import { RecoveryButton } from "./recovery-button";
import { VoiceCallLayout } from "./voice-call-layout";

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
          color={message && !isParked ? "danger" : "foreground"}
          className="text-center"
        >
          {title}
        </Text>
        {!message && call.durationSec !== null && (
          <Text color="muted">{formatDurationInWords(call.durationSec)}</Text>
        )}
        {isParked && <ParkSlotCard slot={call.parkSlot} />}
        {message && (
          <Text color="muted" className="max-w-[300px] text-center">
            {message}
          </Text>
        )}
      </CallIdentity>
      <View
        className="justify-end gap-3 px-gutter"
        style={{ minHeight: isParked ? 0 : gridHeight }}
      >
        {message && !isParked && <RecoveryButton call={call} />}
        {message && (
          <Button label={isParked ? "Done" : "Close"} variant="neutral" onPress={onClose} />
        )}
      </View>
    </VoiceCallLayout>
  );
}

function ParkSlotCard({ slot }: { slot: number | null }) {
  return (
    <Card accessible className="my-3 items-center px-12 py-4">
      <Text variant="secondary">Slot</Text>
      <Text
        weight="bold"
        color="success"
        isTabular
        allowFontScaling={false}
        style={{ fontSize: 56, lineHeight: 64 }}
      >
        {slot}
      </Text>
    </Card>
  );
}
