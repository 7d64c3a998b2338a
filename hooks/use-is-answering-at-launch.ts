import { useEffect, useState } from "react";

import { isRingingIncoming } from "@/lib/calls/active-call";

import { useCalls } from "./use-calls";
import { useSession } from "./use-session";

/** On a slow network the screens appear after this time, with the answer request still pending. */
export const MAX_FIRST_RENDER_DELAY_MS = 1_000;

/**
 * Whether Answer has launched the app and the server has yet to respond. The first screens wait for
 * that, since their rendering and their queries would delay the audio.
 */
export function useIsAnsweringAtLaunch(): boolean {
  const [isLaunching, setIsLaunching] = useState(true);
  const isRestored = useSession(({ status }) => status !== "restoring");
  const isAnswering = useCalls(
    ({ calls }) => isLaunching && calls.some((call) => call.isAnswered && isRingingIncoming(call)),
  );
  if (isLaunching && isRestored && !isAnswering) setIsLaunching(false);

  useEffect(() => {
    if (!isAnswering) return;
    const timer = setTimeout(() => setIsLaunching(false), MAX_FIRST_RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAnswering]);

  return isAnswering;
}
