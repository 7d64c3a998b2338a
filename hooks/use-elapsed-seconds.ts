import { useEffect, useState } from "react";

const SECOND_MS = 1_000;

/** Returns the whole seconds since `startMs`, and re-renders as each one passes. */
export function useElapsedSeconds(startMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const delayMs = SECOND_MS - (Math.abs(Date.now() - startMs) % SECOND_MS);
    const timer = setTimeout(() => setNowMs(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [startMs, nowMs]);
  return Math.max(0, Math.floor((nowMs - startMs) / SECOND_MS));
}
