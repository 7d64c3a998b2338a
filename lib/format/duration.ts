function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  return {
    hours: Math.floor(wholeSec / 3600),
    minutes: Math.floor(wholeSec / 60) % 60,
    seconds: wholeSec % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "0:07", "4:32" or "1:04:32": for timers and players. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const leadingPart = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingPart}:${padTwoDigits(seconds)}`;
}

/** "7 sec", "4 min 32 sec" or "1 hr 4 min": for sentences and screen readers. */
export function formatDurationInWords(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  if (hours > 0) return minutes > 0 ? `${hours} hr ${minutes} min` : `${hours} hr`;
  if (minutes > 0) return seconds > 0 ? `${minutes} min ${seconds} sec` : `${minutes} min`;
  return `${seconds} sec`;
}
