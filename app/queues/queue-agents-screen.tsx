import { useEffect } from "react";

import { AgentRow } from "@/components/queues/agent-row";
import { QueueFigures } from "@/components/queues/queue-figures";
import { Card } from "@/components/ui/card";
import { QueryList } from "@/components/ui/query-list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { useIsOnline } from "@/hooks/use-is-online";
import { useHasQueueAccess, useQueueAgents, useQueueStats } from "@/hooks/use-queues";

import type { RootScreenProps } from "../navigation/routes";

export function QueueAgentsScreen({ navigation, route }: RootScreenProps<"QueueAgents">) {
  const { queueId } = route.params;
  const query = useQueueAgents(queueId);
  const statsQuery = useQueueStats();
  const stat = statsQuery.data?.find((candidate) => candidate.queueId === queueId);
  const isOnline = useIsOnline();
  const hasQueueAccess = useHasQueueAccess();

  useEffect(() => {
    if (!hasQueueAccess && navigation.isFocused()) navigation.goBack();
  }, [hasQueueAccess, navigation]);

  return (
    <Screen>
      <QueryList
        query={query}
        items={query.data ?? []}
        keyExtractor={(agent) => agent.id}
        renderItem={({ item }) => <AgentRow agent={item} />}
        offlineMessage="These figures are no longer live."
        ListHeaderComponent={
          <>
            {stat && (
              <Card className="mx-4 mt-2">
                <QueueFigures stat={stat} isStale={!isOnline || statsQuery.isError} />
              </Card>
            )}
            <SectionHeader title="Agents" />
          </>
        }
        emptyState={{
          icon: "headset",
          title: "No agents",
          message: "Ask your administrator to add agents.",
        }}
      />
    </Screen>
  );
}
