import type { CoreServices } from "@/lib/core-services";

import type { MessageCache } from "./message-cache";
import {
  CONVERSATION_KEY,
  getConversationListQuery,
  getMessageListQuery,
  MESSAGE_LIST_KEY,
} from "./queries";
import type { Conversation } from "./types";

const RECENT_CONVERSATION_COUNT = 15;

/**
 * On each connect, caches the newest page of the recent conversations, and evicts the others unless
 * they have a draft or an unsent message.
 */
export function syncRecentConversations(
  core: CoreServices,
  cache: MessageCache,
  listUnsentConversationIds: () => string[],
): void {
  const { api, queryClient, realtime } = core;

  async function prefetchMessages({ id, lastMessage }: Conversation) {
    const query = getMessageListQuery(api, id);
    const messages = queryClient.getQueryData(query.queryKey)?.pages[0]?.items ?? [];
    const lastSequence = lastMessage?.sequence ?? 0;
    const isComplete = messages.every(({ sequence }, index) => sequence === lastSequence - index);
    if (!lastMessage || (messages.length > 0 && isComplete)) return;
    await queryClient.prefetchInfiniteQuery(query);
  }

  realtime.onConnect(async () => {
    await Promise.all([
      queryClient.prefetchInfiniteQuery(getConversationListQuery(api, "chat")),
      queryClient.prefetchInfiniteQuery(getConversationListQuery(api, "sms")),
    ]);
    const recentConversations = cache
      .listConversations()
      .sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt))
      .slice(0, RECENT_CONVERSATION_COUNT);
    const retainedIds = [
      ...recentConversations.map(({ id }) => id),
      ...listUnsentConversationIds(),
    ];
    for (const key of [CONVERSATION_KEY, MESSAGE_LIST_KEY]) {
      queryClient.removeQueries({
        queryKey: [key],
        type: "inactive",
        predicate: ({ queryKey }) => !retainedIds.includes(String(queryKey[1])),
      });
    }
    // One at a time, so that they do not delay a call that woke the app.
    for (const conversation of recentConversations) {
      if (realtime.store.getState().isConnected) await prefetchMessages(conversation);
    }
  });
}
