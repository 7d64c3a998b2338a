import type { Schemas } from "@/lib/api/types";
import { createActiveCall } from "@/lib/calls/active-call";

/** Creates a call that rings, from a colleague unless `overrides` says otherwise. */
export function createCall(overrides: Partial<Schemas["Call"]> = {}): Schemas["Call"] {
  const { isAnswered, isMuted, isHeld, isCameraEnabled, connectedAtMs, ...serverCall } =
    createActiveCall({
      id: crypto.randomUUID(),
      version: 1,
      direction: "in",
      state: "ringing",
      remoteNumber: "102",
      remoteName: "Leo Park",
      ...overrides,
    });
  return serverCall;
}
