import type { CoreServices } from "@/lib/core-services";

import { createConversationActions } from "./conversation-actions";
import { createDrafts } from "./drafts";
import { createMessageCache } from "./message-cache";
import { createOutbox } from "./outbox";
import type { MessagePages } from "./page-updates";
import { MESSAGE_LIST_KEY } from "./queries";
import { syncRecentConversations } from "./recent-conversations";

export function createMessages(core: CoreServices) {
  const cache = createMessageCache(core);
  const outbox = createOutbox(core);
  const drafts = createDrafts(core);

  /** The conversations that have a message in the outbox or a draft. */
  function listUnsentConversationIds(): string[] {
    const outboxIds = outbox.store.getState().items.map((item) => item.conversationId);
    return [...new Set([...outboxIds, ...Object.keys(drafts.store.getState())])];
  }

  syncRecentConversations(core, cache, listUnsentConversationIds);

  // A message that the server lists is delivered, even if every acknowledgement was lost.
  core.queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "updated" || query.queryKey[0] !== MESSAGE_LIST_KEY) return;
    const data: MessagePages | undefined = query.state.data;
    for (const { clientMessageId } of data?.pages[0]?.items ?? []) {
      if (clientMessageId) void outbox.deleteMessage(clientMessageId);
    }
  });

  return {
    outbox,
    drafts,
    listUnsentConversationIds,
    findConversation: cache.findConversation,
    ...createConversationActions(core, cache),
  };
}
