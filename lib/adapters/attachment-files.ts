import type { PickedFile } from "./file-picker";

export type FileDescription = Pick<PickedFile, "name" | "mime">;

/** Keeps outgoing attachments across restarts, and hands received ones to the system. */
export interface AttachmentFiles {
  /** Stores `file` under `id`, which contains only letters, digits, `-`, `_` and an extension. */
  storeFile(id: string, file: PickedFile): Promise<void>;
  /** Do not persist the result: an iOS update moves the app's directories. */
  getUri(id: string): string;
  /** Returns the value that uploads the stored file when it is appended to a `FormData`. */
  getFormPart(id: string, description: FileDescription): Promise<Blob>;
  deleteFile(id: string): Promise<void>;
  /** Downloads `url` and lets the user open it with another app. */
  openRemoteFile(url: string, description: FileDescription): Promise<void>;
  /** Deletes every stored, downloaded and cached file. */
  deleteAllFiles(): Promise<void>;
}
