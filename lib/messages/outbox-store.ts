import * as s from "superstruct";

import type { CoreServices } from "@/lib/core-services";

import { createUserStore } from "./user-store";

const outboxItemSchema = s.object({
  clientMessageId: s.string(),
  conversationId: s.string(),
  body: s.string(),
  /** The file itself is stored under `clientMessageId`. */
  file: s.optional(s.object({ name: s.string(), sizeBytes: s.number(), mime: s.string() })),
  /** Set once the file is uploaded, so that a retry does not upload it again. */
  fileKey: s.optional(s.string()),
  createdAt: s.string(),
  attemptCount: s.number(),
  state: s.enums(["sending", "failed"]),
  /** The user's text for why the server refused the message. */
  failureText: s.optional(s.string()),
});

export type OutboxItem = s.Infer<typeof outboxItemSchema>;

/** The messages that the server has not acknowledged, oldest first. */
export function createOutboxStore(core: CoreServices) {
  const schema = s.object({ items: s.array(outboxItemSchema) });
  const { store, restoration, saveState } = createUserStore(core, "outbox.v1", schema, {
    items: [],
  });
  const getItems = () => store.getState().items;

  function findItem(clientMessageId: string): OutboxItem | undefined {
    return getItems().find((item) => item.clientMessageId === clientMessageId);
  }

  /** If the write fails, the messages are still sent for as long as the app runs. */
  const saveItems = (items: OutboxItem[]) => saveState({ items }).catch(() => undefined);

  return {
    store,
    restoration,
    getItems,
    findItem,
    addItem: (item: OutboxItem) => saveItems([...getItems(), item]),
    updateItem: (clientMessageId: string, changes: Partial<OutboxItem>) =>
      saveItems(
        getItems().map((item) =>
          item.clientMessageId === clientMessageId ? { ...item, ...changes } : item,
        ),
      ),
    removeItem: (clientMessageId: string) =>
      saveItems(getItems().filter((item) => item.clientMessageId !== clientMessageId)),
  };
}
