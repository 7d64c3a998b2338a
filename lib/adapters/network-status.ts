export interface NetworkState {
  /** Whether a network interface is up. The company's server may not be on the internet. */
  isConnected: boolean;
  /** Identifies the interface, such as `wifi` or `cellular`. A change is a network handoff. */
  type: string;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}
