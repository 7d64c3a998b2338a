import { waitFor } from "@testing-library/react-native";

import { createMe } from "@/dev/fake-backend/factories";
import { getAuthErrorText } from "@/lib/auth/error-text";
import { createTestApp, restartTestApp } from "@/test/support/test-app";

const OTHER_USER = createMe({ account: { id: "other-user", username: "omar" } });

async function expireSession({ services, backend }) {
  backend.auth.revokeDeviceSessions();
  await services.api.get("/me").catch(() => undefined);
  await waitFor(() => expect(services.session.store.getState().status).toBe("signed_out"));
}

describe("sign-in", () => {
  it("loads the extension and company settings", async () => {
    const { services, backend } = await createTestApp({ status: "signed_out" });

    await services.session.signIn(backend.auth.getCredentials());

    expect(services.queryClient.getQueryData(["me"])).toEqual(backend.auth.me);
  });

  it("ignores spaces around the username", async () => {
    const { services, backend } = await createTestApp({ status: "signed_out" });

    await services.session.signIn({ ...backend.auth.getCredentials(), username: " maya " });

    expect(services.session.store.getState().status).toBe("signed_in");
  });

  it("explains a wrong password", async () => {
    const { session } = (await createTestApp({ status: "signed_out" })).services;

    const error = await session.signIn({ username: "maya", password: "x" }).catch((cause) => cause);

    expect(getAuthErrorText(error)).toBe("The username or password is incorrect.");
  });

  it("stays signed out after a wrong password", async () => {
    const { session } = (await createTestApp({ status: "signed_out" })).services;

    await session.signIn({ username: "maya", password: "x" }).catch(() => undefined);

    expect(session.store.getState().status).toBe("signed_out");
  });

  it("fails at the first timeout while loading the account", async () => {
    const { services, backend } = await createTestApp({ status: "signed_out" });
    backend.router.failNext("get", "/me", "timeout");

    const signIn = services.session.signIn(backend.auth.getCredentials());

    await expect(signIn).rejects.toMatchObject({ code: "timeout" });
  });

  it("keeps tokens out of the key-value storage", async () => {
    const { adapters } = await createTestApp();

    const { accessToken, refreshToken } = JSON.parse(adapters.secureStorage.items.get("tokens"));

    const storedText = [...adapters.keyValueStorage.items.values()].join();
    expect(storedText).not.toContain(accessToken);
    expect(storedText).not.toContain(refreshToken);
  });
});

describe("restore", () => {
  it("serves a request that starts before the session is restored", async () => {
    const { services, backend } = restartTestApp(await createTestApp());

    await expect(services.api.get("/me")).resolves.toEqual(backend.auth.me);
  });

  it("returns to setup when the stored session is corrupt", async () => {
    const { services } = restartTestApp(await createTestApp(), ({ adapters }) =>
      adapters.keyValueStorage.items.set("session", "{"),
    );

    await services.session.waitUntilRestored();

    expect(services.session.store.getState().status).toBe("needs_setup");
  });
});

describe("an expired session", () => {
  it("returns to sign-in as expired", async () => {
    const app = await createTestApp();

    await expireSession(app);

    expect(app.services.session.store.getState().hasExpired).toBe(true);
  });

  it("keeps local data", async () => {
    const app = await createTestApp();
    app.services.queryClient.setQueryData(["history"], ["a call"]);

    await expireSession(app);

    expect(app.services.queryClient.getQueryData(["history"])).toEqual(["a call"]);
  });

  it.each([
    ["keeps local data for the same user", createMe(), ["a call"]],
    ["clears local data for another user", OTHER_USER, undefined],
  ])("%s", async (_, me, expectedHistory) => {
    const app = await createTestApp();
    app.services.queryClient.setQueryData(["history"], ["a call"]);
    await expireSession(app);
    app.backend.auth.me = me;

    await app.services.session.signIn(app.backend.auth.getCredentials());

    expect(app.services.queryClient.getQueryData(["history"])).toEqual(expectedHistory);
  });
});

describe("sign-out", () => {
  it("revokes the device session", async () => {
    const { services, backend } = await createTestApp();

    await services.session.signOut();

    await waitFor(() => expect(backend.auth.deviceSessionIds.size).toBe(0));
  });

  it("wipes the tokens", async () => {
    const { services, adapters } = await createTestApp();

    await services.session.signOut();

    await waitFor(() => expect(adapters.secureStorage.items.size).toBe(0));
  });

  it("wipes the cache", async () => {
    const { services } = await createTestApp();

    await services.session.signOut();

    expect(services.queryClient.getQueryData(["me"])).toBeUndefined();
  });

  it("keeps the server and username", async () => {
    const { session } = (await createTestApp()).services;

    await session.signOut();

    expect(session.store.getState()).toMatchObject({
      status: "signed_out",
      serverUrl: "https://phone.example.com",
      username: "maya",
    });
  });

  it("finishes although a listener fails", async () => {
    const { session } = (await createTestApp()).services;
    session.onBeforeSignOut(() => Promise.reject(new Error("listener failure")));

    await session.signOut();

    expect(session.store.getState().status).toBe("signed_out");
  });

  it("revokes the device session after a restart when it happened offline", async () => {
    const firstRun = await createTestApp();
    firstRun.setOnline(false);
    await firstRun.services.session.signOut();
    expect(firstRun.backend.auth.deviceSessionIds.size).toBe(1);

    const { backend } = restartTestApp(firstRun);

    await waitFor(() => expect(backend.auth.deviceSessionIds.size).toBe(0));
  });
});

describe("the next sign-in after an offline sign-out", () => {
  async function switchUserOffline({ services, backend, setOnline }) {
    setOnline(false);
    await services.session.signOut();
    setOnline(true);
    backend.auth.me = OTHER_USER;
    await services.session.signIn(backend.auth.getCredentials());
  }

  it("has none of the previous user's data", async () => {
    const app = await createTestApp();
    app.services.queryClient.setQueryData(["history"], ["a call"]);

    await switchUserOffline(app);

    expect(app.services.queryClient.getQueryData(["history"])).toBeUndefined();
  });

  it("leaves only its own device session on the server", async () => {
    const app = await createTestApp();

    await switchUserOffline(app);

    const { deviceSessionId } = app.services.session.store.getState();
    await waitFor(() => expect([...app.backend.auth.deviceSessionIds]).toEqual([deviceSessionId]));
  });
});
