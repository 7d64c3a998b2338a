import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import type { AttachmentFiles } from "@/lib/adapters/attachment-files";

/**
 * A name from another user must not act as a path or as URI syntax. expo-file-system also leaves
 * `[`, `]`, `|` and `^` unescaped, and `java.net.URI` rejects them on Android.
 */
const UNSAFE_NAME_CHARACTERS = /[/\\%?#[\]|^]|^\./g;

const getOutboxDirectory = () => new Directory(Paths.document, "outbox");
const getDownloadDirectory = () => new Directory(Paths.cache, "downloads");
const getStoredFile = (id: string) => new File(getOutboxDirectory(), id);

function deleteIfExists(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const attachmentFiles: AttachmentFiles = {
  async storeFile(id, file) {
    getOutboxDirectory().create({ idempotent: true });
    await new File(file.uri).move(getStoredFile(id));
  },
  getUri: (id) => getStoredFile(id).uri,
  async getFormPart(id, { name, mime }) {
    // React Native's FormData takes this descriptor where the DOM types expect a Blob.
    return { uri: getStoredFile(id).uri, name, type: mime } as unknown as Blob;
  },
  deleteFile: async (id) => deleteIfExists(getStoredFile(id)),
  async openRemoteFile(url, { name, mime }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, "_"));
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  },
  async deleteAllFiles() {
    deleteIfExists(getOutboxDirectory());
    deleteIfExists(getDownloadDirectory());
    await Image.clearDiskCache();
  },
};
