import type { Schemas } from "@/lib/api/types";

import { DEMO_SERVER_URL } from "../local-transport";
import { createMe } from "./factories";
import { FakeApiError, type FakeRouter } from "./router";

export const ACCESS_TOKEN_TTL_SEC = 900;
const MIN_PASSWORD_LENGTH = 10;
const PASSWORD_GRANT = "password-grant";

function createAccessToken(): string {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { iat, exp: iat + ACCESS_TOKEN_TTL_SEC, jti: crypto.randomUUID() };
  return `e30.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.signature`;
}

/** Serves setup, sign-in and `/me` for one user, and requires a token on every other route. */
export function addAuthRoutes(router: FakeRouter) {
  const setupTokens = new Map<string, "valid" | "expired" | "used">();
  const accessTokens = new Set<string>();
  /** Maps each refresh token to its device session. A spent one stays, as in the grace period. */
  const refreshTokens = new Map<string, string>();

  const auth = {
    me: createMe(),
    /** Null makes setup ask for a password. */
    password: "correct horse battery" as string | null,
    deviceSessionIds: new Set<string>(),
    getCredentials: () => ({ username: auth.me.account.username, password: auth.password ?? "" }),
    createSetupCode(state: "valid" | "expired" = "valid") {
      const token = crypto.randomUUID();
      setupTokens.set(token, state);
      return JSON.stringify({ server: DEMO_SERVER_URL, token });
    },
    isAccessTokenValid: (token?: string) => token !== undefined && accessTokens.has(token),
    expireAccessTokens: () => accessTokens.clear(),
    revokeDeviceSessions() {
      accessTokens.clear();
      auth.deviceSessionIds.clear();
    },
    /** Changes the user's data and tells the app. */
    updateMe(changes: Partial<Schemas["Me"]>) {
      auth.me = { ...auth.me, ...changes };
      router.serverEvents.emit({ type: "me.changed" });
    },
  };

  function issueTokens(deviceSessionId: string = crypto.randomUUID()): Schemas["TokenPair"] {
    const accessToken = createAccessToken();
    const refreshToken = crypto.randomUUID();
    accessTokens.add(accessToken);
    refreshTokens.set(refreshToken, deviceSessionId);
    auth.deviceSessionIds.add(deviceSessionId);
    const accessTokenExpiresAt = new Date(Date.now() + ACCESS_TOKEN_TTL_SEC * 1000).toISOString();
    return { accessToken, accessTokenExpiresAt, refreshToken, deviceSessionId };
  }

  router.guards.add(({ route, accessToken }) => {
    if (route.startsWith("/auth/") || auth.isAccessTokenValid(accessToken)) return;
    throw new FakeApiError(401, "access_token_invalid");
  });

  router.handle("post", "/auth/setup", ({ body }) => {
    const state = setupTokens.get(body.token);
    if (!state) throw new FakeApiError(400, "setup_token_invalid");
    if (state !== "valid") throw new FakeApiError(410, `setup_token_${state}`);
    setupTokens.set(body.token, "used");
    const needsPassword = auth.password === null;
    return {
      username: auth.me.account.username,
      companyName: auth.me.companySettings.name,
      needsPassword,
      passwordGrant: needsPassword ? PASSWORD_GRANT : null,
    };
  });

  router.handle("post", "/auth/choose-password", ({ body }) => {
    if (body.passwordGrant !== PASSWORD_GRANT || auth.password !== null) {
      throw new FakeApiError(400, "password_grant_invalid");
    }
    if (body.password.length < MIN_PASSWORD_LENGTH) {
      throw new FakeApiError(422, "password_too_short");
    }
    auth.password = body.password;
    return issueTokens();
  });

  router.handle("post", "/auth/login", ({ body }) => {
    if (body.username !== auth.me.account.username || body.password !== auth.password) {
      throw new FakeApiError(401, "invalid_credentials");
    }
    return issueTokens();
  });

  router.handle("post", "/auth/refresh", ({ body }) => {
    const deviceSessionId = refreshTokens.get(body.refreshToken);
    if (!deviceSessionId || !auth.deviceSessionIds.has(deviceSessionId)) {
      throw new FakeApiError(401, "refresh_token_invalid");
    }
    return issueTokens(deviceSessionId);
  });

  router.handle("post", "/auth/logout", ({ body }) => {
    auth.deviceSessionIds.delete(refreshTokens.get(body.refreshToken) ?? "");
    return undefined;
  });

  router.handle("get", "/me", () => auth.me);
  return auth;
}

export type FakeAuth = ReturnType<typeof addAuthRoutes>;
