import type { WatchLink } from "@/lib/adapters/watch-link";
import { parseJson } from "@/lib/json";
import type { WatchReply } from "@/lib/watch/protocol";
import { DesklineNative } from "@/modules/deskline-native";

function sendReply(reply: WatchReply) {
  DesklineNative.sendWatchMessage(JSON.stringify(reply));
}

export function createWatchLink(): WatchLink {
  return {
    canCallFromBackground: true,
    publishState: (state) => sendReply({ requestId: null, error: null, state }),
    onCommand(handler) {
      const subscription = DesklineNative.addListener("onWatchCommand", async ({ body }) =>
        sendReply(await handler(parseJson(body))),
      );
      return () => subscription.remove();
    },
  };
}
