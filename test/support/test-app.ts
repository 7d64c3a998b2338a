import { act } from "@testing-library/react-native";

import { createFakeBackend, type FakeBackend } from "@/dev/fake-backend/fake-backend";
import { createNetworkError } from "@/dev/fake-backend/router";
import { createServices, type Services } from "@/lib/services";

import { createFakeAdapters, type FakeAdapters } from "./fake-adapters";
import { WebSocketStub } from "./web-socket-stub";

export interface TestPhone {
  adapters: FakeAdapters;
  backend: FakeBackend;
  socket: WebSocketStub;
  /** Turns airplane mode off or on. */
  setOnline(isOnline: boolean): void;
}

export interface TestApp extends TestPhone {
  services: Services;
}

export interface TestAppOptions {
  /** Defaults to `signed_in`, with the socket connected. */
  status?: "needs_setup" | "signed_out" | "signed_in";
  /** Prepares the backend and the adapters before the app starts. */
  arrange?(phone: TestPhone): void;
}

const startedApps: TestApp[] = [];

// The calls' timers, the socket's heartbeat and the cache's eviction would keep jest from exiting.
afterEach(() => {
  for (const { services } of startedApps.splice(0)) {
    for (const { id } of services.calls.store.getState().calls) {
      act(() => void services.calls.hangUpCall(id));
    }
    services.realtime.stop();
    services.queryClient.clear();
  }
});

function createTestPhone(backend: FakeBackend): TestPhone {
  const socket = new WebSocketStub(backend);
  const adapters: FakeAdapters = createFakeAdapters({
    resolveUrl: (url) => url,
    openSocket: socket.openSocket,
    sendRequest: (config) =>
      adapters.networkStatus.state.isConnected
        ? backend.router.sendRequest(config)
        : Promise.reject(createNetworkError(config)),
  });
  const setOnline = (isConnected: boolean) => adapters.networkStatus.setState({ isConnected });
  return { adapters, backend, socket, setOnline };
}

function startApp(phone: TestPhone): TestApp {
  const app = { ...phone, services: createServices(phone.adapters) };
  startedApps.push(app);
  return app;
}

/** Starts the app's services, without React, on fake adapters and the fake backend. */
export async function createTestApp({ status = "signed_in", arrange }: TestAppOptions = {}) {
  const phone = createTestPhone(createFakeBackend());
  arrange?.(phone);
  const app = startApp(phone);
  const { session, realtime } = app.services;
  await session.waitUntilRestored();
  if (status !== "needs_setup") await session.redeemSetupCode(app.backend.auth.createSetupCode());
  if (status === "signed_in") {
    const connection = new Promise((resolve) => realtime.onConnect(() => resolve(undefined)));
    await session.signIn(app.backend.auth.getCredentials());
    await connection;
  }
  return app;
}

/**
 * Kills `app` and starts a new one on the same storage and backend. It returns before the session
 * is restored, as a cold start does.
 */
export function restartTestApp(app: TestApp, arrange?: TestAppOptions["arrange"]): TestApp {
  const phone = createTestPhone(app.backend);
  phone.adapters.secureStorage = app.adapters.secureStorage.clone();
  phone.adapters.keyValueStorage = app.adapters.keyValueStorage.clone();
  app.services.realtime.stop();
  arrange?.(phone);
  return startApp(phone);
}
