export const PUBLISH_DELAY_MS = 500;

export interface CoalescedPublisher {
  /** Publishes after `PUBLISH_DELAY_MS`, once for all the calls until then. */
  schedulePublish(): void;
  publishNow(): void;
}

/** Passes `buildValue()` to `publishValue`, unless it equals the last value published. */
export function createCoalescedPublisher<Value>(
  buildValue: () => Value,
  publishValue: (value: Value) => unknown,
): CoalescedPublisher {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let publishedJson: string | undefined;

  async function publishNow() {
    clearTimeout(timer);
    timer = undefined;
    const value = buildValue();
    const json = JSON.stringify(value);
    if (json === publishedJson) return;
    publishedJson = json;
    try {
      await publishValue(value);
    } catch {
      // The next change publishes again, even if the value is the same.
      publishedJson = undefined;
    }
  }

  return {
    schedulePublish: () => void (timer ??= setTimeout(publishNow, PUBLISH_DELAY_MS)),
    publishNow,
  };
}
