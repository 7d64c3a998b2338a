import type { Socket, Transport } from "@/lib/adapters/transport";
import type { ApiEndpoint } from "@/lib/api/api-client";

import { type ClientEvent, parseServerEvent, type ServerEvent } from "./events";

const CONNECT_TIMEOUT_MS = 10_000;
export const HEARTBEAT_INTERVAL_MS = 25_000;
export const PONG_TIMEOUT_MS = 5_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface ConnectionHandlers {
  /** The server has accepted the access token. */
  onReady(): void;
  onEvent(event: ServerEvent): void;
  /** The connection ended by itself. `close` does not call this. */
  onLoss(cause: "network" | "unauthorized"): void;
}

export interface Connection {
  send(event: ClientEvent): void;
  /** Pings the server now, and reports a loss if nothing comes back. */
  checkLiveness(): void;
  close(): void;
}

/** Opens one authenticated WebSocket and watches it with a heartbeat. */
export function openConnection(
  transport: Transport,
  getEndpoint: () => Promise<Required<ApiEndpoint>>,
  handlers: ConnectionHandlers,
): Connection {
  let socket: Socket | undefined;
  let isReady = false;
  let isClosed = false;
  let timer = setTimeout(() => reportLoss(), CONNECT_TIMEOUT_MS);

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function send(event: ClientEvent) {
    socket?.send(JSON.stringify(event));
  }

  function close() {
    isClosed = true;
    clearTimeout(timer);
    socket?.close();
  }

  function reportLoss(cause: "network" | "unauthorized" = "network") {
    if (isClosed) return;
    close();
    handlers.onLoss(cause);
  }

  function checkLiveness() {
    if (!isReady || isClosed) return;
    restartTimer(() => reportLoss(), PONG_TIMEOUT_MS);
    send({ type: "ping" });
  }

  function handleFrame(frame: string) {
    const event = parseServerEvent(frame);
    if (!event || isClosed || (!isReady && event.type !== "ready")) return;
    restartTimer(checkLiveness, HEARTBEAT_INTERVAL_MS);
    if (isReady) return handlers.onEvent(event);
    isReady = true;
    handlers.onReady();
  }

  async function openSocket() {
    const { serverUrl, tokens } = await getEndpoint();
    const accessToken = await tokens.getAccessToken();
    if (isClosed) return;
    const url = transport.resolveUrl(`${serverUrl.replace(/^https/, "wss")}/ws`);
    socket = transport.openSocket(url, {
      // The token travels in the first frame, because URLs end up in proxy logs.
      onOpen: () => send({ type: "auth", accessToken }),
      onMessage: handleFrame,
      onClose(code) {
        if (code !== UNAUTHORIZED_CLOSE_CODE || isClosed) return reportLoss();
        tokens.replaceAccessToken(accessToken).then(
          () => reportLoss("unauthorized"),
          () => reportLoss(),
        );
      },
    });
  }

  openSocket().catch(() => reportLoss());
  return { send, checkLiveness, close };
}
