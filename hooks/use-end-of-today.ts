import dayjs from "dayjs";
import { useSyncExternalStore } from "react";

import { useAdapters } from "./use-services";

const getEndOfToday = () => dayjs().endOf("day").valueOf();

/** Returns a timestamp that changes once a day, so that "Today" is right after a night asleep. */
export function useEndOfToday(): number {
  const { appLifecycle } = useAdapters();
  return useSyncExternalStore((listener) => appLifecycle.subscribe(listener), getEndOfToday);
}
