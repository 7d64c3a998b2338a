import { useStore } from "zustand";

import type { PermissionName } from "@/lib/adapters/permissions";

import { useServices } from "./use-services";

/** `status` is `undefined` until the first read finishes. */
export function usePermission(name: PermissionName) {
  const { adapters, permissions } = useServices();
  return {
    status: useStore(permissions.store, (statuses) => statuses[name]),
    request: () => permissions.request(name),
    openSettings: () => adapters.permissions.openSettings(name),
  };
}
