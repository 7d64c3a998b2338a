import type { Schemas } from "@/lib/api/types";

import type { FakeAuth } from "./auth-routes";
import type { FakeRouter } from "./router";

type Colleague = Schemas["Colleague"];

/** The ID follows from the extension, as in `createMe`. */
export function createColleague(overrides: Partial<Colleague> = {}): Colleague {
  const extension = overrides.extension ?? "102";
  return {
    id: `00000000-0000-4000-8000-${extension.padStart(12, "0")}`,
    name: "Leo Martins",
    extension,
    presence: "available",
    statusNote: null,
    isFavorite: false,
    ...overrides,
  };
}

export function addDirectoryRoutes(router: FakeRouter, auth: FakeAuth) {
  const state = { colleagues: [] as Colleague[] };

  function setFavorite(colleagueId: string, isFavorite: boolean) {
    state.colleagues = state.colleagues.map((colleague) =>
      colleague.id === colleagueId ? { ...colleague, isFavorite } : colleague,
    );
    return undefined;
  }

  router.handle("get", "/colleagues", () => state.colleagues);
  router.handle("put", "/colleagues/{colleague_id}/favorite", ({ path }) =>
    setFavorite(path.colleague_id, true),
  );
  router.handle("delete", "/colleagues/{colleague_id}/favorite", ({ path }) =>
    setFavorite(path.colleague_id, false),
  );
  router.handle("patch", "/me", ({ body }) => {
    auth.updateMe({ extension: { ...auth.me.extension, ...body } });
    return auth.me;
  });
  router.handle("put", "/me/forwarding", ({ body }) => {
    auth.updateMe({ forwarding: body });
    return auth.me;
  });
  router.clientEvents.add((event) => {
    if (event.type !== "presence.set") return;
    auth.updateMe({ status: { status: event.status, note: event.note ?? null } });
  });
  return state;
}
