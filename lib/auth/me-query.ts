import { type QueryClient, queryOptions } from "@tanstack/react-query";

import type { ApiClient } from "@/lib/api/api-client";

/** The signed-in user's account, extension, status and company settings. */
export function getMeQuery(api: ApiClient) {
  return queryOptions({ queryKey: ["me"], queryFn: () => api.get("/me") });
}

/** For code that runs without React. Returns `undefined` before the account is loaded. */
export function getCachedMe({ api, queryClient }: { api: ApiClient; queryClient: QueryClient }) {
  return queryClient.getQueryData(getMeQuery(api).queryKey);
}
