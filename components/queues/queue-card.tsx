import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/use-colors";
import type { QueueStat } from "@/lib/queues/queues";

import { QueueFigures } from "./queue-figures";

interface QueueCardProps {
  stat: QueueStat;
  isStale: boolean;
  onPress: () => void;
}

export function QueueCard({ stat, isStale, onPress }: QueueCardProps) {
  const colors = useColors();
  const isQueue = stat.kind === "queue";
  const hasCallers = stat.waiting > 0 && !isStale;
  return (
    <Card className="mx-4 mb-3" style={{ borderColor: hasCallers ? colors.amber : colors.border }}>
      <Pressable feedback="highlight" accessibilityHint="Lists the agents" onPress={onPress}>
        <View className="flex-row items-center gap-3 p-4">
          <IconTile
            icon={isQueue ? "headset" : "group"}
            color={isQueue ? "primary" : "dnd"}
            size={40}
          />
          <View className="flex-1">
            <Text variant="rowTitle" numberOfLines={2}>
              {stat.name}
            </Text>
            <Text variant="secondary">
              {isQueue ? "Queue" : "Ring group"} · Ext. {stat.number}
            </Text>
            {isStale && (
              <View className="mt-1 flex-row">
                <Badge label="Out of date" color="warning" icon="clock" />
              </View>
            )}
          </View>
          <Icon name="chevronRight" size={18} color="outline" />
        </View>
        <Divider />
        <QueueFigures stat={stat} isStale={isStale} />
      </Pressable>
    </Card>
  );
}
