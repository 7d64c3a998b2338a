import { queryOptions } from "@tanstack/react-query";

import { isMissedCall } from "@/lib/call-history/call-record";
import type { Calls } from "@/lib/calls/calls";
import { createCoalescedPublisher } from "@/lib/coalesced-publisher";
import type { CoreServices } from "@/lib/core-services";
import type { Directory } from "@/lib/directory/directory";
import { getRemoteIdentity } from "@/lib/directory/remote-party";
import type { Navigation } from "@/lib/navigation/navigation";
import type { createVoicemail } from "@/lib/voicemail/voicemail";

import {
  buildWidgetSnapshot,
  MAX_WIDGET_MISSED_CALLS,
  type WidgetData,
} from "./build-widget-snapshot";
import { createCallKey } from "./call-key";

interface WidgetDependencies {
  calls: Calls;
  directory: Directory;
  navigation: Navigation;
  voicemail: ReturnType<typeof createVoicemail>;
}

/** Keeps the home screen widgets current, and handles their call links. */
export function createWidgets(core: CoreServices, dependencies: WidgetDependencies) {
  const { adapters, api, queryClient, realtime, session } = core;
  const { calls, directory, navigation, voicemail } = dependencies;
  const callKey = createCallKey(adapters);
  const missedCallsQuery = queryOptions({
    queryKey: ["widget-missed-calls"],
    queryFn: () =>
      api.get("/call-records", { query: { filter: "missed", limit: MAX_WIDGET_MISSED_CALLS } }),
    staleTime: 0,
  });

  function collectData(): WidgetData {
    const records = queryClient.getQueryData(missedCallsQuery.queryKey)?.items ?? [];
    const entries = [
      ...directory.colleagues.store.getState().entries,
      ...directory.deviceContacts.store.getState().entries,
    ];
    return {
      favorites: entries.filter((entry) => entry.isFavorite),
      missedCalls: records.map((record) => ({
        name: directory.getRemoteParty(getRemoteIdentity(record)).title,
        number: record.remoteNumber,
        startedAt: record.startedAt,
      })),
      unreadVoicemailCount: queryClient.getQueryData(voicemail.unreadQuery.queryKey)?.count ?? 0,
      callKey: callKey.store.getState().callKey,
    };
  }

  const publisher = createCoalescedPublisher(
    () => buildWidgetSnapshot(session.isSignedIn() ? collectData() : null),
    (snapshot) => adapters.widgets.publishSnapshot(snapshot),
  );

  async function refetchMissedCalls() {
    // A response that is already on its way could lack the newest call.
    await queryClient.cancelQueries(missedCallsQuery);
    await queryClient.prefetchQuery(missedCallsQuery);
  }

  /** The socket of a suspended app is closed, so no event announces what the push does. */
  async function handleAlertPush() {
    await session.waitUntilRestored();
    if (!session.isSignedIn()) return;
    const unreadQuery = { ...voicemail.unreadQuery, staleTime: 0 };
    await Promise.all([refetchMissedCalls(), queryClient.prefetchQuery(unreadQuery)]);
  }

  /** Publishing earlier would replace the stored snapshot with a signed-out one. */
  async function startPublishing() {
    await Promise.all([session.waitUntilRestored(), callKey.restoration]);
    queryClient.getQueryCache().subscribe(publisher.schedulePublish);
    directory.deviceContacts.store.subscribe(publisher.schedulePublish);
    callKey.store.subscribe(publisher.publishNow);
    session.store.subscribe(publisher.publishNow);
    publisher.schedulePublish();
  }

  /** Calls `number` if the link came from a widget. Otherwise, it only fills the Dialer. */
  async function openDialLink({ number, key }: { number: string; key: string | null }) {
    const openDialer = () => navigation.openRoute("Dialer", { number });
    const isFromWidget = await callKey.consumeKey(key);
    // The Dialer shows why a call cannot start, such as a missing connection.
    if (isFromWidget && session.isSignedIn()) await calls.startCall({ number }).catch(openDialer);
    else openDialer();
  }

  realtime.onConnect(refetchMissedCalls);
  realtime.on("call_record.new", ({ record }) => isMissedCall(record) && refetchMissedCalls());
  adapters.widgets.onAlertPush(handleAlertPush);
  session.onClearUserData(callKey.replaceKey);
  void startPublishing();

  return { openDialLink };
}
