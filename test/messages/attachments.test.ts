import { CanceledError } from "axios";

import { UPLOAD_STALL_TIMEOUT_MS } from "@/lib/files/uploads";
import { MAX_ATTACHMENT_BYTES } from "@/lib/messages/message-rules";
import { RETRY_DELAY_MS } from "@/lib/messages/outbox";
import { ACK_TIMEOUT_MS } from "@/lib/realtime/pending-requests";

import { createAppWithConversation, getOutboxItems, getSendEvents, PDF_FILE } from "./support";

const getUploadRequests = ({ backend }) => backend.router.getRequests("post", "/files");

async function sendFile(app, file = PDF_FILE, elapsedMs = 0) {
  await app.services.messages.outbox.sendFile(app.conversationId, file);
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

/** Leaves every upload pending until it is aborted, and returns their request configurations. */
function stallUploads({ backend }) {
  const configs = [];
  const { sendRequest } = backend.router;
  jest.spyOn(backend.router, "sendRequest").mockImplementation((config) => {
    if (!config.url.endsWith("/files")) return sendRequest(config);
    configs.push(config);
    return new Promise((_, reject) => {
      config.signal.addEventListener("abort", () => reject(new CanceledError()));
    });
  });
  return configs;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("an attachment", () => {
  it("is sent at exactly 25 MB", async () => {
    const app = await createAppWithConversation();

    await sendFile(app, { ...PDF_FILE, sizeBytes: MAX_ATTACHMENT_BYTES });

    const message = app.backend.messages.listMessages(app.conversationId).at(-1);
    expect(message.attachment.name).toBe("report.pdf");
  });

  it("has no local copy once it is sent", async () => {
    const app = await createAppWithConversation();

    await sendFile(app);

    expect(app.adapters.attachmentFiles.storedFiles.size).toBe(0);
  });

  it("is refused one byte over 25 MB", async () => {
    const app = await createAppWithConversation();

    const result = sendFile(app, { ...PDF_FILE, sizeBytes: MAX_ATTACHMENT_BYTES + 1 });

    await expect(result).rejects.toMatchObject({ code: "request_too_large" });
    expect(getOutboxItems(app)).toEqual([]);
  });

  it("is not uploaded again when only the message is retried", async () => {
    const app = await createAppWithConversation();
    app.socket.isDroppingFrames = true;

    await sendFile(app, PDF_FILE, ACK_TIMEOUT_MS + RETRY_DELAY_MS);

    expect(getSendEvents(app)).toHaveLength(2);
    expect(getUploadRequests(app)).toHaveLength(1);
  });

  it("fails after three failed uploads", async () => {
    const app = await createAppWithConversation();
    app.backend.router.failNext("post", "/files", "network", 3);

    await sendFile(app, PDF_FILE, 3 * RETRY_DELAY_MS);

    expect(getOutboxItems(app)).toMatchObject([{ state: "failed" }]);
  });

  it("keeps its local copy after it fails, for a retry", async () => {
    const app = await createAppWithConversation();
    app.backend.router.failNext("post", "/files", "network", 3);

    await sendFile(app, PDF_FILE, 3 * RETRY_DELAY_MS);

    expect(app.adapters.attachmentFiles.storedFiles.size).toBe(1);
  });

  it("reports its upload's progress", async () => {
    const app = await createAppWithConversation();
    const uploads = stallUploads(app);
    await sendFile(app);

    uploads[0].onUploadProgress({ progress: 0.4 });

    expect(Object.values(app.services.messages.outbox.progressStore.getState())).toEqual([0.4]);
  });

  it("is uploaded again after the upload stalls", async () => {
    const app = await createAppWithConversation();
    const uploads = stallUploads(app);

    await sendFile(app, PDF_FILE, UPLOAD_STALL_TIMEOUT_MS + RETRY_DELAY_MS);

    expect(uploads).toHaveLength(2);
  });

  it("stops uploading when its message is deleted", async () => {
    const app = await createAppWithConversation();
    const uploads = stallUploads(app);
    await sendFile(app);

    await app.services.messages.outbox.deleteMessage(getOutboxItems(app)[0].clientMessageId);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
    expect(getSendEvents(app)).toEqual([]);
  });
});
