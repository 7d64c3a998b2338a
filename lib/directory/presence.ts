import type { Schemas } from "@/lib/api/types";

export type Presence = Schemas["Presence"];

export const PRESENCE_LABELS: Record<Presence, string> = {
  available: "Available",
  busy: "Busy",
  on_call: "On a call",
  dnd: "Do not disturb",
  offline: "Offline",
};

const AVAILABILITY_ORDER: Presence[] = ["available", "busy", "on_call", "dnd", "offline"];

/** Orders the presences that are most likely to answer first. */
export function compareAvailability(first: Presence, second: Presence): number {
  return AVAILABILITY_ORDER.indexOf(first) - AVAILABILITY_ORDER.indexOf(second);
}
