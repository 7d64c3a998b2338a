import { createStore, type StoreApi } from "zustand/vanilla";

import type { Adapters } from "@/lib/adapters/adapters";
import type { NetworkState } from "@/lib/adapters/network-status";
import { ApiError } from "@/lib/api/api-error";
import type { Session } from "@/lib/auth/session";
import { createListeners } from "@/lib/listeners";

import { type Connection, openConnection } from "./connection";
import type { ClientEvent, ServerEvent, ServerEventOf } from "./events";
import { createPendingRequests } from "./pending-requests";

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

export interface RealtimeState {
  isConnected: boolean;
  /** Whether the last attempt to connect failed. */
  isUnreachable: boolean;
}

export interface Realtime {
  store: StoreApi<RealtimeState>;
  on<T extends ServerEvent["type"]>(
    type: T,
    listener: (event: ServerEventOf<T>) => unknown,
  ): () => void;
  /** Runs on every connect. Events from before it were missed, so refetch here. */
  onConnect(listener: () => unknown): () => void;
  /** Sends `event` and waits for the server's acknowledgement. Rejects with an `ApiError`. */
  request(event: ClientEvent): Promise<void>;
  /** Skips the backoff delay if disconnected, or pings the server if connected. */
  checkConnection(): void;
  /** Disconnects until the next sign-in. */
  stop(): void;
}

/** Returns a delay between half and all of the backoff, so that phones do not return together. */
export function getReconnectDelayMs(failureCount: number, random = Math.random()): number {
  const backoffMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (backoffMs * (1 + random)) / 2;
}

/** Keeps a WebSocket open while a user is signed in and the phone has a network. */
export function createRealtime(adapters: Adapters, session: Session): Realtime {
  const store = createStore<RealtimeState>(() => ({ isConnected: false, isUnreachable: false }));
  const eventListeners = createListeners<[ServerEvent]>();
  const connectListeners = createListeners();
  const pendingRequests = createPendingRequests();
  let connection: Connection | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let network: NetworkState | undefined;
  let failureCount = 0;
  let isStarted = false;

  function disconnect() {
    clearTimeout(reconnectTimer);
    connection?.close();
    connection = undefined;
    store.setState({ isConnected: false });
    pendingRequests.rejectAll();
  }

  function connect() {
    disconnect();
    if (!isStarted || network?.isConnected === false) return;
    connection = openConnection(adapters.transport, session.getEndpoint, {
      onReady() {
        failureCount = 0;
        store.setState({ isConnected: true, isUnreachable: false });
        connectListeners.emit();
      },
      onEvent: eventListeners.emit,
      onLoss(cause) {
        const isUnreachable = cause === "network" && !store.getState().isConnected;
        disconnect();
        store.setState({ isUnreachable });
        reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount++));
      },
    });
  }

  /** Earlier failures say nothing about a new network, or about an app that was suspended. */
  function connectWithoutBackoff() {
    failureCount = 0;
    store.setState({ isUnreachable: false });
    connect();
  }

  function checkConnection() {
    if (connection) connection.checkLiveness();
    else connectWithoutBackoff();
  }

  function stop() {
    isStarted = false;
    disconnect();
    store.setState({ isUnreachable: false });
  }

  eventListeners.add(pendingRequests.handleEvent);
  session.onSignIn(() => {
    isStarted = true;
    connect();
  });
  session.store.subscribe(({ status }) => status !== "signed_in" && stop());
  adapters.appLifecycle.subscribe((isForeground) => isForeground && checkConnection());
  adapters.networkStatus.subscribe((state) => {
    const hasChanged = state.isConnected !== network?.isConnected || state.type !== network.type;
    const isFirstReport = !network;
    network = state;
    if (!hasChanged || (isFirstReport && state.isConnected)) return;
    // A socket that is bound to the previous interface would stay silent instead of closing.
    connectWithoutBackoff();
  });

  return {
    store,
    on: (type, listener) =>
      eventListeners.add((event) => {
        if (event.type === type) listener(event as ServerEventOf<typeof type>);
      }),
    onConnect: connectListeners.add,
    async request(event) {
      if (!store.getState().isConnected)
        throw new ApiError("network_error", "the socket is closed");
      await pendingRequests.start((requestId) => connection?.send({ ...event, requestId }));
    },
    checkConnection,
    stop,
  };
}
