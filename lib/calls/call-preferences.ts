import * as s from "superstruct";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Adapters } from "@/lib/adapters/adapters";
import type { SystemCallPreferences } from "@/lib/adapters/system-call-ui";
import { parseJson } from "@/lib/json";
import { parseValue } from "@/lib/parse-value";

import { RINGTONES } from "./ringtones";

const STORAGE_KEY = "call-preferences";

const DEFAULT_PREFERENCES: SystemCallPreferences = {
  ringtoneId: RINGTONES[0].id,
  isShownInRecents: true,
};

const storedPreferencesSchema = s.object({
  ringtoneId: s.enums(RINGTONES.map(({ id }) => id)),
  isShownInRecents: s.boolean(),
});

export interface CallPreferences {
  store: StoreApi<SystemCallPreferences>;
  updatePreferences(changes: Partial<SystemCallPreferences>): Promise<void>;
}

/** The preferences belong to the phone, so they outlive a sign-out. */
export function createCallPreferences(adapters: Adapters): CallPreferences {
  const { keyValueStorage, systemCallUi } = adapters;
  const store = createStore(() => DEFAULT_PREFERENCES);

  async function loadPreferences() {
    const text = await keyValueStorage.getItem(STORAGE_KEY).catch(() => "");
    // Native code rings with the system's ringtone until it is given one.
    if (text === null) return systemCallUi.applyPreferences(DEFAULT_PREFERENCES);
    store.setState(parseValue(storedPreferencesSchema, parseJson(text)) ?? DEFAULT_PREFERENCES);
  }

  async function updatePreferences(changes: Partial<SystemCallPreferences>) {
    const preferences = { ...store.getState(), ...changes };
    await systemCallUi.applyPreferences(preferences);
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
    store.setState(preferences);
  }

  void loadPreferences();
  return { store, updatePreferences };
}
