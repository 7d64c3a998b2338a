import type { RandomSource } from "@/lib/adapters/random-source";

/** For browsers and Node, which both have Web Crypto. */
export function createWebCryptoRandomSource(): RandomSource {
  return {
    createUuid: () => crypto.randomUUID(),
    getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
