import { useCallback } from "react";
import { toast } from "sonner-native";

import { findDeniedPermission, getCallErrorText } from "@/lib/calls/call-errors";

import { useAdapters } from "./use-services";

/** Returns a function that shows why a call command failed, with a link to a denied permission. */
export function useShowCallError(): (error: unknown) => void {
  const { permissions } = useAdapters();
  return useCallback(
    (error) => {
      const permissionName = findDeniedPermission(error);
      toast.error(getCallErrorText(error), {
        action: permissionName && {
          label: "Open settings",
          onClick: () => void permissions.openSettings(permissionName),
        },
      });
    },
    [permissions],
  );
}
