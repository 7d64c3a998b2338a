import type { AxiosAdapter } from "axios";

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, also when the socket never opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

/** Carries HTTP requests and WebSocket frames to the company's server. */
export interface Transport {
  /** Maps an `https:` or `wss:` URL of the server to the URL to load. Production returns `url`. */
  resolveUrl(url: string): string;
  /** Sends a request whose URL is already resolved. */
  sendRequest: AxiosAdapter;
  /** Opens a WebSocket to a URL that is already resolved. */
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
