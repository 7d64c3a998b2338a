import type { NetworkState, NetworkStatus } from "@/lib/adapters/network-status";
import { createListeners } from "@/lib/listeners";

export class FakeNetworkStatus implements NetworkStatus {
  state: NetworkState = { isConnected: true, type: "wifi" };
  private readonly listeners = createListeners<[NetworkState]>();

  subscribe(listener: (state: NetworkState) => void) {
    listener(this.state);
    return this.listeners.add(listener);
  }

  setState(changes: Partial<NetworkState>) {
    this.state = { ...this.state, ...changes };
    this.listeners.emit(this.state);
  }
}
