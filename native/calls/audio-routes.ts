import type { AudioRoute as CallKeepRoute } from "react-native-callkeep";

import type { AudioRoute } from "@/lib/adapters/system-call-ui";

const KINDS_BY_ROUTE_TYPE: Record<string, AudioRoute["kind"]> = {
  Phone: "earpiece",
  Speaker: "speaker",
  Bluetooth: "bluetooth",
  CarAudio: "bluetooth",
  Headset: "wired",
};

const ROUTE_TYPES_BY_TELECOM_OUTPUT: Record<string, string> = {
  EARPIECE: "Phone",
  SPEAKER: "Speaker",
  BLUETOOTH: "Bluetooth",
  WIRED_HEADSET: "Headset",
};

function createAudioRoute(id: string, route: CallKeepRoute, isSelected: boolean): AudioRoute {
  const kind = KINDS_BY_ROUTE_TYPE[route.type] ?? "earpiece";
  return { id, kind, deviceName: kind === "bluetooth" ? route.name : null, isSelected };
}

/** iOS selects a route by its port name. */
export function convertIosRoutes(routes: CallKeepRoute[]): AudioRoute[] {
  return routes.map((route) => createAudioRoute(route.name, route, route.selected === true));
}

/**
 * Android selects a route by its type. callkeep reads `selected` from AudioManager, which does not
 * know Telecom's choice, so `telecomOutput` from the last route event takes precedence.
 */
export function convertAndroidRoutes(
  routes: CallKeepRoute[],
  telecomOutput: string | null,
): AudioRoute[] {
  const selectedType =
    ROUTE_TYPES_BY_TELECOM_OUTPUT[telecomOutput ?? ""] ??
    routes.find((route) => route.selected)?.type;
  // Telecom cannot route to the earpiece while a headset is plugged in.
  const hasWiredHeadset = routes.some((route) => route.type === "Headset");
  return routes
    .filter((route) => !(hasWiredHeadset && route.type === "Phone"))
    .map((route) => createAudioRoute(route.type, route, route.type === selectedType));
}
