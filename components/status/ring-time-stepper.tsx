import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { MAX_RING_SEC, MIN_RING_SEC } from "@/lib/status/forwarding";

const STEP_SEC = 5;

interface RingTimeStepperProps {
  ringSec: number;
  onChange: (ringSec: number) => void;
}

export function RingTimeStepper({ ringSec, onChange }: RingTimeStepperProps) {
  const valueText = `${ringSec} seconds`;
  useAnnouncement(valueText);

  return (
    <Card className="flex-row items-center gap-2 py-2.5 pl-4 pr-3">
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="secondary">Ring first for</Text>
        <Text variant="rowTitle" isTabular>
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="remove"
        label="Shorter ring time"
        variant="secondary"
        haptic="light"
        disabled={ringSec <= MIN_RING_SEC}
        onPress={() => onChange(Math.max(ringSec - STEP_SEC, MIN_RING_SEC))}
      />
      <IconButton
        icon="add"
        label="Longer ring time"
        variant="secondary"
        haptic="light"
        disabled={ringSec >= MAX_RING_SEC}
        onPress={() => onChange(Math.min(ringSec + STEP_SEC, MAX_RING_SEC))}
      />
    </Card>
  );
}
