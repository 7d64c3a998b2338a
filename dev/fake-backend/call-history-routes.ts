import { isMissedCall, type CallRecord } from "@/lib/call-history/call-record";

import { FakeApiError, type FakeRouter } from "./router";

export function createCallRecord(overrides: Partial<CallRecord> = {}): CallRecord {
  return {
    id: crypto.randomUUID(),
    direction: "in",
    remoteNumber: "+12025550143",
    remoteName: null,
    remoteUserId: null,
    queueName: null,
    startedAt: new Date().toISOString(),
    durationSec: 0,
    result: "answered",
    endReason: "no_answer",
    callerIdUsed: null,
    recordingId: null,
    isVideo: false,
    ...overrides,
  };
}

export function addCallHistoryRoutes(router: FakeRouter) {
  /** `records` is sorted newest first. */
  const state = { records: [] as CallRecord[], unseenMissedCount: 0, pageSize: 50, addRecord };

  function addRecord(record: CallRecord) {
    state.records.unshift(record);
    if (isMissedCall(record)) state.unseenMissedCount += 1;
    router.serverEvents.emit({ type: "call_record.new", record });
  }

  router.handle("get", "/call-records", ({ query }) => {
    const records = query?.filter === "missed" ? state.records.filter(isMissedCall) : state.records;
    const startIndex = Number(query?.cursor ?? 0);
    const endIndex = startIndex + state.pageSize;
    const nextCursor = endIndex < records.length ? String(endIndex) : null;
    return { items: records.slice(startIndex, endIndex), nextCursor };
  });
  router.handle("get", "/call-records/{record_id}", ({ path }) => {
    const record = state.records.find(({ id }) => id === path.record_id);
    if (!record) throw new FakeApiError(404, "call_record_not_found");
    return record;
  });
  router.handle("get", "/call-records/unseen-missed", () => ({ count: state.unseenMissedCount }));
  router.handle("post", "/call-records/seen", () => {
    state.unseenMissedCount = 0;
    router.serverEvents.emit({ type: "call_record.seen" });
    return undefined;
  });
  return state;
}
