import { createStore, type StoreApi } from "zustand/vanilla";

import type { AudioRoute, SystemCallUi } from "@/lib/adapters/system-call-ui";

import { hasVideoMedia, isInProgress } from "./active-call";
import type { CallStore } from "./call-store";

export interface AudioRoutes {
  store: StoreApi<{ routes: AudioRoute[] }>;
  /** Reads the routes again. The system reports no change for an accessory that it does not select. */
  refreshRoutes(): Promise<void>;
  selectRoute(callId: string, routeId: string): Promise<void>;
}

export function createAudioRoutes(systemCallUi: SystemCallUi, callStore: CallStore): AudioRoutes {
  const store = createStore<{ routes: AudioRoute[] }>(() => ({ routes: [] }));

  /** Keeps the last list if the system has none, as before it has activated the call's audio. */
  async function refreshRoutes() {
    const routes = await systemCallUi.listAudioRoutes().catch(() => store.getState().routes);
    store.setState({ routes });
  }

  async function selectRoute(callId: string, routeId: string) {
    await systemCallUi.selectAudioRoute(callId, routeId);
    await refreshRoutes();
  }

  /** The user looks at the screen during video, so the earpiece is inaudible. */
  async function leaveEarpiece(callId: string) {
    await refreshRoutes();
    const { routes } = store.getState();
    const isOnEarpiece = routes.some(({ kind, isSelected }) => kind === "earpiece" && isSelected);
    const speaker = routes.find(({ kind }) => kind === "speaker");
    if (isOnEarpiece && speaker) await selectRoute(callId, speaker.id);
  }

  callStore.onChange((call, previousCall) => {
    if (!isInProgress(call)) return;
    const hasVideoStarted = hasVideoMedia(call) && previousCall && !hasVideoMedia(previousCall);
    if (hasVideoStarted) leaveEarpiece(call.id).catch(refreshRoutes);
    else if (call.state !== previousCall?.state) void refreshRoutes();
  });

  return { store, refreshRoutes, selectRoute };
}
