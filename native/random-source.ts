import { getRandomValues, randomUUID } from "expo-crypto";

import type { RandomSource } from "@/lib/adapters/random-source";

export const randomSource: RandomSource = {
  createUuid: randomUUID,
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
