import { ApiError } from "@/lib/api/api-error";

import type { ServerEvent } from "./events";

export const ACK_TIMEOUT_MS = 10_000;

/** Matches `ack` and `error` events to the client events that asked for them. */
export function createPendingRequests() {
  const settleByRequestId = new Map<string, (error?: ApiError) => void>();
  let requestCount = 0;

  return {
    /** Calls `send` with a new request ID, and settles with the server's reply to it. */
    start(send: (requestId: string) => void): Promise<void> {
      const requestId = String(++requestCount);
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          settle(
            new ApiError("timeout", `no reply to request ${requestId} in ${ACK_TIMEOUT_MS} ms`),
          );
        }, ACK_TIMEOUT_MS);
        function settle(error?: ApiError) {
          clearTimeout(timer);
          settleByRequestId.delete(requestId);
          if (error) reject(error);
          else resolve();
        }
        settleByRequestId.set(requestId, settle);
        send(requestId);
      });
    },

    handleEvent(event: ServerEvent) {
      if (event.type === "ack") settleByRequestId.get(event.requestId)?.();
      if (event.type === "error" && event.requestId) {
        const { code, message, field } = event.error;
        const error = new ApiError(code, message, undefined, field ?? undefined);
        settleByRequestId.get(event.requestId)?.(error);
      }
    },

    rejectAll() {
      const error = new ApiError("network_error", "the socket closed before the reply");
      settleByRequestId.forEach((settle) => settle(error));
    },
  };
}
