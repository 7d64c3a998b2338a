import { getCachedMe } from "@/lib/auth/me-query";
import type { CoreServices } from "@/lib/core-services";
import { type DialTarget, parseDialTarget } from "@/lib/phone-number/parse-dial-target";

import { CallError } from "./call-errors";

/** Returns "" before the account is loaded, in which case only international numbers parse. */
function getRegionCode(core: CoreServices): string {
  return getCachedMe(core)?.companySettings.regionCode ?? "";
}

export function parseCallTarget(core: CoreServices, text: string): DialTarget {
  const target = parseDialTarget(text, getRegionCode(core));
  if (target.kind === "invalid") throw new CallError("invalid_number", `cannot dial '${text}'`);
  return target;
}

export function parseTransferTarget(core: CoreServices, text: string): string {
  const { kind, number } = parseCallTarget(core, text);
  if (kind === "emergency") {
    throw new CallError("emergency_number", `cannot transfer to emergency number '${number}'`);
  }
  return number;
}

/** Prompts only in the foreground, since a prompt behind the lock screen would never be answered. */
export async function requirePermission(
  { adapters, permissions }: CoreServices,
  name: "microphone" | "camera",
): Promise<void> {
  if (permissions.store.getState()[name] === "granted") return;
  const status = adapters.appLifecycle.isForeground()
    ? await permissions.request(name)
    : await adapters.permissions.getStatus(name);
  if (status !== "granted") {
    throw new CallError(`${name}_denied`, `permission '${name}' is ${status}`);
  }
}
