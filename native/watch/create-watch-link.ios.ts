import { updateApplicationContext, watchEvents } from "react-native-watch-connectivity";

import type { WatchLink } from "@/lib/adapters/watch-link";
import { parseJson } from "@/lib/json";
import type { WatchReply } from "@/lib/watch/protocol";

/** WatchConnectivity carries property lists, which have no null, so messages travel as JSON text. */
function encodeReply(reply: WatchReply) {
  return { json: JSON.stringify(reply) };
}

export function createWatchLink(): WatchLink {
  return {
    canCallFromBackground: false,
    publishState: (state) =>
      updateApplicationContext(encodeReply({ requestId: null, error: null, state })),
    onCommand: (handler) =>
      watchEvents.addListener("message", async (message, sendReply) => {
        const reply = await handler(parseJson(String(message.json)));
        sendReply?.(encodeReply(reply));
      }),
  };
}
