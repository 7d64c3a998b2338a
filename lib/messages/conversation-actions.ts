import { ApiError } from "@/lib/api/api-error";
import type { CoreServices } from "@/lib/core-services";
import { parseDialTarget } from "@/lib/phone-number/parse-dial-target";

import type { MessageCache } from "./message-cache";
import type { Conversation, Message } from "./types";

/** The requests that change a conversation. Each one puts its result in the cache. */
export function createConversationActions({ api }: CoreServices, cache: MessageCache) {
  async function storeResult(request: Promise<Conversation>): Promise<Conversation> {
    const conversation = await request;
    cache.storeConversation(conversation);
    return conversation;
  }

  const getPath = (conversationId: string) => ({ conversation_id: conversationId });

  return {
    /** Returns the chat with a colleague. An existing one is found offline too. */
    async openChat(userId: string): Promise<Conversation> {
      const chat = cache.findChat(userId);
      return chat ?? storeResult(api.post("/conversations/chats", { body: { userId } }));
    },

    /** `numberText` is as typed or saved. Without `callerId`, the user's default one is used. */
    async openSmsThread(numberText: string, regionCode: string, callerId?: string) {
      const { kind, number } = parseDialTarget(numberText, regionCode);
      if (kind !== "external") {
        const code = kind === "emergency" ? "emergency_number" : "invalid_number";
        throw new ApiError(code, `numberText is of kind '${kind}', not an external number`);
      }
      return storeResult(api.post("/conversations/sms", { body: { number, callerId } }));
    },

    createGroup: (body: { name: string; memberIds: string[] }) =>
      storeResult(api.post("/conversations/groups", { body })),

    renameGroup: (id: string, name: string) =>
      storeResult(
        api.patch("/conversations/{conversation_id}", { path: getPath(id), body: { name } }),
      ),

    addGroupMembers: (id: string, memberIds: string[]) =>
      storeResult(
        api.post("/conversations/{conversation_id}/members", {
          path: getPath(id),
          body: { memberIds },
        }),
      ),

    async leaveGroup(id: string): Promise<void> {
      await api.post("/conversations/{conversation_id}/leave", { path: getPath(id) });
      cache.removeConversation(id);
    },

    markRead: (id: string, sequence: number) =>
      storeResult(
        api.post("/conversations/{conversation_id}/read", {
          path: getPath(id),
          body: { sequence },
        }),
      ),

    /** The new state arrives as an event. The response could be older than that event. */
    async retrySms({ id, conversationId }: Pick<Message, "id" | "conversationId">): Promise<void> {
      const path = { ...getPath(conversationId), message_id: id };
      await api.post("/conversations/{conversation_id}/messages/{message_id}/retry", { path });
    },

    async deleteSms({ id, conversationId }: Pick<Message, "id" | "conversationId">): Promise<void> {
      const path = { ...getPath(conversationId), message_id: id };
      await api.delete("/conversations/{conversation_id}/messages/{message_id}", { path });
    },
  };
}
