import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import type { PresenceState } from "@/lib/directory/colleagues";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";
import { searchDirectory } from "@/lib/directory/search-directory";

import { useRegionCode } from "./use-region-code";
import { useServices } from "./use-services";

export function useColleaguesQuery() {
  return useQuery(useServices().directory.colleagues.query);
}

/** Returns the colleagues and device contacts that match `text`, and the query for a QueryList. */
export function useDirectorySearch(text: string) {
  const { directory } = useServices();
  const regionCode = useRegionCode();
  const query = useColleaguesQuery();
  const allColleagues = useStore(directory.colleagues.store, (state) => state.entries);
  const allContacts = useStore(directory.deviceContacts.store, (state) => state.entries);
  const matches = useMemo(
    () => ({
      colleagues: searchDirectory(allColleagues, text, regionCode),
      contacts: searchDirectory(allContacts, text, regionCode),
    }),
    [allColleagues, allContacts, text, regionCode],
  );
  return { query, ...matches };
}

export function useColleague(userId: string | null | undefined): DirectoryEntry | undefined {
  const { store } = useServices().directory.colleagues;
  return useStore(store, (state) => state.entriesById.get(userId ?? ""));
}

/** Re-renders only when this user's presence or note changes. */
export function usePresence(userId: string | null | undefined): PresenceState | undefined {
  const { presenceStore } = useServices().directory.colleagues;
  return useStore(presenceStore, (state) => state.presences.get(userId ?? ""));
}
