import { parseSetupCode } from "./parse-setup-code";

/** Returns the server's address as users know it, without the scheme. */
export function formatServerUrl(serverUrl: string | null): string {
  return serverUrl?.replace(/^https:\/\//, "") ?? "";
}

/** Returns the server in `code` if it would replace `currentServerUrl`, and null otherwise. */
export function findReplacementServer(
  code: string,
  currentServerUrl: string | null,
): string | null {
  try {
    const { server } = parseSetupCode(code);
    return currentServerUrl && server !== currentServerUrl ? server : null;
  } catch {
    return null;
  }
}
