import type { PermissionName } from "@/lib/adapters/permissions";

import { usePermission } from "./use-permission";

export interface PermissionAction {
  label: string;
  onPress: () => void;
}

/** Returns the action that obtains a missing permission, or null if none is known to be missing. */
export function usePermissionAction(name: PermissionName): PermissionAction | null {
  const { status, request, openSettings } = usePermission(name);
  if (status === "undetermined") return { label: "Allow", onPress: () => void request() };
  if (status === "denied") return { label: "Open settings", onPress: () => void openSettings() };
  return null;
}
