import { decodeJwt } from "jose/jwt/decode";
import * as z from "zod/mini";

import type { SecureStorage } from "@/lib/adapters/storage";
import { parseJson } from "@/lib/json";

const STORAGE_KEY = "tokens";

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** When the access token expires, in milliseconds on this phone's clock. */
  expiresAt: z.number(),
});

export type Tokens = z.infer<typeof tokensSchema>;

/** Adds the expiry to tokens that were just issued. */
export function createTokens({ accessToken, refreshToken }: Omit<Tokens, "expiresAt">): Tokens {
  const { exp = 0, iat = Date.now() / 1000 } = decodeJwt(accessToken);
  // The lifetime is applied to the phone's clock, which may differ from the server's.
  return { accessToken, refreshToken, expiresAt: Date.now() + (exp - iat) * 1000 };
}

/** Returns `undefined` if no tokens are stored. Rejects if the keychain is unreadable. */
export async function loadTokens(storage: SecureStorage): Promise<Tokens | undefined> {
  return tokensSchema.safeParse(parseJson(await storage.getItem(STORAGE_KEY))).data;
}

export function saveTokens(storage: SecureStorage, tokens: Tokens): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

export function deleteTokens(storage: SecureStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
