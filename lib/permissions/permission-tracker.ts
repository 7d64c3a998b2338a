import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppLifecycle } from "@/lib/adapters/app-lifecycle";
import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from "@/lib/adapters/permissions";

/** A status is absent until it is first read. */
export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

export interface PermissionTracker {
  store: StoreApi<PermissionStatuses>;
  request(name: PermissionName): Promise<PermissionStatus>;
  refresh(): Promise<void>;
}

/** Tracks every permission, and reads them again when the user returns from system settings. */
export function createPermissionTracker(
  permissions: Permissions,
  appLifecycle: AppLifecycle,
): PermissionTracker {
  const store = createStore<PermissionStatuses>(() => ({}));

  async function refresh() {
    await Promise.allSettled(
      PERMISSION_NAMES.map(async (name) => {
        store.setState({ [name]: await permissions.getStatus(name) });
      }),
    );
  }

  async function request(name: PermissionName) {
    const status = await permissions.request(name);
    store.setState({ [name]: status });
    return status;
  }

  appLifecycle.subscribe((isForeground) => {
    if (isForeground) void refresh();
  });
  void refresh();
  return { store, request, refresh };
}
