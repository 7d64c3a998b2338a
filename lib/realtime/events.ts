import type { Schemas } from "@/lib/api/types";
import { parseJson } from "@/lib/json";

export type ServerEvent = Schemas["ServerEvent"];
export type ClientEvent = Schemas["ClientEvent"];
export type ServerEventOf<T extends ServerEvent["type"]> = Extract<ServerEvent, { type: T }>;
export type ClientEventOf<T extends ClientEvent["type"]> = Extract<ClientEvent, { type: T }>;

/** Returns `undefined` for a frame that is not a JSON object with a `type`. */
export function parseServerEvent(frame: string): ServerEvent | undefined {
  const value = parseJson(frame);
  const isEvent = typeof value === "object" && value !== null && "type" in value;
  return isEvent ? (value as ServerEvent) : undefined;
}
