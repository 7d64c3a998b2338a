import { FakeApiError, FakeRouter } from "@/dev/fake-backend/router";
import { createApiClient } from "@/lib/api/api-client";

const SERVER_URL = "https://phone.example.com";

function createClient(sendRequest) {
  const transport = { resolveUrl: (url) => url, sendRequest, openSocket: jest.fn() };
  return createApiClient(transport, () => ({ serverUrl: SERVER_URL }));
}

function createRoutedClient() {
  const router = new FakeRouter();
  router.handle("get", "/me", () => ({ name: "Maya" }));
  router.handle("post", "/auth/logout", () => undefined);
  return { router, api: createClient(router.sendRequest) };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe("the API client", () => {
  it("sets a timeout of 15 s", async () => {
    const sendRequest = jest.fn().mockResolvedValue({ status: 204 });

    await createClient(sendRequest).get("/me");

    expect(sendRequest.mock.calls[0][0].timeout).toBe(15_000);
  });

  it("encodes path parameters", async () => {
    const sendRequest = jest.fn().mockResolvedValue({ status: 204 });

    await createClient(sendRequest).get("/files/{key}", { path: { key: "../me?a" } });

    expect(sendRequest.mock.calls[0][0].url).toBe(`${SERVER_URL}/files/..%2Fme%3Fa`);
  });

  it.each([
    ["network errors", "network" as const],
    ["server errors", new FakeApiError(503, "database_unavailable")],
  ])("completes a read after two %s", async (_, failure) => {
    const { router, api } = createRoutedClient();
    router.failNext("get", "/me", failure, 2);

    await expect(api.get("/me")).resolves.toEqual({ name: "Maya" });
  });

  it("fails a read after the second retry", async () => {
    const { router, api } = createRoutedClient();
    router.failNext("get", "/me", "network", 10);

    await expect(api.get("/me")).rejects.toMatchObject({ code: "network_error" });

    expect(router.requests).toHaveLength(3);
  });

  it.each([
    ["timed out", "timeout" as const, { code: "timeout" }],
    ["was refused", new FakeApiError(403, "forbidden"), { code: "forbidden", status: 403 }],
  ])("does not retry a read that %s", async (_, failure, expectedError) => {
    const { router, api } = createRoutedClient();
    router.failNext("get", "/me", failure);

    await expect(api.get("/me")).rejects.toMatchObject(expectedError);
  });

  it("does not retry a write", async () => {
    const { router, api } = createRoutedClient();
    router.failNext("post", "/auth/logout", "network");

    const request = api.post("/auth/logout", { body: { refreshToken: "token" } });

    await expect(request).rejects.toMatchObject({ code: "network_error" });
  });

  it("rejects a captive portal's page", async () => {
    const api = createClient(async () => ({ status: 200, data: "<html>Accept the terms</html>" }));

    await expect(api.get("/me")).rejects.toMatchObject({ code: "unexpected_response" });
  });
});
