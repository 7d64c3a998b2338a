import * as s from "superstruct";
import { createStore } from "zustand/vanilla";

import type { CoreServices } from "@/lib/core-services";
import { parseJson } from "@/lib/json";
import { parseValue } from "@/lib/parse-value";

import { compareNames, createContactEntry, type DirectoryEntry } from "./directory-entry";
import { indexBySuffix, type SuffixIndex } from "./number-index";

export interface DeviceContactsState {
  status: "unavailable" | "loading" | "loaded" | "failed";
  /** Sorted by name. */
  entries: DirectoryEntry[];
  entriesBySuffix: SuffixIndex;
  isAccessLimited: boolean;
}

const FAVORITES_STORAGE_KEY = "favorite-contact-ids";
const favoriteIdsSchema = s.array(s.string());

const UNAVAILABLE_STATE: DeviceContactsState = {
  status: "unavailable",
  entries: [],
  entriesBySuffix: new Map(),
  isAccessLimited: false,
};

/**
 * The phone's address book, held in memory only. Nothing here has access to the API client:
 * contacts and their stars never leave the phone.
 */
export function createDeviceContacts({
  adapters: { appLifecycle, contacts, keyValueStorage },
  permissions,
  session,
}: Pick<CoreServices, "adapters" | "permissions" | "session">) {
  const store = createStore<DeviceContactsState>(() => UNAVAILABLE_STATE);
  const isAllowed = () =>
    permissions.store.getState().contacts === "granted" && session.isSignedIn();

  async function loadFavoriteIds(): Promise<Set<string>> {
    const text = await keyValueStorage.getItem(FAVORITES_STORAGE_KEY);
    return new Set(parseValue(favoriteIdsSchema, parseJson(text)));
  }

  async function readContacts(): Promise<DeviceContactsState> {
    const [deviceContacts, isAccessLimited, favoriteIds] = await Promise.all([
      contacts.listContacts(),
      contacts.isAccessLimited(),
      loadFavoriteIds(),
    ]);
    const entries = deviceContacts
      .flatMap((contact) => createContactEntry(contact) ?? [])
      .map((entry) => (favoriteIds.has(entry.id) ? { ...entry, isFavorite: true } : entry))
      .sort(compareNames);
    return { status: "loaded", entries, entriesBySuffix: indexBySuffix(entries), isAccessLimited };
  }

  async function reloadContacts(): Promise<void> {
    if (!isAllowed()) return store.setState(UNAVAILABLE_STATE);
    if (store.getState().status !== "loaded") store.setState({ status: "loading" });
    const state = await readContacts().catch(() => ({ status: "failed" as const }));
    if (isAllowed()) store.setState(state);
  }

  async function setFavorite(contactId: string, isFavorite: boolean): Promise<void> {
    const favoriteIds = await loadFavoriteIds();
    if (isFavorite) favoriteIds.add(contactId);
    else favoriteIds.delete(contactId);
    await keyValueStorage.setItem(FAVORITES_STORAGE_KEY, JSON.stringify([...favoriteIds]));
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === contactId ? { ...entry, isFavorite } : entry)),
    }));
  }

  async function shareMoreContacts(): Promise<void> {
    await contacts.selectSharedContacts();
    await reloadContacts();
  }

  session.onSignIn(reloadContacts);
  session.onClearUserData(async () => {
    store.setState(UNAVAILABLE_STATE);
    await keyValueStorage.removeItem(FAVORITES_STORAGE_KEY);
  });
  permissions.store.subscribe((statuses, previousStatuses) => {
    if (statuses.contacts !== previousStatuses.contacts) void reloadContacts();
  });
  appLifecycle.subscribe((isForeground) => isForeground && void reloadContacts());

  return { store, reloadContacts, setFavorite, shareMoreContacts };
}
