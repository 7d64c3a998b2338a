import { useFocusEffect } from "@react-navigation/native";
import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo } from "react";

import type { CallRecordFilter } from "@/lib/call-history/call-history";
import { groupByDay, type CallRecord } from "@/lib/call-history/call-record";
import { listPageItems } from "@/lib/query/list-page-items";

import { useEndOfToday } from "./use-end-of-today";
import { useServices } from "./use-services";

export function useCallHistory(filter: CallRecordFilter) {
  const { callHistory } = useServices();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(callHistory.getRecordsQuery(filter));
  const endOfToday = useEndOfToday();
  const { data } = query;
  const items = useMemo(() => groupByDay(listPageItems(data), endOfToday), [data, endOfToday]);

  // The other filter then opens at once, and offline too.
  useEffect(() => {
    void queryClient.prefetchInfiniteQuery(callHistory.getRecordsQuery("missed"));
  }, [callHistory, queryClient]);

  return { query, items };
}

/** The records of the pages that Calls has loaded, newest first. */
export function useLoadedCallRecords(): CallRecord[] {
  const query = useServices().callHistory.getRecordsQuery("all");
  const { data } = useInfiniteQuery({ ...query, refetchOnMount: false });
  return listPageItems(data);
}

/** Returns the server's current version of `record`, which can gain a recording after the call. */
export function useCurrentCallRecord(record: CallRecord): CallRecord {
  return useQuery(useServices().callHistory.getRecordQuery(record.id)).data ?? record;
}

export function useUnseenMissedCallCount(): number {
  return useQuery(useServices().callHistory.unseenMissedQuery).data?.count ?? 0;
}

/** Calls is the first screen, so its badge stays until the user leaves the screen or the app. */
export function useMarkMissedCallsSeenOnLeave(): void {
  const { adapters, callHistory } = useServices();
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = adapters.appLifecycle.subscribe((isForeground) => {
        if (!isForeground) void callHistory.markMissedCallsSeen();
      });
      return () => {
        unsubscribe();
        // A push can mount the screen behind the system's call screen, where it is not visible.
        if (adapters.appLifecycle.isForeground()) void callHistory.markMissedCallsSeen();
      };
    }, [adapters, callHistory]),
  );
}
