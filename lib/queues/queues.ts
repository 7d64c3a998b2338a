import { queryOptions } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import type { CoreServices } from "@/lib/core-services";
import { refetchQueries } from "@/lib/query/refetch-queries";

/** `receivedAt` is on the phone's clock, which can differ from the server's `updatedAt`. */
export type QueueStat = Schemas["QueueStat"] & { receivedAt: number };

const STATS_KEY = ["queues", "stats"];

function selectNewerStat(stat: QueueStat, candidates: readonly QueueStat[]): QueueStat {
  const candidate = candidates.find(({ queueId }) => queueId === stat.queueId);
  const isNewer = candidate && Date.parse(candidate.updatedAt) >= Date.parse(stat.updatedAt);
  return isNewer ? candidate : stat;
}

/** The supervisor's queries, kept current by `queue.stat` events. */
export function createQueues({ api, queryClient, realtime }: CoreServices) {
  const getCachedStats = () => queryClient.getQueryData<QueueStat[]>(STATS_KEY) ?? [];

  const statsQuery = queryOptions({
    queryKey: STATS_KEY,
    staleTime: 0,
    async queryFn() {
      const startedAt = Date.now();
      const stats = await api.get("/queues");
      // An event that arrived during the request can be newer than the response.
      const eventStats = getCachedStats().filter(({ receivedAt }) => receivedAt > startedAt);
      return stats.map((stat) => selectNewerStat({ ...stat, receivedAt: Date.now() }, eventStats));
    },
  });

  function getAgentsQuery(queueId: string) {
    return queryOptions({
      queryKey: ["queues", "agents", queueId],
      staleTime: 0,
      queryFn: () => api.get("/queues/{queue_id}/agents", { path: { queue_id: queueId } }),
    });
  }

  const refetchQueues = () => refetchQueries(queryClient, ["queues"]);

  realtime.on("queue.stat", ({ stat }) => {
    const cachedStats = getCachedStats();
    if (!cachedStats.some(({ queueId }) => queueId === stat.queueId)) return refetchQueues();
    const eventStats = [{ ...stat, receivedAt: Date.now() }];
    queryClient.setQueryData(
      STATS_KEY,
      cachedStats.map((cachedStat) => selectNewerStat(cachedStat, eventStats)),
    );
  });
  realtime.on("directory.changed", refetchQueues);

  return { statsQuery, getAgentsQuery };
}
