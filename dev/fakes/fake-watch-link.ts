import { createStore } from "zustand/vanilla";

import type { WatchLink } from "@/lib/adapters/watch-link";
import type { WatchReply, WatchState } from "@/lib/watch/protocol";

type CommandHandler = (payload: unknown) => Promise<WatchReply>;

export class FakeWatchLink implements WatchLink {
  canCallFromBackground = true;
  /** The last state that the watch received, and the number of updates that the phone sent. */
  readonly store = createStore(() => ({ state: null as WatchState | null, updateCount: 0 }));
  private handler: CommandHandler | undefined;

  publishState(state: WatchState) {
    this.store.setState(({ updateCount }) => ({ state, updateCount: updateCount + 1 }));
  }

  onCommand(handler: CommandHandler) {
    this.handler = handler;
    return () => void (this.handler = undefined);
  }

  /** Sends `payload` as a watch would, and returns the phone's reply. */
  async sendCommand(payload: unknown): Promise<WatchReply> {
    if (!this.handler) throw new Error("sendCommand was called before onCommand");
    const reply = await this.handler(payload);
    this.store.setState({ state: reply.state });
    return reply;
  }
}
