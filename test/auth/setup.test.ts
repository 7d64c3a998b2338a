import { getAuthErrorText } from "@/lib/auth/error-text";
import { createTestApp, restartTestApp } from "@/test/support/test-app";

const createUnconfiguredApp = (arrange?) => createTestApp({ status: "needs_setup", arrange });

describe("setup", () => {
  it("pre-fills the server and username from a valid code", async () => {
    const { services, backend } = await createUnconfiguredApp();

    await services.session.redeemSetupCode(backend.auth.createSetupCode());

    expect(services.session.store.getState()).toMatchObject({
      status: "signed_out",
      serverUrl: "https://phone.example.com",
      username: "maya",
    });
  });

  describe.each([
    ["an expired code", (app) => app.backend.auth.createSetupCode("expired"), /has expired/],
    ["an unknown token", () => '{"server":"https://a.example.com","token":"x"}', /isn’t valid/],
    ["an http server", () => '{"server":"http://a.example.com","token":"x"}', /secure connection/],
    ["malformed text", () => "hello", /isn’t a Deskline setup code/],
    [
      "an unreachable server",
      (app) => {
        app.setOnline(false);
        return app.backend.auth.createSetupCode();
      },
      /Can’t reach/,
    ],
  ])("with %s", (_, createCode, expectedText) => {
    it("explains the failure", async () => {
      const app = await createUnconfiguredApp();

      const error = await app.services.session
        .redeemSetupCode(createCode(app))
        .catch((reason) => reason);

      expect(getAuthErrorText(error)).toMatch(expectedText);
    });

    it("changes nothing", async () => {
      const app = await createUnconfiguredApp();
      const { session } = app.services;

      await session.redeemSetupCode(createCode(app)).catch(() => undefined);

      expect(session.store.getState()).toMatchObject({ status: "needs_setup", serverUrl: null });
    });
  });

  it("explains a code that was already used", async () => {
    const { services, backend } = await createUnconfiguredApp();
    const code = backend.auth.createSetupCode();
    await services.session.redeemSetupCode(code);

    const error = await services.session.redeemSetupCode(code).catch((reason) => reason);

    expect(getAuthErrorText(error)).toMatch(/already been used/);
  });

  it("does not spend a code while a user is signed in", async () => {
    const { services, backend } = await createTestApp();
    backend.router.requests.length = 0;

    const redemption = services.session.redeemSetupCode(backend.auth.createSetupCode());

    await expect(redemption).rejects.toThrow("while signed in");
    expect(backend.router.getRequests("post", "/auth/setup")).toEqual([]);
  });

  it("lets the user choose a password after a restart", async () => {
    const firstRun = await createTestApp({
      status: "signed_out",
      arrange: ({ backend }) => (backend.auth.password = null),
    });
    const { services, backend } = restartTestApp(firstRun);
    await services.session.waitUntilRestored();

    await services.session.signIn({ username: "maya", password: "a new password" });

    expect(backend.auth.password).toBe("a new password");
    expect(services.session.store.getState()).toMatchObject({
      status: "signed_in",
      needsPassword: false,
    });
  });

  it("signs in when the response to choosing a password was lost", async () => {
    const { services, backend } = await createTestApp({
      status: "signed_out",
      arrange: (phone) => (phone.backend.auth.password = null),
    });
    const credentials = { username: "maya", password: "a new password" };
    backend.router.failNext("post", "/auth/choose-password", "lost_response");
    await expect(services.session.signIn(credentials)).rejects.toThrow();

    await services.session.signIn(credentials);

    expect(services.session.store.getState().status).toBe("signed_in");
  });
});
