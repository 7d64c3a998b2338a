import { Platform } from "react-native";

import type { PermissionStatus } from "@/lib/adapters/permissions";
import { DesklineNative } from "@/modules/deskline-native";

async function getStatus(): Promise<PermissionStatus> {
  // Never `denied`: there is no prompt to refuse, and `request` opens the settings page.
  return Platform.OS !== "android" || DesklineNative.canDrawOverlays() ? "granted" : "undetermined";
}

async function openSettings(): Promise<void> {
  DesklineNative.openOverlaySettings();
}

async function request(): Promise<PermissionStatus> {
  if ((await getStatus()) !== "granted") await openSettings();
  return getStatus();
}

/** Without "Display over other apps", Android 10 and later block callkeep's `backToForeground`. */
export const overlayPermission = { getStatus, request, openSettings };
