import * as s from "superstruct";

import type { CoreServices } from "@/lib/core-services";

import { createUserStore } from "./user-store";

/** The unsent text of each conversation, by conversation ID. */
export function createDrafts(core: CoreServices) {
  const schema = s.record(s.string(), s.string());
  const { store, saveState } = createUserStore(core, "drafts.v1", schema, {});

  function setDraft(conversationId: string, text: string): void {
    const drafts = { ...store.getState(), [conversationId]: text };
    if (text === "") delete drafts[conversationId];
    // If the write fails, the draft still lasts until the app closes.
    saveState(drafts).catch(() => undefined);
  }

  return { store, setDraft };
}
