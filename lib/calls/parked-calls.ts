import { queryOptions } from "@tanstack/react-query";

import type { ApiClient } from "@/lib/api/api-client";
import type { CoreServices } from "@/lib/core-services";

export function getParkedCallsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ["parked-calls"],
    queryFn: () => api.get("/parked-calls"),
    meta: { isPersisted: false },
  });
}

export function subscribeToParkedCalls({ api, queryClient, realtime }: CoreServices): void {
  realtime.on("parking.changed", ({ parkedCalls }) =>
    queryClient.setQueryData(getParkedCallsQuery(api).queryKey, parkedCalls),
  );
}
