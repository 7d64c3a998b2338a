import { waitFor } from "@testing-library/react-native";

import { getConversationListQuery, getMessageListQuery } from "@/lib/messages/queries";
import { createTestApp, type TestApp } from "@/test/support/test-app";

export const PDF_FILE = {
  uri: "file:///cache/report.pdf",
  name: "report.pdf",
  sizeBytes: 2048,
  mime: "application/pdf",
};

/** Starts a signed-in app that has one conversation, with `messageCount` messages in its cache. */
export async function createAppWithConversation(overrides = {}, messageCount = 1) {
  let conversationId = "";
  const app = await createTestApp({
    arrange({ backend }) {
      conversationId = backend.messages.addConversation(overrides).id;
      for (let index = 1; index <= messageCount; index++) {
        backend.messages.addMessage(conversationId, { body: `Message ${index}` });
      }
    },
  });
  await waitFor(() => expect(getCachedBodies(app, conversationId)).not.toEqual([]));
  return { ...app, conversationId };
}

/** Oldest first. */
export function getCachedBodies({ services }: TestApp, conversationId: string): string[] {
  const { queryKey } = getMessageListQuery(services.api, conversationId);
  const pages = services.queryClient.getQueryData(queryKey)?.pages ?? [];
  return pages.flatMap((page) => page.items.map(({ body }) => body)).reverse();
}

export function getListedConversations({ services }: TestApp) {
  const { queryKey } = getConversationListQuery(services.api, "chat");
  return services.queryClient.getQueryData(queryKey)?.pages.flatMap((page) => page.items) ?? [];
}

/** The bodies that the server holds from the signed-in user, oldest first. */
export function getSentBodies({ backend }: TestApp, conversationId: string): string[] {
  const messages = backend.messages.listMessages(conversationId);
  return messages.filter(({ clientMessageId }) => clientMessageId).map(({ body }) => body);
}

export function getOutboxItems({ services }: TestApp) {
  return services.messages.outbox.store.getState().items;
}

export function getSendEvents({ socket }: TestApp) {
  return socket.receivedEvents.filter(({ type }) => type === "message.send");
}
