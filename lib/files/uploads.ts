import { createStore } from "zustand/vanilla";

import type { FileDescription } from "@/lib/adapters/attachment-files";
import { ApiError } from "@/lib/api/api-error";
import type { CoreServices } from "@/lib/core-services";

/** A large file can take minutes, so an upload times out only when it stops making progress. */
export const UPLOAD_STALL_TIMEOUT_MS = 30_000;

export function createUploads({ api, adapters, session }: CoreServices) {
  /** The progress of each running upload, from 0 to 1, by the ID of its stored file. */
  const progressStore = createStore<Record<string, number | undefined>>(() => ({}));
  const controllers = new Map<string, AbortController>();

  /** Uploads the stored file `id`, and returns its key on the server. */
  async function uploadFile(id: string, file: FileDescription): Promise<string> {
    const controller = new AbortController();
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let hasStalled = false;

    function reportProgress(progress = 0) {
      if (!controllers.has(id)) return;
      progressStore.setState({ [id]: progress });
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => {
        hasStalled = true;
        controller.abort();
      }, UPLOAD_STALL_TIMEOUT_MS);
    }

    controllers.set(id, controller);
    reportProgress();
    try {
      const body = new FormData();
      body.append("name", file.name);
      body.append("file", await adapters.attachmentFiles.getFormPart(id, file));
      const { fileKey } = await api.post("/files", {
        body,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: (event) => reportProgress(event.progress),
      });
      return fileKey;
    } catch (error) {
      throw hasStalled ? new ApiError("timeout", `the upload of file '${id}' stalled`) : error;
    } finally {
      clearTimeout(stallTimer);
      controllers.delete(id);
      progressStore.setState({ [id]: undefined });
    }
  }

  session.onClearUserData(() => controllers.forEach((controller) => controller.abort()));
  return { progressStore, uploadFile, cancelUpload: (id: string) => controllers.get(id)?.abort() };
}
