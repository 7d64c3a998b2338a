import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import type { ApiClient } from "@/lib/api/api-client";

import type { ConversationFilter } from "./types";

export const CONVERSATION_LIST_KEY = "conversations";
export const CONVERSATION_KEY = "conversation";
export const MESSAGE_LIST_KEY = "messages";

export function getConversationListQuery(api: ApiClient, filter: ConversationFilter) {
  return infiniteQueryOptions({
    queryKey: [CONVERSATION_LIST_KEY, filter],
    queryFn: ({ pageParam }) => api.get("/conversations", { query: { filter, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getConversationQuery(api: ApiClient, conversationId: string) {
  const path = { conversation_id: conversationId };
  return queryOptions({
    queryKey: [CONVERSATION_KEY, conversationId],
    queryFn: () => api.get("/conversations/{conversation_id}", { path }),
  });
}

/** The pages, and the messages in each, are ordered newest first. */
export function getMessageListQuery(api: ApiClient, conversationId: string) {
  const path = { conversation_id: conversationId };
  return infiniteQueryOptions({
    queryKey: [MESSAGE_LIST_KEY, conversationId],
    queryFn: ({ pageParam }) =>
      api.get("/conversations/{conversation_id}/messages", { path, query: { cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // Many conversations are stored, and all of them share one size limit.
    meta: { isFirstPageOnly: true },
  });
}

export function getUnreadCountsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ["unread-messages"],
    queryFn: () => api.get("/conversations/unread"),
  });
}
