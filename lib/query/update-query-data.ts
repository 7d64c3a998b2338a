import type { DataTag, QueryClient, QueryKey } from "@tanstack/react-query";

/**
 * Applies a server event to cached data, if there is any. `update` must be idempotent.
 *
 * `setQueryData` alone loses two things: a fetch in flight overwrites the change with older data,
 * and data that is waiting for a refetch is marked as fresh.
 */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data, Error>,
  update: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  if (!query) return;

  const applyUpdate = () => {
    const { data } = query.state;
    if (data !== undefined) query.setState({ data: update(data) });
  };
  applyUpdate();
  if (query.state.fetchStatus === "idle") return;

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query !== query || query.state.fetchStatus !== "idle") return;
    unsubscribe();
    applyUpdate();
  });
}
