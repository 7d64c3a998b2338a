import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/hooks/use-colors";
import { useElapsedSeconds } from "@/hooks/use-elapsed-seconds";
import { formatDuration } from "@/lib/format/duration";
import type { QueueStat } from "@/lib/queues/queues";

const LONG_WAIT_SEC = 120;

interface QueueFiguresProps {
  stat: QueueStat;
  isStale: boolean;
}

/** The four figures of a queue. Stale ones are gray, and their wait is unknown. */
export function QueueFigures({ stat, isStale }: QueueFiguresProps) {
  return stat.waiting > 0 && !isStale ? (
    <TickingFigureRow stat={stat} />
  ) : (
    <FigureRow stat={stat} isStale={isStale} waitSec={stat.longestWaitSec} />
  );
}

function TickingFigureRow({ stat }: { stat: QueueStat }) {
  const waitSec = stat.longestWaitSec + useElapsedSeconds(stat.receivedAt);
  return <FigureRow stat={stat} isStale={false} waitSec={waitSec} />;
}

function FigureRow({ stat, isStale, waitSec }: QueueFiguresProps & { waitSec: number }) {
  const hasCallers = stat.waiting > 0;
  const emptyAgentsColor = hasCallers ? "danger" : "foreground";
  const figures: { label: string; value: string | number; color: ColorToken }[] = [
    { label: "Waiting", value: stat.waiting, color: hasCallers ? "warning" : "foreground" },
    {
      label: "Longest wait",
      value: isStale && hasCallers ? "–" : formatDuration(waitSec),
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
