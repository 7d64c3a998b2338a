import * as z from "zod/mini";

import type { CoreServices } from "@/lib/core-services";

import { createUserStore } from "./user-store";

const outboxItemSchema = z.object({
  clientMessageId: z.string(),
  conversationId: z.string(),
  body: z.string(),
  /** The file itself is stored under `clientMessageId`. */
  file: z.optional(z.object({ name: z.string(), sizeBytes: z.number(), mime: z.string() })),
  /** Set once the file is uploaded, so that a retry does not upload it again. */
  fileKey: z.optional(z.string()),
  createdAt: z.string(),
  attemptCount: z.number(),
  state: z.enum(["sending", "failed"]),
  /** The user's text for why the server refused the message. */
  failureText: z.optional(z.string()),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** The messages that the server has not acknowledged, oldest first. */
export function createOutboxStore(core: CoreServices) {
  const schema = z.object({ items: z.array(outboxItemSchema) });
  const { store, restoration, saveState } = createUserStore(core, "outbox", schema, { items: [] });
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
