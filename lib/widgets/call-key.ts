import { createStore } from "zustand/vanilla";

import type { Adapters } from "@/lib/adapters/adapters";

const STORAGE_KEY = "widget-call-key";

/**
 * A random value that only the widgets' links carry. Any app can open a link, so a link starts a
 * call only with this key. It works once, because Android replays a launch link from Recents.
 */
export function createCallKey({ keyValueStorage, randomSource }: Adapters) {
  const store = createStore(() => ({ callKey: randomSource.createUuid() }));

  async function replaceKey() {
    const callKey = randomSource.createUuid();
    store.setState({ callKey });
    // If the write fails, a tap after the next restart fills the Dialer instead of calling.
    await keyValueStorage.setItem(STORAGE_KEY, callKey).catch(() => undefined);
  }

  async function restoreKey() {
    const callKey = await keyValueStorage.getItem(STORAGE_KEY).catch(() => null);
    if (callKey) store.setState({ callKey });
    else await replaceKey();
  }

  const restoration = restoreKey();

  /** Returns whether `key` is the current key, and if so replaces it. */
  async function consumeKey(key: string | null): Promise<boolean> {
    await restoration;
    if (key !== store.getState().callKey) return false;
    void replaceKey();
    return true;
  }

  return { store, restoration, replaceKey, consumeKey };
}
