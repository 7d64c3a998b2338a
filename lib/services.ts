import type { Adapters } from "./adapters/adapters";
import { createCoreServices } from "./core-services";

/** Creates every store and service. None of them needs React, since a push can start the app. */
export function createServices(adapters: Adapters) {
  const core = createCoreServices(adapters);
  return { ...core };
}

export type Services = ReturnType<typeof createServices>;
