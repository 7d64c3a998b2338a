import { decodeJwt } from "jose/jwt/decode";
import * as s from "superstruct";

import type { SecureStorage } from "@/lib/adapters/storage";
import { parseJson } from "@/lib/json";
import { parseValue } from "@/lib/parse-value";

const STORAGE_KEY = "tokens";

const tokensSchema = s.object({
  accessToken: s.string(),
  refreshToken: s.string(),
  /** When the access token expires, in milliseconds on this phone's clock. */
  expiresAt: s.number(),
});

export type Tokens = s.Infer<typeof tokensSchema>;

/** Adds the expiry to tokens that were just issued. */
export function createTokens({ accessToken, refreshToken }: Omit<Tokens, "expiresAt">): Tokens {
  const { exp = 0, iat = 0 } = decodeJwt(accessToken);
  // The lifetime is applied to the phone's clock, which may differ from the server's.
  return { accessToken, refreshToken, expiresAt: Date.now() + (exp - iat) * 1000 };
}

/** Returns `undefined` if no tokens are stored. Rejects if the keychain is unreadable. */
export async function loadTokens(storage: SecureStorage): Promise<Tokens | undefined> {
  return parseValue(tokensSchema, parseJson(await storage.getItem(STORAGE_KEY)));
}

export function saveTokens(storage: SecureStorage, tokens: Tokens): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

export function deleteTokens(storage: SecureStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
