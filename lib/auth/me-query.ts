import { queryOptions } from "@tanstack/react-query";

import type { ApiClient } from "@/lib/api/api-client";

/** The signed-in user's account, extension, status and company settings. */
export function getMeQuery(api: ApiClient) {
  return queryOptions({ queryKey: ["me"], queryFn: () => api.get("/me") });
}
