import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Cancels first, since a response that is already on its way could predate the change. */
export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
