import { ACCESS_TOKEN_TTL_SEC } from "@/dev/fake-backend/auth-routes";
import { FakeApiError } from "@/dev/fake-backend/router";
import { createTestApp, restartTestApp } from "@/test/support/test-app";

const getRefreshRequests = (backend) => backend.router.getRequests("post", "/auth/refresh");

async function startLockedApp() {
  return restartTestApp(await createTestApp(), ({ adapters }) => {
    adapters.secureStorage.isLocked = true;
  });
}

afterEach(() => jest.useRealTimers());

describe("token refresh", () => {
  it("refreshes once when ten requests get 401 together", async () => {
    const { services, backend } = await createTestApp();
    backend.auth.expireAccessTokens();

    const results = await Promise.all(Array.from({ length: 10 }, () => services.api.get("/me")));

    expect(results).toEqual(Array(10).fill(backend.auth.me));
    expect(getRefreshRequests(backend)).toHaveLength(1);
  });

  it("refreshes before sending an access token that has expired", async () => {
    const { services, backend } = await createTestApp();
    jest.useFakeTimers({ now: Date.now() + ACCESS_TOKEN_TTL_SEC * 1000 });

    await services.api.get("/me");

    expect(getRefreshRequests(backend)).toHaveLength(1);
  });

  it("retries with the same refresh token when the response is lost", async () => {
    const { services, backend } = await createTestApp();
    backend.auth.expireAccessTokens();
    backend.router.failNext("post", "/auth/refresh", "lost_response");

    await expect(services.api.get("/me")).resolves.toEqual(backend.auth.me);

    const [firstRequest, secondRequest] = getRefreshRequests(backend);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it.each([
    ["times out", "timeout" as const],
    ["is rate-limited", new FakeApiError(429, "rate_limited")],
    ["gets a server error", new FakeApiError(500, "internal_error")],
  ])("stays signed in when the refresh %s", async (_, failure) => {
    const { services, backend } = await createTestApp();
    backend.auth.expireAccessTokens();
    backend.router.failNext("post", "/auth/refresh", failure, 1000);

    await expect(services.api.get("/me")).rejects.toThrow();

    expect(services.session.store.getState().status).toBe("signed_in");
  });

  it("stays signed in while secure storage is locked", async () => {
    const { services } = await startLockedApp();

    await expect(services.api.get("/me")).rejects.toThrow("locked");

    expect(services.session.store.getState().status).toBe("signed_in");
  });

  it("reads the tokens once secure storage is unlocked", async () => {
    const { services, backend, adapters } = await startLockedApp();
    await services.api.get("/me").catch(() => undefined);

    adapters.secureStorage.isLocked = false;

    await expect(services.api.get("/me")).resolves.toEqual(backend.auth.me);
  });

  it("stores tokens that were refreshed while secure storage was locked", async () => {
    const { services, backend, adapters } = await createTestApp();
    const previousTokens = adapters.secureStorage.items.get("tokens");
    backend.auth.expireAccessTokens();
    adapters.secureStorage.isLocked = true;
    await services.api.get("/me");
    adapters.secureStorage.isLocked = false;

    await services.api.get("/me");

    expect(adapters.secureStorage.items.get("tokens")).not.toBe(previousTokens);
  });

  it("discards a refresh that finishes after sign-out", async () => {
    const { services, backend, adapters } = await createTestApp();
    const tokenPair = await services.api.post("/auth/login", {
      body: backend.auth.getCredentials(),
    });
    backend.auth.expireAccessTokens();
    backend.router.handle("post", "/auth/refresh", async () => {
      await services.session.signOut();
      return tokenPair;
    });

    await expect(services.api.get("/me")).rejects.toMatchObject({ code: "canceled" });

    expect(adapters.secureStorage.items.has("tokens")).toBe(false);
  });
});
