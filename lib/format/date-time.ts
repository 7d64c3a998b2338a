import dayjs from "dayjs";

type Timestamp = string | number | Date;

const DAYS_IN_WEEK = 7;

function countDaysSince(timestamp: Timestamp, now: Timestamp): number {
  return dayjs(now).startOf("day").diff(dayjs(timestamp).startOf("day"), "day");
}

function formatDate(timestamp: Timestamp, now: Timestamp, month: "short" | "long"): string {
  const year = dayjs(timestamp).isSame(now, "year") ? undefined : "numeric";
  return new Date(timestamp).toLocaleDateString(undefined, { year, month, day: "numeric" });
}

function formatRelativeDay(timestamp: Timestamp, now: Timestamp, style: "short" | "long"): string {
  const dayCount = countDaysSince(timestamp, now);
  // A negative count means that the phone's clock is behind the server's.
  if (dayCount <= 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  if (dayCount < DAYS_IN_WEEK) {
    return new Date(timestamp).toLocaleDateString(undefined, { weekday: style });
  }
  return formatDate(timestamp, now, style);
}

/** "2:15 PM" or "14:15", in the device's locale and time zone. */
export function formatTime(timestamp: Timestamp): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

/** "Today", "Yesterday", "Tuesday" or "March 20": the heading of a day group. */
export function formatDay(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  return formatRelativeDay(timestamp, now, "long");
}

/** "Yesterday, 2:15 PM". */
export function formatDateTime(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  return `${formatRelativeDay(timestamp, now, "short")}, ${formatTime(timestamp)}`;
}

/** "2:15 PM" today, then "Yesterday", "Tue" or "Mar 20": the timestamp at the end of a row. */
export function formatRowTimestamp(timestamp: Timestamp, now: Timestamp = Date.now()): string {
  return countDaysSince(timestamp, now) <= 0
    ? formatTime(timestamp)
    : formatRelativeDay(timestamp, now, "short");
}
