import type { CoreServices } from "@/lib/core-services";
import { listPageItems } from "@/lib/query/list-page-items";
import { updateQueryData } from "@/lib/query/update-query-data";

import {
  isOutdated,
  removeListedConversation,
  upsertListedConversation,
  upsertMessage,
} from "./page-updates";
import {
  CONVERSATION_KEY,
  CONVERSATION_LIST_KEY,
  getConversationListQuery,
  getConversationQuery,
  getMessageListQuery,
  getUnreadCountsQuery,
} from "./queries";
import { type Conversation, getConversationFilter, isListedByServer, type Message } from "./types";

const FILTERS = ["chat", "sms"] as const;
/** Long enough for an open conversation to mark a new message read, so no badge flashes. */
const UNREAD_REFETCH_DELAY_MS = 300;

/** Keeps the cached conversations and messages in step with the server's events. */
export function createMessageCache({ api, queryClient, realtime, session }: CoreServices) {
  let unreadRefetchTimer: ReturnType<typeof setTimeout> | undefined;
  const getListKey = (filter: (typeof FILTERS)[number]) =>
    getConversationListQuery(api, filter).queryKey;

  function listConversations(): Conversation[] {
    return FILTERS.flatMap((filter) => listPageItems(queryClient.getQueryData(getListKey(filter))));
  }

  function findConversation(conversationId: string): Conversation | undefined {
    return (
      listConversations().find(({ id }) => id === conversationId) ??
      queryClient.getQueryData(getConversationQuery(api, conversationId).queryKey)
    );
  }

  /** Also finds a chat that has no message yet, and so is in no list. */
  function findChat(userId: string): Conversation | undefined {
    const openedConversations = queryClient
      .getQueriesData<Conversation>({ queryKey: [CONVERSATION_KEY] })
      .flatMap(([, conversation]) => conversation ?? []);
    return [...listConversations(), ...openedConversations].find(
      ({ kind, memberIds }) => kind === "chat" && memberIds.includes(userId),
    );
  }

  function storeConversation(conversation: Conversation) {
    const { queryKey } = getConversationQuery(api, conversation.id);
    if (!queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, conversation);
    updateQueryData(queryClient, queryKey, (current) =>
      isOutdated(conversation, current) ? current : conversation,
    );
    if (!isListedByServer(conversation)) return;
    updateQueryData(queryClient, getListKey(getConversationFilter(conversation)), (data) =>
      upsertListedConversation(data, conversation),
    );
  }

  function removeConversation(conversationId: string) {
    for (const filter of FILTERS) {
      updateQueryData(queryClient, getListKey(filter), (data) =>
        removeListedConversation(data, conversationId),
      );
    }
    // An open screen refetches, and shows that the user is no longer a member.
    void queryClient.invalidateQueries(getConversationQuery(api, conversationId));
    void queryClient.resetQueries({ queryKey: getMessageListQuery(api, conversationId).queryKey });
    refetchUnreadCounts();
  }

  function storeMessage(message: Message, unread?: number) {
    const { conversationId, sentAt } = message;
    const { queryKey } = getMessageListQuery(api, conversationId);
    updateQueryData(queryClient, queryKey, (data) => upsertMessage(data, message));

    const conversation = findConversation(conversationId);
    if (!conversation) return void refetchConversation(conversationId);
    const changes = { lastMessage: message, lastMessageAt: sentAt };
    storeConversation({ ...conversation, ...changes, unread: unread ?? conversation.unread });
  }

  async function refetchConversation(conversationId: string) {
    const query = getConversationQuery(api, conversationId);
    await queryClient.cancelQueries(query);
    await queryClient.fetchQuery(query).then(storeConversation, () => undefined);
  }

  function refetchUnreadCounts() {
    unreadRefetchTimer ??= setTimeout(() => {
      unreadRefetchTimer = undefined;
      void queryClient.invalidateQueries(getUnreadCountsQuery(api));
    }, UNREAD_REFETCH_DELAY_MS);
  }

  realtime.on("message.new", ({ message, unread }) => {
    storeMessage(message, unread);
    if (message.senderId !== session.store.getState().userId) refetchUnreadCounts();
  });
  realtime.on("message.state", ({ message }) => storeMessage(message));
  realtime.on("conversation.changed", ({ conversation }) => {
    storeConversation(conversation);
    refetchUnreadCounts();
  });
  realtime.on("conversation.removed", ({ conversationId }) => removeConversation(conversationId));
  // Turning SMS on or off changes the SMS list and its unread count.
  realtime.on("me.changed", () => {
    void queryClient.invalidateQueries({ queryKey: [CONVERSATION_LIST_KEY, "sms"] });
    refetchUnreadCounts();
  });

  return {
    listConversations,
    findConversation,
    findChat,
    storeConversation,
    removeConversation,
    storeMessage,
  };
}

export type MessageCache = ReturnType<typeof createMessageCache>;
