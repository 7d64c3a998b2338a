import type { Adapters } from "./adapters/adapters";
import { createCalls } from "./calls/calls";
import { createCoreServices } from "./core-services";
import { createAlertTaps } from "./push/alert-taps";
import { startPushRegistration } from "./push/push-registration";

/** Creates every store and service. None of them needs React, since a push can start the app. */
export function createServices(adapters: Adapters) {
  const core = createCoreServices(adapters);
  const calls = createCalls(core);
  const alertTaps = createAlertTaps(core);
  startPushRegistration(core);
  return { ...core, calls, alertTaps };
}

export type Services = ReturnType<typeof createServices>;
