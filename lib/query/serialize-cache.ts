import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { limitPages } from "./limit-pages";

/** A refetch requests every restored page in sequence, so more pages would delay the newest rows. */
export const MAX_STORED_PAGE_COUNT = 5;

/** Android cannot read a storage value above 2 MB, and some characters take several bytes. */
export const MAX_STORED_LENGTH = 1_500_000;

/**
 * Encodes the cache as JSON. If that is too long, only the first page of each list is kept, as it
 * always is for a query with `meta: { isFirstPageOnly: true }`.
 */
export function serializeCache(cache: PersistedClient): string {
  const json = JSON.stringify(limitCachedPages(cache, MAX_STORED_PAGE_COUNT));
  return json.length <= MAX_STORED_LENGTH ? json : JSON.stringify(limitCachedPages(cache, 1));
}

function limitCachedPages(cache: PersistedClient, pageCount: number): PersistedClient {
  const queries = cache.clientState.queries.map((query) => {
    const { data } = query.state;
    if (!isInfiniteData(data)) return query;
    const storedData = limitPages(data, query.meta?.isFirstPageOnly ? 1 : pageCount);
    return { ...query, state: { ...query.state, data: storedData } };
  });
  return { ...cache, clientState: { ...cache.clientState, queries } };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}
