import type { QueryClient } from "@tanstack/react-query";

import type { Adapters } from "./adapters/adapters";
import type { ApiClient } from "./api/api-client";
import { getMeQuery } from "./auth/me-query";
import { createSession, type Session } from "./auth/session";
import { createPermissionTracker, type PermissionTracker } from "./permissions/permission-tracker";
import { createQueryCache } from "./query/query-cache";
import { type Connectivity, createConnectivity } from "./realtime/connectivity";
import { createRealtime, type Realtime } from "./realtime/realtime";

/** The services that every domain builds on. */
export interface CoreServices {
  adapters: Adapters;
  api: ApiClient;
  queryClient: QueryClient;
  session: Session;
  realtime: Realtime;
  connectivity: Connectivity;
  permissions: PermissionTracker;
}

export function createCoreServices(adapters: Adapters): CoreServices {
  const queryCache = createQueryCache(adapters.keyValueStorage);
  const { queryClient } = queryCache;
  const session = createSession(adapters, queryCache);
  const { api } = session;
  const realtime = createRealtime(adapters, session);
  const connectivity = createConnectivity(adapters.networkStatus, realtime);
  const permissions = createPermissionTracker(adapters.permissions, adapters.appLifecycle);

  realtime.onConnect(() => queryClient.invalidateQueries());
  // Code that runs without a screen reads `me`, so it is refetched even when nothing observes it.
  const refetchMe = () => queryClient.prefetchQuery({ ...getMeQuery(api), staleTime: 0 });
  realtime.onConnect(refetchMe);
  realtime.on("me.changed", refetchMe);

  return { adapters, api, queryClient, session, realtime, connectivity, permissions };
}
