import { useQuery } from "@tanstack/react-query";

import { getMeQuery } from "@/lib/auth/me-query";

import { useServices } from "./use-services";

/** Sign-in loads this query and the cache persists it, so `data` is normally present at once. */
export function useMe() {
  return useQuery(getMeQuery(useServices().api));
}
