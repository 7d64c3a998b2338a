import { customRandom, urlAlphabet } from "nanoid";

import type { PickedFile } from "@/lib/adapters/file-picker";
import { ApiError, hasErrorCode } from "@/lib/api/api-error";
import { getErrorText } from "@/lib/api/error-text";
import type { CoreServices } from "@/lib/core-services";
import { createUploads } from "@/lib/files/uploads";

import { MESSAGE_ERROR_TEXTS } from "./error-text";
import { MAX_ATTACHMENT_BYTES } from "./message-rules";
import { createOutboxStore, type OutboxItem } from "./outbox-store";

const MAX_ATTEMPT_COUNT = 3;
export const RETRY_DELAY_MS = 2_000;
const CLIENT_MESSAGE_ID_LENGTH = 21;

/** Whether the same message can succeed later without any change. */
function isRetryableSendFailure(error: unknown): boolean {
  return hasErrorCode(
    error,
    "network_error",
    "timeout",
    "canceled",
    "unexpected_response",
    "internal_error",
    "database_unavailable",
    "rate_limited",
  );
}

/** Stores outgoing messages and sends them, in order within each conversation. */
export function createOutbox(core: CoreServices) {
  const { adapters, connectivity, realtime, session } = core;
  const outboxStore = createOutboxStore(core);
  const uploads = createUploads(core);
  const busyConversationIds = new Set<string>();
  const createClientMessageId = customRandom(
    urlAlphabet,
    CLIENT_MESSAGE_ID_LENGTH,
    adapters.randomSource.getBytes,
  );

  async function deliverItem(item: OutboxItem) {
    const { clientMessageId, conversationId, body, file } = item;
    let { fileKey } = item;
    if (file && !fileKey) {
      fileKey = await uploads.uploadFile(clientMessageId, file);
      await outboxStore.updateItem(clientMessageId, { fileKey });
      if (!outboxStore.findItem(clientMessageId)) return;
    }
    await realtime.request({
      type: "message.send",
      clientMessageId,
      conversationId,
      body,
      fileKey,
    });
    await deleteMessage(clientMessageId);
  }

  async function recordFailure({ clientMessageId, attemptCount }: OutboxItem, error: unknown) {
    if (!outboxStore.findItem(clientMessageId)) return;
    if (!isRetryableSendFailure(error)) {
      const failureText = getErrorText(error, MESSAGE_ERROR_TEXTS);
      // A retry uploads the file again, since the server deletes an upload that stays unused.
      const changes = { state: "failed", failureText, fileKey: undefined } as const;
      return outboxStore.updateItem(clientMessageId, changes);
    }
    if (!connectivity.store.getState().isOnline) return;

    const state = attemptCount + 1 < MAX_ATTEMPT_COUNT ? "sending" : "failed";
    await outboxStore.updateItem(clientMessageId, { attemptCount: attemptCount + 1, state });
    if (hasErrorCode(error, "timeout")) realtime.checkConnection();
    if (state === "sending") await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }

  async function flushConversation(conversationId: string) {
    if (busyConversationIds.has(conversationId)) return;
    busyConversationIds.add(conversationId);
    while (realtime.store.getState().isConnected) {
      const item = outboxStore
        .getItems()
        .find((other) => other.conversationId === conversationId && other.state === "sending");
      if (!item) break;
      await deliverItem(item).catch((error: unknown) => recordFailure(item, error));
    }
    busyConversationIds.delete(conversationId);
  }

  async function flushOutbox() {
    await outboxStore.restoration;
    for (const { conversationId } of outboxStore.getItems()) void flushConversation(conversationId);
  }

  async function enqueueItem(content: Omit<OutboxItem, "createdAt" | "attemptCount" | "state">) {
    await outboxStore.restoration;
    const createdAt = new Date().toISOString();
    // Sending does not wait for the write: a repeat after a restart is harmless.
    const write = outboxStore.addItem({ ...content, createdAt, attemptCount: 0, state: "sending" });
    void flushConversation(content.conversationId);
    await write;
  }

  function sendText(conversationId: string, text: string): Promise<void> {
    const clientMessageId = createClientMessageId();
    return enqueueItem({ clientMessageId, conversationId, body: text.trim() });
  }

  /** Rejects with the code `request_too_large`, and queues nothing, if the file is over the limit. */
  async function sendFile(conversationId: string, pickedFile: PickedFile): Promise<void> {
    const { name, sizeBytes, mime } = pickedFile;
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      const message = `sizeBytes is ${sizeBytes}; the limit is ${MAX_ATTACHMENT_BYTES}`;
      throw new ApiError("request_too_large", message);
    }
    const clientMessageId = createClientMessageId();
    await adapters.attachmentFiles.storeFile(clientMessageId, pickedFile);
    const file = { name, sizeBytes, mime };
    await enqueueItem({ clientMessageId, conversationId, body: "", file });
  }

  async function retryMessage(clientMessageId: string): Promise<void> {
    const changes = { state: "sending", attemptCount: 0, failureText: undefined } as const;
    await outboxStore.updateItem(clientMessageId, changes);
    await flushOutbox();
  }

  /** Removes a message from the outbox, with its file, and stops its upload. */
  async function deleteMessage(clientMessageId: string): Promise<void> {
    const item = outboxStore.findItem(clientMessageId);
    if (!item) return;
    const write = outboxStore.removeItem(clientMessageId);
    uploads.cancelUpload(clientMessageId);
    await write;
    if (item.file) await adapters.attachmentFiles.deleteFile(clientMessageId);
  }

  realtime.onConnect(flushOutbox);
  session.onClearUserData(() => adapters.attachmentFiles.deleteAllFiles());

  return {
    store: outboxStore.store,
    progressStore: uploads.progressStore,
    sendText,
    sendFile,
    retryMessage,
    deleteMessage,
  };
}
