import type { PermissionName, Permissions, PermissionStatus } from "@/lib/adapters/permissions";

/**
 * Keeps each status in `sessionStorage` under `permission.<name>`. A prompt is accepted, unless
 * `?deny=` lists the permission. A confirmation dialog simulates system settings.
 */
export function createPreviewPermissions(parameters: URLSearchParams): Permissions {
  const deniedNames = parameters.get("deny")?.split(",") ?? [];

  function readStatus(name: PermissionName): PermissionStatus {
    const status = sessionStorage.getItem(`permission.${name}`);
    if (status === "granted" || status === "denied") return status;
    return name === "phoneAccount" && !deniedNames.includes(name) ? "granted" : "undetermined";
  }

  function writeStatus(name: PermissionName, isGranted: boolean) {
    sessionStorage.setItem(`permission.${name}`, isGranted ? "granted" : "denied");
  }

  return {
    getStatus: async (name) => readStatus(name),
    async request(name) {
      if (readStatus(name) === "undetermined") writeStatus(name, !deniedNames.includes(name));
      return readStatus(name);
    },
    async openSettings(name) {
      writeStatus(name, window.confirm(`System settings: allow ${name} for Deskline?`));
      window.dispatchEvent(new Event("focus"));
    },
  };
}
