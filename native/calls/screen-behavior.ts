import { DesklineNative } from "@/modules/deskline-native";

import type { ServiceCall } from "./call-service";

/** The earpiece's name in a route event on iOS and on Android. */
const EARPIECE_OUTPUTS = ["Receiver", "EARPIECE"];

/**
 * Turns the screen off at the ear, so that a cheek cannot end the call, and keeps it on for video.
 * `audioOutput` is null until the first route event, when a call is on the earpiece.
 */
export function updateScreenBehavior(calls: ServiceCall[], audioOutput: string | null): void {
  const startedCalls = calls.filter((call) => !call.isRinging);
  const hasVideo = startedCalls.some((call) => call.isVideo);
  const isOnEarpiece = audioOutput === null || EARPIECE_OUTPUTS.includes(audioOutput);
  const usesProximitySensor = startedCalls.length > 0 && isOnEarpiece && !hasVideo;
  void DesklineNative.setScreenBehavior(usesProximitySensor, hasVideo);
}
