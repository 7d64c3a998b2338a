import { queryOptions } from "@tanstack/react-query";

import type { CoreServices } from "@/lib/core-services";
import { getSignedUrlQuery } from "@/lib/files/signed-url-query";

/** The local URI of a voicemail or a greeting, which is downloaded on first use. */
export function getAudioFileQuery(core: CoreServices, fileKey: string) {
  const { audioCache } = core.adapters;
  return queryOptions({
    queryKey: ["audio-file", fileKey],
    async queryFn() {
      const cachedUri = audioCache.findUri(fileKey);
      if (cachedUri) return cachedUri;
      // The URL is used once, so it is not kept.
      const url = await core.queryClient.fetchQuery({
        ...getSignedUrlQuery(core, fileKey),
        gcTime: 0,
      });
      return audioCache.downloadFile(fileKey, url);
    },
    staleTime: "static",
    // The system may delete the file, so each new player looks for it again.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
