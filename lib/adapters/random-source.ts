/** Cryptographic randomness. Hermes has no `crypto.getRandomValues`. */
export interface RandomSource {
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  getBytes(byteCount: number): Uint8Array;
}
