import { useStore } from "zustand";

import { useServices } from "./use-services";

export function useCallPreferences() {
  const { store, updatePreferences } = useServices().calls.preferences;
  return { ...useStore(store), update: updatePreferences };
}
