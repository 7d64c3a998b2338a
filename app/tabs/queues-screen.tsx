import { QueueCard } from "@/components/queues/queue-card";
import { Badge } from "@/components/ui/badge";
import { QueryList } from "@/components/ui/query-list";
import { TabScreen } from "@/components/ui/screen";
import { SkeletonCards } from "@/components/ui/skeleton";
import { useIsOnline } from "@/hooks/use-is-online";
import { useQueueStats } from "@/hooks/use-queues";

import type { TabScreenProps } from "../navigation/routes";

export function QueuesScreen({ navigation }: TabScreenProps<"Queues">) {
  const query = useQueueStats();
  const isStale = !useIsOnline() || query.isError;
  const isLive = Boolean(query.data?.length) && !isStale;

  return (
    <TabScreen
      title="Queues"
      headerRight={isLive && <Badge label="Live" color="success" icon="record" />}
    >
      <QueryList
        query={query}
        items={query.data ?? []}
        keyExtractor={(stat) => stat.queueId}
        renderItem={({ item: stat }) => (
          <QueueCard
            stat={stat}
            isStale={isStale}
            onPress={() =>
              navigation.navigate("QueueAgents", { queueId: stat.queueId, name: stat.name })
            }
          />
        )}
        skeleton={<SkeletonCards />}
        offlineMessage="These figures are no longer live."
        emptyState={{
          icon: "queues",
          title: "No queues yet",
          message: "Ask your administrator to set up a queue or a ring group.",
        }}
      />
    </TabScreen>
  );
}
