import { getCachedMe } from "@/lib/auth/me-query";
import { type ActiveCall, findForegroundCall, isInProgress } from "@/lib/calls/active-call";
import { getCallStatus } from "@/lib/calls/call-texts";
import type { Calls } from "@/lib/calls/calls";
import type { CoreServices } from "@/lib/core-services";
import type { Colleagues } from "@/lib/directory/colleagues";
import { type Presence, PRESENCE_LABELS } from "@/lib/directory/presence";
import { getRemoteIdentity, resolveRemoteParty } from "@/lib/directory/remote-party";

import type { WatchCall, WatchPerson, WatchState } from "./protocol";

/** Keeps a message far below the size limits of both watch transports. */
const MAX_WATCH_FAVORITES = 30;

/** Device contacts are absent on purpose: they never leave the phone, not even for its watch. */
export interface WatchDependencies {
  calls: Calls;
  colleagues: Colleagues;
}

function buildPerson(id: string, name: string, presence: Presence): WatchPerson {
  return { id, name, presence, presenceLabel: PRESENCE_LABELS[presence] };
}

function buildCall(call: ActiveCall, colleagues: Colleagues, regionCode: string): WatchCall {
  const party = resolveRemoteParty(getRemoteIdentity(call), {
    colleagues: colleagues.store.getState(),
    contactsBySuffix: new Map(),
    regionCode,
  });
  const isIncoming = !isInProgress(call);
  const statusLabel = isIncoming
    ? (call.queueName ?? "Incoming call")
    : (getCallStatus(call)?.text ?? "Connected on your phone");
  return { callId: call.id, name: party.title, isIncoming, statusLabel };
}

export function buildWatchState(
  core: CoreServices,
  { calls, colleagues }: WatchDependencies,
): WatchState {
  const me = getCachedMe(core);
  if (!me || !core.session.isSignedIn()) {
    return { user: null, favorites: [], call: null };
  }

  const { presences } = colleagues.presenceStore.getState();
  const favorites = colleagues.store
    .getState()
    .entries.filter((entry) => entry.isFavorite)
    .slice(0, MAX_WATCH_FAVORITES)
    .map(({ id, name }) => buildPerson(id, name, presences.get(id)?.presence ?? "offline"));
  const activeCalls = calls.store.getState().calls;
  const call = activeCalls.find((other) => !isInProgress(other)) ?? findForegroundCall(activeCalls);
  const isOnCall = presences.get(me.account.id)?.presence === "on_call";

  return {
    user: buildPerson(
      me.account.id,
      me.extension.displayName,
      isOnCall ? "on_call" : me.status.status,
    ),
    favorites,
    call: call ? buildCall(call, colleagues, me.companySettings.regionCode) : null,
  };
}
