export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each change. Returns an unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
