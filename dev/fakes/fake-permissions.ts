import type { PermissionName, Permissions, PermissionStatus } from "@/lib/adapters/permissions";

/** Every permission is granted unless `statuses` says otherwise. */
export class FakePermissions implements Permissions {
  readonly statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  /** What the user answers to a prompt. */
  promptResult: PermissionStatus = "granted";
  readonly openedSettings: PermissionName[] = [];

  async getStatus(name: PermissionName) {
    return this.statuses[name] ?? "granted";
  }

  async request(name: PermissionName) {
    if (this.statuses[name] === "undetermined") this.statuses[name] = this.promptResult;
    return this.getStatus(name);
  }

  async openSettings(name: PermissionName) {
    this.openedSettings.push(name);
  }
}
