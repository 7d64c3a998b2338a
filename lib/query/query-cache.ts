import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import type { KeyValueStorage } from "@/lib/adapters/storage";

import { serializeCache } from "./serialize-cache";

/** Increase this when the shape of cached data changes. A stored cache of another version is dropped. */
const CACHE_FORMAT_VERSION = "1";
const STORAGE_KEY = "query-cache";
const STALE_TIME_MS = 60_000;

export interface QueryCache {
  queryClient: QueryClient;
  /** Resolves when the stored cache is loaded or found unusable. */
  restoration: Promise<void>;
  clear(): Promise<void>;
}

/** Creates the query client and persists it. `meta: { isPersisted: false }` excludes a query. */
export function createQueryCache(storage: KeyValueStorage): QueryCache {
  // The API client owns retries. `networkMode: "always"` fails at once offline instead of pausing.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: "always", staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeCache,
  });
  const [, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which would empty the cache offline.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  });

  return {
    queryClient,
    restoration: restoration.catch(() => undefined),
    async clear() {
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
