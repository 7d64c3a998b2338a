import type { KeyValueStorage } from "@/lib/adapters/storage";

/** Stores in `sessionStorage`, so that each browser tab is its own phone. */
export function createTabStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
  };
}
