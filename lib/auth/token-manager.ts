import type { SecureStorage } from "@/lib/adapters/storage";
import type { AccessTokenSource, ApiClient } from "@/lib/api/api-client";
import { ApiError, hasErrorStatus } from "@/lib/api/api-error";

import { createTokens, loadTokens, saveTokens, type Tokens } from "./token-storage";

const EXPIRY_MARGIN_MS = 30_000;

/** Holds the tokens of one device session. */
export interface TokenManager extends AccessTokenSource {
  /** Rejects all later use, and returns the refresh token if it is readable. */
  close(): Promise<string | undefined>;
}

interface TokenManagerOptions {
  anonymousApi: ApiClient;
  secureStorage: SecureStorage;
  /** Absent after a restart: the tokens are then read from `secureStorage` on first use. */
  initialTokens?: Tokens;
  /** Called when the device session can no longer be refreshed. */
  onExpire(): void;
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { anonymousApi, secureStorage, onExpire } = options;
  let tokens = options.initialTokens;
  let isSaved = true;
  let isClosed = false;
  let pendingRefresh: Promise<Tokens> | undefined;

  function assertOpen() {
    if (isClosed) throw new ApiError("canceled", "the device session has ended");
  }

  /** A failed write is repeated on the next request: the stored refresh token is already spent. */
  async function saveIfChanged() {
    if (isSaved || !tokens) return;
    isSaved = true;
    await saveTokens(secureStorage, tokens).catch(() => {
      isSaved = false;
    });
  }

  async function getTokens(): Promise<Tokens> {
    if (!tokens) {
      const storedTokens = await loadTokens(secureStorage);
      tokens ??= storedTokens;
    }
    assertOpen();
    if (!tokens) {
      onExpire();
      throw new ApiError("canceled", "secure storage holds no tokens");
    }
    await saveIfChanged();
    return tokens;
  }

  async function requestNewTokens({ refreshToken }: Tokens): Promise<Tokens> {
    try {
      const response = await anonymousApi.post("/auth/refresh", { body: { refreshToken } });
      assertOpen();
      tokens = createTokens(response);
      isSaved = false;
      await saveIfChanged();
      return tokens;
    } catch (error) {
      if (hasErrorStatus(error, 401) && !isClosed) onExpire();
      throw error;
    }
  }

  /** Concurrent callers share one request, since a refresh token works once. */
  async function refreshAccessToken(currentTokens: Tokens): Promise<string> {
    pendingRefresh ??= requestNewTokens(currentTokens).finally(() => {
      pendingRefresh = undefined;
    });
    return (await pendingRefresh).accessToken;
  }

  return {
    async getAccessToken() {
      const currentTokens = await getTokens();
      const isFresh = Date.now() < currentTokens.expiresAt - EXPIRY_MARGIN_MS;
      return isFresh ? currentTokens.accessToken : refreshAccessToken(currentTokens);
    },
    async replaceAccessToken(rejectedToken) {
      const currentTokens = await getTokens();
      const isReplaced = currentTokens.accessToken !== rejectedToken;
      return isReplaced ? currentTokens.accessToken : refreshAccessToken(currentTokens);
    },
    async close() {
      isClosed = true;
      return (tokens ?? (await loadTokens(secureStorage).catch(() => undefined)))?.refreshToken;
    },
  };
}
