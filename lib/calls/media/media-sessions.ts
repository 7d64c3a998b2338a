import type { NetworkState } from "@/lib/adapters/network-status";

import { isInProgress } from "../active-call";
import { refreshIceServers } from "./ice-servers";
import {
  createMediaSession,
  type MediaSession,
  type MediaSessionDependencies,
} from "./media-session";

export type GetMediaSession = (callId: string) => MediaSession | undefined;

/** Gives each call in the store a media session, for exactly as long as the call lasts. */
export function createMediaSessions(dependencies: MediaSessionDependencies): GetMediaSession {
  const { core, callStore } = dependencies;
  const sessions = new Map<string, MediaSession>();
  let network: NetworkState | undefined;

  callStore.onChange((call, previousCall) => {
    if (!previousCall) sessions.set(call.id, createMediaSession(call.id, dependencies));
    const session = sessions.get(call.id);
    if (isInProgress(call)) session?.followCall();
    else if (!previousCall) session?.prepareLeg();
  });

  callStore.onEnd((callId) => {
    sessions.get(callId)?.close();
    sessions.delete(callId);
  });

  core.adapters.networkStatus.subscribe((state) => {
    const hasChanged =
      network && (state.type !== network.type || state.isConnected !== network.isConnected);
    network = state;
    if (hasChanged) sessions.forEach((session) => session.handleNetworkChange());
  });

  core.realtime.onConnect(() => refreshIceServers(core));

  return (callId) => sessions.get(callId);
}
