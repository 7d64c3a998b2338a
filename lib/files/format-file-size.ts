const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** "512 bytes", "48 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KB) return sizeBytes === 1 ? "1 byte" : `${sizeBytes} bytes`;
  if (sizeBytes < BYTES_PER_MB) return `${Math.floor(sizeBytes / BYTES_PER_KB)} KB`;
  const sizeMb = sizeBytes / BYTES_PER_MB;
  return `${sizeMb.toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;
}
