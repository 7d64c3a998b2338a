import type { Conversation, Message } from "@/lib/messages/types";
import type { ClientEventOf } from "@/lib/realtime/events";

import type { FakeAuth } from "./auth-routes";
import type { FakeFiles } from "./file-routes";
import { FakeApiError, type FakeRouter } from "./router";

const PAGE_SIZE = 50;

/** Serves conversations and messages as the signed-in user sees them. */
export function addMessageRoutes(router: FakeRouter, auth: FakeAuth, files: FakeFiles) {
  const conversations = new Map<string, Conversation>();
  const storedMessages: Message[] = [];
  const getUserId = () => auth.me.account.id;
  const listMessages = (id: string) => storedMessages.filter((item) => item.conversationId === id);

  function getConversation(id: string): Conversation {
    const conversation = conversations.get(id);
    if (!conversation) throw new FakeApiError(404, "conversation_not_found");
    const messages = listMessages(id);
    const lastMessage = messages.at(-1) ?? null;
    const unread = messages
      .slice(conversation.lastReadSequence)
      .filter(({ senderId }) => senderId !== getUserId()).length;
    const lastMessageAt = lastMessage?.sentAt ?? conversation.lastMessageAt;
    return { ...conversation, lastMessage, lastMessageAt, unread };
  }

  function addConversation(overrides: Partial<Conversation> = {}): Conversation {
    const conversation: Conversation = {
      id: crypto.randomUUID(),
      kind: "chat",
      title: "Leo Park",
      memberIds: [getUserId(), "leo"],
      externalNumber: null,
      companyNumber: null,
      lastMessage: null,
      lastMessageAt: new Date().toISOString(),
      lastReadSequence: 0,
      unread: 0,
      ...overrides,
    };
    conversations.set(conversation.id, conversation);
    return conversation;
  }

  function updateConversation(id: string, changes: Partial<Conversation>): Conversation {
    conversations.set(id, { ...getConversation(id), ...changes });
    const conversation = getConversation(id);
    router.serverEvents.emit({ type: "conversation.changed", conversation });
    return conversation;
  }

  /** Stores a message, from the other side unless `overrides` says otherwise, and announces it. */
  function addMessage(conversationId: string, overrides: Partial<Message> = {}): Message {
    const { kind, title, memberIds, lastMessage } = getConversation(conversationId);
    const message: Message = {
      id: crypto.randomUUID(),
      conversationId,
      sequence: (lastMessage?.sequence ?? 0) + 1,
      clientMessageId: null,
      senderId: memberIds.find((id) => id !== getUserId()) ?? null,
      senderName: kind === "sms" ? null : title,
      body: "Hello",
      attachment: null,
      sentAt: new Date().toISOString(),
      state: "sent",
      failureReason: null,
      ...overrides,
    };
    storedMessages.push(message);
    const { unread } = getConversation(conversationId);
    router.serverEvents.emit({ type: "message.new", message, unread });
    return message;
  }

  function setMessageState(messageId: string, state: Message["state"]): Message {
    const index = storedMessages.findIndex(({ id }) => id === messageId);
    const storedMessage = storedMessages[index];
    if (!storedMessage) throw new FakeApiError(404, "message_not_found");
    const message = { ...storedMessage, state, failureReason: null };
    storedMessages[index] = message;
    router.serverEvents.emit({ type: "message.state", message });
    return message;
  }

  function removeConversation(conversationId: string): undefined {
    conversations.delete(conversationId);
    router.serverEvents.emit({ type: "conversation.removed", conversationId });
  }

  function handleSend(event: ClientEventOf<"message.send">) {
    const { conversationId, clientMessageId, body, fileKey } = event;
    const sender = { senderId: getUserId(), senderName: auth.me.extension.displayName };
    const attachment = files.uploads.get(fileKey ?? "") ?? null;
    const message =
      storedMessages.find((item) => item.clientMessageId === clientMessageId) ??
      addMessage(conversationId, { ...sender, clientMessageId, body, attachment });
    router.serverEvents.emit({ type: "message.state", message });
  }

  function listConversations(filter: string): Conversation[] {
    return [...conversations.keys()]
      .map(getConversation)
      .filter(({ kind }) => (kind === "sms") === (filter === "sms"))
      .filter(({ kind, lastMessage }) => kind === "group" || lastMessage)
      .sort((a, b) => b.lastMessageAt.localeCompare(a.lastMessageAt));
  }

  const countUnread = (filter: string) =>
    listConversations(filter).reduce((sum, { unread }) => sum + unread, 0);

  router.clientEvents.add((event) => event.type === "message.send" && handleSend(event));
  router.handle("get", "/conversations", ({ query }) => ({
    items: listConversations(query?.filter ?? "chat"),
    nextCursor: null,
  }));
  router.handle("get", "/conversations/unread", () => ({
    chat: countUnread("chat"),
    sms: auth.me.companySettings.smsEnabled ? countUnread("sms") : 0,
  }));
  router.handle("post", "/conversations/chats", ({ body }) =>
    addConversation({ memberIds: [getUserId(), body.userId] }),
  );
  router.handle("post", "/conversations/sms", ({ body }) =>
    addConversation({
      kind: "sms",
      memberIds: [getUserId()],
      externalNumber: body.number,
      companyNumber: body.callerId ?? auth.me.extension.defaultCallerId,
    }),
  );
  router.handle("post", "/conversations/groups", ({ body }) =>
    addConversation({
      kind: "group",
      title: body.name,
      memberIds: [getUserId(), ...body.memberIds],
    }),
  );
  router.handle("get", "/conversations/{conversation_id}", ({ path }) =>
    getConversation(path.conversation_id),
  );
  router.handle("patch", "/conversations/{conversation_id}", ({ path, body }) =>
    updateConversation(path.conversation_id, { title: body.name }),
  );
  router.handle("post", "/conversations/{conversation_id}/members", ({ path, body }) => {
    const { id, memberIds } = getConversation(path.conversation_id);
    return updateConversation(id, { memberIds: [...memberIds, ...body.memberIds] });
  });
  router.handle("post", "/conversations/{conversation_id}/leave", ({ path }) =>
    removeConversation(path.conversation_id),
  );
  router.handle("post", "/conversations/{conversation_id}/read", ({ path, body }) =>
    updateConversation(path.conversation_id, { lastReadSequence: body.sequence }),
  );
  router.handle("get", "/conversations/{conversation_id}/messages", ({ path, query }) => {
    const messages = listMessages(getConversation(path.conversation_id).id);
    const end = query?.cursor ? Number(query.cursor) - 1 : messages.length;
    const start = Math.max(end - PAGE_SIZE, 0);
    return {
      items: messages.slice(start, end).reverse(),
      nextCursor: start ? `${start + 1}` : null,
    };
  });
  router.handle(
    "post",
    "/conversations/{conversation_id}/messages/{message_id}/retry",
    ({ path }) => setMessageState(path.message_id, "sent"),
  );
  router.handle("delete", "/conversations/{conversation_id}/messages/{message_id}", ({ path }) =>
    setMessageState(path.message_id, "deleted"),
  );

  return { addConversation, updateConversation, removeConversation, addMessage, listMessages };
}
