import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import type { CoreServices } from "@/lib/core-services";
import { refetchQueries } from "@/lib/query/refetch-queries";

import { isMissedCall, type CallRecord } from "./call-record";

export type CallRecordFilter = Schemas["CallRecordFilter"];

const RECORDS_KEY = "call-records";

/** The queries of the call history, kept current by socket events. */
export function createCallHistory({ api, queryClient, realtime }: CoreServices) {
  const unseenMissedQuery = queryOptions({
    queryKey: ["unseen-missed-calls"],
    queryFn: () => api.get("/call-records/unseen-missed"),
  });

  function getRecordsQuery(filter: CallRecordFilter) {
    return infiniteQueryOptions({
      queryKey: [RECORDS_KEY, filter],
      queryFn: ({ pageParam }) =>
        api.get("/call-records", { query: { filter, cursor: pageParam } }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor ?? undefined,
    });
  }

  function getRecordQuery(recordId: string) {
    return queryOptions({
      queryKey: ["call-record", recordId],
      queryFn: () => api.get("/call-records/{record_id}", { path: { record_id: recordId } }),
      gcTime: 0,
      meta: { isPersisted: false },
    });
  }

  /** Adds or replaces `record`, without refetching the pages that the user has scrolled through. */
  async function saveRecord(filter: CallRecordFilter, record: CallRecord, isNew: boolean) {
    const { queryKey } = getRecordsQuery(filter);
    queryClient.setQueryData(queryKey, (data) => {
      if (!data) return undefined;
      const pages = data.pages.map((page, pageIndex) => {
        const otherItems = page.items.filter(({ id }) => id !== record.id);
        const hasRecord = otherItems.length < page.items.length || (isNew && pageIndex === 0);
        if (!hasRecord) return page;
        return { ...page, items: [record, ...otherItems].sort(compareNewestFirst) };
      });
      return { ...data, pages };
    });
    // A response that is already on its way could lack the record, and would overwrite it.
    if (queryClient.isFetching({ queryKey })) await refetchQueries(queryClient, queryKey);
  }

  function saveToLists(record: CallRecord, isNew: boolean) {
    void saveRecord("all", record, isNew);
    if (isMissedCall(record)) void saveRecord("missed", record, isNew);
  }

  /** Clears the missed-call badge on all of the user's devices. After a failure it stays. */
  async function markMissedCallsSeen(): Promise<void> {
    if (!queryClient.getQueryData(unseenMissedQuery.queryKey)?.count) return;
    await api.post("/call-records/seen").catch(() => undefined);
    await refetchQueries(queryClient, unseenMissedQuery.queryKey);
  }

  realtime.on("call_record.new", ({ record }) => {
    saveToLists(record, true);
    if (isMissedCall(record)) void refetchQueries(queryClient, unseenMissedQuery.queryKey);
  });
  realtime.on("call_record.updated", ({ record }) => {
    saveToLists(record, false);
    void refetchQueries(queryClient, getRecordQuery(record.id).queryKey);
  });
  realtime.on("call_record.seen", () => refetchQueries(queryClient, unseenMissedQuery.queryKey));

  return { getRecordsQuery, getRecordQuery, unseenMissedQuery, markMissedCallsSeen };
}

function compareNewestFirst(first: CallRecord, second: CallRecord): number {
  return Date.parse(second.startedAt) - Date.parse(first.startedAt);
}
