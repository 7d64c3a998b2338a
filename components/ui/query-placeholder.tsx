import type { ReactElement } from "react";

import { useIsOnline } from "@/hooks/use-is-online";

import { EmptyState, ErrorState } from "./empty-state";

/** The part of a useQuery result that the placeholder reads. */
export interface PlaceholderQuery {
  isError: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps {
  query: PlaceholderQuery;
  skeleton: ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    const message = "This will load when you’re back online.";
    return <EmptyState icon="offline" color="muted" title="No connection" message={message} />;
  }
  if (query.isError) {
    return <ErrorState isRetrying={query.isFetching} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
