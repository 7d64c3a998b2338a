/** A call whose media has not connected within this time ends as failed. */
export const RECONNECT_TIMEOUT_MS = 10_000;
/** A new leg that has not connected within this time is replaced by another. */
export const ATTEMPT_TIMEOUT_MS = 4_000;
/** A new network address takes up to 1.5 s to become usable, so failed requests repeat often. */
export const RETRY_DELAY_MS = 200;

export interface ConnectionWatchdog {
  /** Starts the deadline unless it is running, and schedules the next attempt. */
  expectConnection(retryDelayMs: number): void;
  /**
   * A held call has no deadline and retries slowly, since a cellular call can cut the data for
   * minutes. A resume retries at once, with the full `RECONNECT_TIMEOUT_MS`.
   */
  setHeld(isHeld: boolean): void;
  stop(): void;
}

export function createConnectionWatchdog(handlers: {
  onRetry(): void;
  onDeadline(): void;
}): ConnectionWatchdog {
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isCallHeld = false;

  function stop() {
    clearTimeout(deadlineTimer);
    clearTimeout(retryTimer);
    deadlineTimer = undefined;
    isRunning = false;
  }

  function handleDeadline() {
    stop();
    handlers.onDeadline();
  }

  function expectConnection(retryDelayMs: number) {
    isRunning = true;
    if (!isCallHeld) deadlineTimer ??= setTimeout(handleDeadline, RECONNECT_TIMEOUT_MS);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(handlers.onRetry, isCallHeld ? ATTEMPT_TIMEOUT_MS : retryDelayMs);
  }

  function setHeld(isHeld: boolean) {
    if (isHeld === isCallHeld) return;
    isCallHeld = isHeld;
    if (!isRunning) return;
    stop();
    expectConnection(0);
  }

  return { expectConnection, setHeld, stop };
}
