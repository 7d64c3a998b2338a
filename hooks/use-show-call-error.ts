import { useCallback } from "react";
import { toast } from "sonner-native";

import { findDeniedPermission, getCallErrorText } from "@/lib/calls/call-errors";

import { SINGLE_ROW_TOAST_STYLES } from "./toast-styles";
import { useAdapters } from "./use-services";

const DENIED_TITLES = { microphone: "Microphone is off", camera: "Camera is off" };

/** Returns a function that shows why a call command failed, with a link to a denied permission. */
export function useShowCallError(): (error: unknown) => void {
  const { permissions } = useAdapters();
  return useCallback(
    (error) => {
      const permissionName = findDeniedPermission(error);
      if (!permissionName) return void toast.error(getCallErrorText(error));
      const onClick = () => void permissions.openSettings(permissionName);
      toast.warning(DENIED_TITLES[permissionName], {
        action: { label: "Open settings", onClick },
        styles: SINGLE_ROW_TOAST_STYLES,
      });
    },
    [permissions],
  );
}
