import { queryOptions } from "@tanstack/react-query";

import type { CoreServices } from "@/lib/core-services";

/** Well under the 30 minutes for which the server accepts a signed URL. */
const REUSE_DURATION_MS = 10 * 60_000;

/** A URL that loads a stored file without a header, for images, players and downloads. */
export function getSignedUrlQuery({ api, session, adapters }: CoreServices, fileKey: string) {
  return queryOptions({
    queryKey: ["signed-url", fileKey],
    async queryFn() {
      const { serverUrl } = await session.getEndpoint();
      const { path } = await api.get("/files/{key}/signed-url", { path: { key: fileKey } });
      return adapters.transport.resolveUrl(serverUrl + path);
    },
    // "static" ignores the invalidation on a reconnect, whose new URL would restart a player.
    staleTime: ({ state }) => (Date.now() - state.dataUpdatedAt < REUSE_DURATION_MS ? "static" : 0),
    gcTime: REUSE_DURATION_MS,
    meta: { isPersisted: false },
  });
}
