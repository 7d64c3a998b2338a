import { createStore, type StoreApi } from "zustand/vanilla";
import type { Struct } from "superstruct";

import type { CoreServices } from "@/lib/core-services";
import { parseJson } from "@/lib/json";
import { parseValue } from "@/lib/parse-value";

export interface UserStore<State> {
  store: StoreApi<State>;
  /** Resolves when the stored state is loaded. */
  restoration: Promise<void>;
  /** Changes the state at once, and resolves when it is stored. */
  saveState(state: State): Promise<void>;
}

/**
 * Creates a store that survives a restart and is reset when the user changes. A value that does not
 * match `schema` is dropped, so `storageKey` ends in a version that must change with `schema`.
 */
export function createUserStore<State>(
  { adapters: { keyValueStorage }, session }: CoreServices,
  storageKey: string,
  schema: Struct<State, unknown>,
  emptyState: State,
): UserStore<State> {
  const store = createStore(() => emptyState);

  async function loadState() {
    const text = await keyValueStorage.getItem(storageKey).catch(() => null);
    store.setState(parseValue(schema, parseJson(text)) ?? emptyState, true);
  }

  function saveState(state: State) {
    store.setState(state, true);
    return keyValueStorage.setItem(storageKey, JSON.stringify(state));
  }

  session.onClearUserData(() => {
    store.setState(emptyState, true);
    return keyValueStorage.removeItem(storageKey);
  });
  return { store, restoration: loadState(), saveState };
}
