/** The permissions without which calls fail or do not ring. */
export const CALL_PERMISSION_NAMES = ["microphone", "notifications", "phoneAccount"] as const;

export type CallPermissionName = (typeof CALL_PERMISSION_NAMES)[number];
