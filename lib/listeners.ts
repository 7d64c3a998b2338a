export interface Listeners<Args extends unknown[]> {
  /** Returns a function that removes `listener`. */
  add(listener: (...args: Args) => unknown): () => void;
  emit(...args: Args): void;
  /** Calls every listener and waits for all of them, ignoring their failures. */
  emitAndWait(...args: Args): Promise<void>;
}

export function createListeners<Args extends unknown[] = []>(): Listeners<Args> {
  const listeners = new Set<(...args: Args) => unknown>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...args) {
      for (const listener of [...listeners]) listener(...args);
    },
    async emitAndWait(...args) {
      await Promise.allSettled([...listeners].map(async (listener) => listener(...args)));
    },
  };
}
