import type { WatchReply, WatchState } from "@/lib/watch/protocol";

/** The connection to the watch app. Without a watch, it does nothing. */
export interface WatchLink {
  /** `false` on iOS, where CallKit may refuse an outgoing call from an app in the background. */
  readonly canCallFromBackground: boolean;
  publishState(state: WatchState): void;
  /** Passes each command to `handler`, parsed from JSON but not validated, and sends its reply. */
  onCommand(handler: (payload: unknown) => Promise<WatchReply>): () => void;
}
