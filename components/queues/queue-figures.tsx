import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/hooks/use-colors";
import { formatDuration } from "@/lib/format/duration";
import { getLongestWaitSec, type QueueStat } from "@/lib/queues/queues";

const TICK_INTERVAL_MS = 1000;
const LONG_WAIT_SEC = 120;

/** The four figures of a queue. Stale ones are gray, and their wait stands still. */
export function QueueFigures({ stat, isStale }: { stat: QueueStat; isStale: boolean }) {
  const hasCallers = stat.waiting > 0;
  const isTicking = useIsFocused() && hasCallers && !isStale;
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTicking]);

  const waitSec = getLongestWaitSec(stat, isStale ? stat.receivedAt : now);
  const emptyAgentsColor = hasCallers ? "danger" : "foreground";
  const figures: { label: string; value: string | number; color: ColorToken }[] = [
    { label: "Waiting", value: stat.waiting, color: hasCallers ? "warning" : "foreground" },
    {
      label: "Longest wait",
      value: formatDuration(waitSec),
      color: waitSec >= LONG_WAIT_SEC ? "danger" : "foreground",
    },
    {
      label: "Available",
      value: stat.agentsAvailable,
      color: stat.agentsAvailable > 0 ? "success" : emptyAgentsColor,
    },
    { label: "On a call", value: stat.agentsOnCall, color: "foreground" },
  ];

  return (
    <View className="flex-row px-2 py-3.5">
      {figures.map(({ label, value, color }) => (
        <View
          key={label}
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow items-center gap-0.5"
        >
          <Text
            variant="title"
            isTabular
            color={isStale ? "muted" : color}
            maxFontSizeMultiplier={1.2}
          >
            {value}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
