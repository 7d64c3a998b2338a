import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useCallMedia } from "@/hooks/use-calls";
import { useNetworkQuality } from "@/hooks/use-network-quality";

const LEVELS = {
  good: { label: "Good", barCount: 3, barClassName: "bg-success" },
  fair: { label: "Fair", barCount: 2, barClassName: "bg-warning" },
  poor: { label: "Poor", barCount: 1, barClassName: "bg-danger" },
  lost: { label: "Lost", barCount: 0, barClassName: "" },
};

const BAR_HEIGHTS = [6, 10, 14];

export function NetworkIndicator({ callId }: { callId: string }) {
  const status = useCallMedia(callId)?.status;
  const quality = useNetworkQuality(callId);
  if (!status || status === "connecting") return null;
  const { label, barCount, barClassName } = LEVELS[status === "reconnecting" ? "lost" : quality];

  return (
    <View
      accessible
      role="img"
      aria-label={`Connection: ${label}`}
      className="flex-row items-center gap-1.5"
    >
      <View className="flex-row items-end gap-0.5">
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            className={`w-1 rounded-sm ${index < barCount ? barClassName : "bg-outline"}`}
            style={{ height }}
          />
        ))}
      </View>
      <Text variant="caption" weight="medium" color="foreground" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
