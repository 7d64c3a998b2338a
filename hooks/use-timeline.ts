import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getMessageListQuery } from "@/lib/messages/queries";
import { buildTimeline } from "@/lib/messages/timeline";
import type { Conversation } from "@/lib/messages/types";
import { listPageItems } from "@/lib/query/list-page-items";
import { limitPages } from "@/lib/query/limit-pages";
import { updateQueryData } from "@/lib/query/update-query-data";

import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** Returns the rows of an open conversation, and marks the messages that it shows as read. */
export function useTimeline(conversation: Conversation) {
  const { api, messages, queryClient } = useServices();
  const { id } = conversation;
  const userId = useSession((session) => session.userId);
  const query = useInfiniteQuery(getMessageListQuery(api, id));
  const { data } = query;
  const outboxItems = useStore(
    messages.outbox.store,
    useShallow(({ items }) => items.filter((item) => item.conversationId === id)),
  );
  const [unreadRange] = useState(() => {
    // The list's copy is refetched on every connect, so it can be newer than `conversation`.
    const { unread, lastReadSequence, lastMessage } = messages.findConversation(id) ?? conversation;
    if (unread === 0 || !lastMessage) return undefined;
    return { afterSequence: lastReadSequence, lastSequence: lastMessage.sequence };
  });
  const rows = useMemo(() => {
    const storedMessages = listPageItems(data);
    return buildTimeline({ messages: storedMessages, outboxItems, userId, unreadRange });
  }, [data, outboxItems, userId, unreadRange]);

  useMarkRead(conversation, data?.pages[0]?.items[0]?.sequence ?? 0);

  // A refetch requests every loaded page, so the older ones are dropped on leaving.
  useEffect(() => {
    const { queryKey } = getMessageListQuery(api, id);
    return () => updateQueryData(queryClient, queryKey, (data) => limitPages(data, 1));
  }, [api, id, queryClient]);

  return { query, rows };
}

function useMarkRead({ id, unread, lastReadSequence }: Conversation, newestSequence: number) {
  const { adapters, messages, realtime } = useServices();
  const { appLifecycle } = adapters;
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(appLifecycle.subscribe, () =>
    appLifecycle.isForeground(),
  );
  const isConnected = useStore(realtime.store, (state) => state.isConnected);
  const hasUnread = unread > 0 && newestSequence > lastReadSequence;
  const shouldMarkRead = hasUnread && isFocused && isForeground && isConnected;

  useEffect(() => {
    // After a failure the messages stay unread, and the next visit or connect tries again.
    if (shouldMarkRead) messages.markRead(id, newestSequence).catch(() => undefined);
  }, [shouldMarkRead, id, newestSequence, messages]);
}
