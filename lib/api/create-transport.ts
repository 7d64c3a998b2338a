import { getAdapter } from "axios";

import type { Transport } from "@/lib/adapters/transport";

/** Creates the transport on the runtime's `XMLHttpRequest` and `WebSocket`. */
export function createTransport(): Transport {
  return {
    resolveUrl: (url) => url,
    sendRequest: getAdapter("xhr"),
    openSocket(url, handlers) {
      const socket = new WebSocket(url);
      socket.onopen = handlers.onOpen;
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = (event) => handlers.onClose(event.code);
      return socket;
    },
  };
}
