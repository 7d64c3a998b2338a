import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import type { CoreServices } from "@/lib/core-services";
import { updateQueryData } from "@/lib/query/update-query-data";

import { createGreetings } from "./greetings";

export type Voicemail = Schemas["Voicemail"];

const ROOT_KEY = "voicemails";

/** The mailbox's queries and actions, kept current by socket events. */
export function createVoicemail(core: CoreServices) {
  const { adapters, api, queryClient, realtime, session } = core;

  const listQuery = infiniteQueryOptions({
    queryKey: [ROOT_KEY, "list"],
    queryFn: ({ pageParam }) => api.get("/voicemails", { query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  });
  const unreadQuery = queryOptions({
    queryKey: [ROOT_KEY, "unread"],
    queryFn: () => api.get("/voicemails/unread"),
  });

  /** For a voicemail that the list does not have yet, as after a tap on its alert. */
  function getDetailQuery(voicemailId: string) {
    return queryOptions({
      queryKey: [ROOT_KEY, "detail", voicemailId],
      queryFn: () => api.get("/voicemails/{voicemail_id}", { path: { voicemail_id: voicemailId } }),
      gcTime: 0,
      meta: { isPersisted: false },
    });
  }

  /** Loads the list even before its tab has opened, so that it is readable offline. */
  async function refetchMailbox() {
    // A response that is already on its way could predate the change.
    await queryClient.cancelQueries({ queryKey: [ROOT_KEY] });
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: [ROOT_KEY] }),
      queryClient.prefetchInfiniteQuery(listQuery),
      queryClient.prefetchQuery(unreadQuery),
    ]);
  }

  function updateItems(update: (items: Voicemail[]) => Voicemail[]) {
    updateQueryData(queryClient, listQuery.queryKey, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: update(page.items) })),
    }));
  }

  async function setRead(voicemailId: string, read: boolean) {
    const path = { voicemail_id: voicemailId };
    await api.patch("/voicemails/{voicemail_id}", { path, body: { read } });
    updateItems((items) =>
      items.map((item) => (item.id === voicemailId ? { ...item, read } : item)),
    );
  }

  async function deleteVoicemail({ id, audioKey }: Voicemail) {
    await api.delete("/voicemails/{voicemail_id}", { path: { voicemail_id: id } });
    updateItems((items) => items.filter((item) => item.id !== id));
    adapters.audioCache.deleteFile(audioKey);
  }

  async function restoreVoicemail({ id }: Voicemail) {
    await api.post("/voicemails/{voicemail_id}/restore", { path: { voicemail_id: id } });
    await refetchMailbox();
  }

  realtime.onConnect(refetchMailbox);
  realtime.on("voicemail.changed", refetchMailbox);
  // The company may have turned transcripts on or off.
  realtime.on("me.changed", () => queryClient.invalidateQueries({ queryKey: listQuery.queryKey }));
  session.onClearUserData(() => adapters.audioCache.deleteAllFiles());

  return {
    listQuery,
    unreadQuery,
    getDetailQuery,
    setRead,
    deleteVoicemail,
    restoreVoicemail,
    greetings: createGreetings(core),
  };
}
