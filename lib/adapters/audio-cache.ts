/** Keeps downloaded voicemail and greetings by file key. The system may empty it at any time. */
export interface AudioCache {
  /** Returns a URI that a player can open, or `undefined` if `fileKey` is not cached. */
  findUri(fileKey: string): string | undefined;
  /** Returns the URI of the new copy. A failed download leaves nothing behind. */
  downloadFile(fileKey: string, url: string): Promise<string>;
  deleteFile(fileKey: string): void;
  deleteAllFiles(): void;
}
