import { queryOptions } from "@tanstack/react-query";

import type { IceServer } from "@/lib/adapters/web-rtc";
import type { ApiClient } from "@/lib/api/api-client";
import type { CoreServices } from "@/lib/core-services";

function getIceServersQuery(api: ApiClient) {
  return queryOptions({ queryKey: ["ice-servers"], queryFn: () => api.get("/ice-servers") });
}

/** Reads the stored TURN credentials, which last for days. No call waits for new ones. */
export function getCachedIceServers({ api, queryClient }: CoreServices): IceServer[] {
  return queryClient.getQueryData(getIceServersQuery(api).queryKey)?.iceServers ?? [];
}

export function refreshIceServers({ api, queryClient }: CoreServices): Promise<void> {
  return queryClient.prefetchQuery(getIceServersQuery(api));
}
