import type { Schemas } from "@/lib/api/types";
import { formatDay } from "@/lib/format/date-time";

export type CallRecord = Schemas["CallRecord"];

/** A day's heading, or a record. */
export type HistoryItem = string | CallRecord;

/** An unanswered outgoing call has the result `missed` too, but is not a missed call. */
export function isMissedCall({ direction, result }: CallRecord): boolean {
  return direction === "in" && result === "missed";
}

export function getOutcomeLabel({ direction, result, endReason }: CallRecord): string {
  const isIncoming = direction === "in";
  switch (result) {
    case "answered":
      return isIncoming ? "Incoming" : "Outgoing";
    case "missed":
      return isIncoming ? "Missed" : "No answer";
    case "declined":
      return !isIncoming && endReason === "busy" ? "Line busy" : "Declined";
    case "failed":
      return endReason === "unknown_number" ? "Not in service" : "Failed";
  }
}

const ENDING_LABELS: Partial<Record<Schemas["CallEndReason"], string>> = {
  transferred: "Transferred",
  parked: "Parked",
  media_timeout: "Connection lost",
};

/** Returns `undefined` for a call that ended in an ordinary way. */
export function getEndingLabel({ endReason }: CallRecord): string | undefined {
  return ENDING_LABELS[endReason];
}

/** Puts a heading before each day's records. `records` is sorted newest first. */
export function groupByDay(records: readonly CallRecord[], now: number): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousDate: string | undefined;
  for (const record of records) {
    // A phone whose clock is behind would otherwise get two headings for today.
    const startedAt = Math.min(Date.parse(record.startedAt), now);
    const date = new Date(startedAt).toDateString();
    if (date !== previousDate) items.push(formatDay(startedAt, now));
    items.push(record);
    previousDate = date;
  }
  return items;
}
