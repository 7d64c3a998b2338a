import { queryOptions } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import type { Schemas } from "@/lib/api/types";
import type { CoreServices } from "@/lib/core-services";

import { compareNames, createColleagueEntry, type DirectoryEntry } from "./directory-entry";

type Colleague = Schemas["Colleague"];

export type PresenceState = Pick<Colleague, "presence" | "statusNote">;

export interface ColleagueIndex {
  /** Sorted by name. */
  entries: DirectoryEntry[];
  entriesById: Map<string, DirectoryEntry>;
  entriesByExtension: Map<string, DirectoryEntry>;
}

const QUERY_KEY = ["colleagues"];

function createIndex(colleagues: Colleague[]): ColleagueIndex {
  const entries = colleagues.map(createColleagueEntry).sort(compareNames);
  return {
    entries,
    entriesById: new Map(entries.map((entry) => [entry.id, entry])),
    entriesByExtension: new Map(entries.map((entry) => [entry.numbers[0], entry])),
  };
}

/**
 * The company directory. Presence has its own store, so that an event re-renders one row and
 * neither rebuilds the index nor rewrites the persisted cache.
 */
export function createColleagues({ api, queryClient, realtime, session }: CoreServices) {
  const store = createStore<ColleagueIndex>(() => createIndex([]));
  const presenceStore = createStore(() => ({ presences: new Map<string, PresenceState>() }));
  let indexedColleagues: Colleague[] | undefined;

  async function fetchColleagues(): Promise<Colleague[]> {
    const presencesAtStart = presenceStore.getState().presences;
    const colleagues = await api.get("/colleagues");
    // An event that arrived during the request can be newer than the response.
    const eventPresences = [...presenceStore.getState().presences].filter(
      ([userId, state]) => state !== presencesAtStart.get(userId),
    );
    presenceStore.setState({
      presences: new Map([...listPresences(colleagues), ...eventPresences]),
    });
    return colleagues;
  }

  const query = queryOptions({ queryKey: QUERY_KEY, queryFn: fetchColleagues });

  function updateIndex() {
    const colleagues = queryClient.getQueryData(query.queryKey);
    if (colleagues === indexedColleagues) return;
    indexedColleagues = colleagues;
    store.setState(createIndex(colleagues ?? []));
  }

  function setCachedFavorite(userId: string, isFavorite: boolean) {
    queryClient.setQueryData(query.queryKey, (colleagues) =>
      colleagues?.map((colleague) =>
        colleague.id === userId ? { ...colleague, isFavorite } : colleague,
      ),
    );
  }

  /** Shows the change at once, and takes it back if the request fails. */
  async function setFavorite(userId: string, isFavorite: boolean): Promise<void> {
    setCachedFavorite(userId, isFavorite);
    const request = { path: { colleague_id: userId } };
    try {
      if (isFavorite) await api.put("/colleagues/{colleague_id}/favorite", request);
      else await api.delete("/colleagues/{colleague_id}/favorite", request);
    } catch (error) {
      setCachedFavorite(userId, !isFavorite);
      throw error;
    }
  }

  async function refetchColleagues() {
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await queryClient.prefetchQuery({ ...query, staleTime: 0 });
  }

  session.onSignIn(() => {
    const cachedColleagues = queryClient.getQueryData(query.queryKey) ?? [];
    presenceStore.setState({ presences: new Map(listPresences(cachedColleagues)) });
  });
  queryClient.getQueryCache().subscribe((event) => {
    if (event.query.queryKey[0] === QUERY_KEY[0]) updateIndex();
  });
  realtime.onConnect(() => queryClient.prefetchQuery({ ...query, staleTime: 0 }));
  realtime.on("directory.changed", refetchColleagues);
  realtime.on("presence.changed", ({ changes }) => {
    const presences = new Map(presenceStore.getState().presences);
    for (const { userId, ...state } of changes) presences.set(userId, state);
    presenceStore.setState({ presences });
  });

  return { query, store, presenceStore, setFavorite };
}

function listPresences(colleagues: Colleague[]): [userId: string, state: PresenceState][] {
  return colleagues.map(({ id, presence, statusNote }) => [id, { presence, statusNote }]);
}

export type Colleagues = ReturnType<typeof createColleagues>;
