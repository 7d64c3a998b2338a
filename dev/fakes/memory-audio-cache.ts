import type { AudioCache } from "@/lib/adapters/audio-cache";

/** Remembers the URI that `download` returns for each file, until the app restarts. */
export class MemoryAudioCache implements AudioCache {
  readonly uris = new Map<string, string>();

  constructor(private readonly download = async (url: string) => `cached:${url}`) {}

  findUri(fileKey: string) {
    return this.uris.get(fileKey);
  }

  async downloadFile(fileKey: string, url: string) {
    const uri = await this.download(url);
    this.uris.set(fileKey, uri);
    return uri;
  }

  deleteFile(fileKey: string) {
    this.uris.delete(fileKey);
  }

  deleteAllFiles() {
    this.uris.clear();
  }
}
