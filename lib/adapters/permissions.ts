/**
 * `phoneAccount` is Android's calling account, and `overlay` its "Display over other apps". Both are
 * always granted on iOS.
 */
export const PERMISSION_NAMES = [
  "microphone",
  "camera",
  "notifications",
  "contacts",
  "phoneAccount",
  "overlay",
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `undetermined`: the system can still prompt. `denied`: only system settings can grant it. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`, and returns the new status. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the system settings page that controls `name`. */
  openSettings(name: PermissionName): Promise<void>;
}
