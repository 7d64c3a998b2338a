import { useQuery } from "@tanstack/react-query";

import { hasErrorStatus } from "@/lib/api/api-error";

import { useMe } from "./use-me";
import { useServices } from "./use-services";

export function useQueueStats() {
  return useQuery(useServices().queues.statsQuery);
}

export function useQueueAgents(queueId: string) {
  return useQuery(useServices().queues.getAgentsQuery(queueId));
}

/** True for a supervisor, unless the server has refused the queues with a 403. */
export function useHasQueueAccess(): boolean {
  const isSupervisor = useMe().data?.account.role === "supervisor";
  const { error } = useQuery({ ...useServices().queues.statsQuery, enabled: isSupervisor });
  return isSupervisor && !hasErrorStatus(error, 403);
}
