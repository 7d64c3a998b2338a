import { createContext, useContext } from "react";

import type { Adapters } from "@/lib/adapters/adapters";
import type { Services } from "@/lib/services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}
