import { Directory, File, Paths } from "expo-file-system";

import type { AudioCache } from "@/lib/adapters/audio-cache";

const getDirectory = () => new Directory(Paths.cache, "audio");
// iOS takes the format from the extension.
const getFile = (fileKey: string) => new File(getDirectory(), `${fileKey}.m4a`);

export const audioCache: AudioCache = {
  findUri(fileKey) {
    const file = getFile(fileKey);
    return file.exists ? file.uri : undefined;
  },
  async downloadFile(fileKey, url) {
    getDirectory().create({ idempotent: true });
    // Android writes straight to the destination, so an interrupted download leaves a part of it.
    const partialFile = new File(getDirectory(), `${fileKey}.partial`);
    const file = await File.downloadFileAsync(url, partialFile, { idempotent: true });
    await file.move(getFile(fileKey));
    return getFile(fileKey).uri;
  },
  deleteFile(fileKey) {
    const file = getFile(fileKey);
    if (file.exists) file.delete();
  },
  deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
