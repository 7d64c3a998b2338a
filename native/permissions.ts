import type { PermissionResponse } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import * as Contacts from "expo-contacts";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import type { PermissionName, Permissions, PermissionStatus } from "@/lib/adapters/permissions";

import { overlayPermission } from "./calls/overlay-permission";
import { phoneAccount } from "./calls/phone-account";

type GetResponse = () => Promise<PermissionResponse>;

function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function createExpoPermission(getResponse: GetResponse, requestResponse: GetResponse) {
  return {
    getStatus: async () => getPermissionStatus(await getResponse()),
    request: async () => getPermissionStatus(await requestResponse()),
    openSettings: () => Linking.openSettings(),
  };
}

const PERMISSIONS_BY_NAME: Record<PermissionName, ReturnType<typeof createExpoPermission>> = {
  microphone: createExpoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  camera: createExpoPermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  notifications: createExpoPermission(
    Notifications.getPermissionsAsync,
    Notifications.requestPermissionsAsync,
  ),
  contacts: createExpoPermission(Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync),
  phoneAccount,
  overlay: overlayPermission,
};

export const permissions: Permissions = {
  getStatus: (name) => PERMISSIONS_BY_NAME[name].getStatus(),
  request: (name) => PERMISSIONS_BY_NAME[name].request(),
  openSettings: (name) => PERMISSIONS_BY_NAME[name].openSettings(),
};
