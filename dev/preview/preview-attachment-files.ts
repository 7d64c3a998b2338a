import type { AttachmentFiles } from "@/lib/adapters/attachment-files";

/** Holds files in memory, so an attachment that is unsent at a reload fails. */
export function createPreviewAttachmentFiles(): AttachmentFiles {
  const uris = new Map<string, string>();

  async function deleteFile(id: string) {
    URL.revokeObjectURL(uris.get(id) ?? "");
    uris.delete(id);
  }

  return {
    storeFile: async (id, file) => void uris.set(id, file.uri),
    getUri: (id) => uris.get(id) ?? "",
    async getFormPart(id, { name, mime }) {
      const uri = uris.get(id);
      if (!uri) throw new Error(`file '${id}' is not stored`);
      return new File([await (await fetch(uri)).blob()], name, { type: mime });
    },
    deleteFile,
    async openRemoteFile(url, { name }) {
      Object.assign(document.createElement("a"), { href: url, download: name }).click();
    },
    deleteAllFiles: async () => void (await Promise.all([...uris.keys()].map(deleteFile))),
  };
}
