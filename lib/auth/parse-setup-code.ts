import * as s from "superstruct";

import { parseJson } from "@/lib/json";
import { parseValue } from "@/lib/parse-value";

export interface SetupCode {
  /** An `https` URL without a trailing slash. */
  server: string;
  token: string;
}

export class SetupCodeError extends Error {
  override readonly name = "SetupCodeError";

  constructor(
    readonly reason: "malformed" | "insecure_server",
    message: string,
  ) {
    super(message);
  }
}

/** A QR code holds at most 2,953 bytes; URL encoding can triple that. */
const MAX_TEXT_LENGTH = 10_000;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Mail programs wrap long links, and prefix the lines of a forwarded mail with ">". */
const LINE_WRAPPING = /[\s>]/g;
/** A mail filter such as Safe Links nests the link in its own, so "{" can be "%7B" or "%257B". */
const CODE_PARAMETER = /setup.*?code(?:=|%3D)((?:\{|%(?:25)*7B).*?(?:\}|%(?:25)*7D))/i;
// React Native's URL class does not validate, so the accepted form is spelled out.
const HTTPS_URL =
  /^https:\/\/([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
const MAX_PORT = 65_535;

const setupCodeSchema = s.object({
  server: s.trimmed(s.string()),
  token: s.nonempty(s.trimmed(s.string())),
});

/**
 * Parses a scanned code or a pasted setup link.
 *
 * @throws SetupCodeError if `text` holds no setup code or its server is not an `https` URL.
 */
export function parseSetupCode(text: string): SetupCode {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new SetupCodeError("malformed", `text is longer than ${MAX_TEXT_LENGTH} characters`);
  }
  const json = extractJson(text.replace(INVISIBLE_CHARACTERS, "").trim());
  const code = parseValue(setupCodeSchema, parseJson(json));
  if (!code) {
    throw new SetupCodeError("malformed", "text holds no JSON object with server and token");
  }
  return { server: normalizeServerUrl(code.server), token: code.token };
}

/** Returns `text` itself if it is JSON, or else the JSON object in its link's `code` parameter. */
function extractJson(text: string): string | null {
  if (text.startsWith("{")) return text;
  let json = CODE_PARAMETER.exec(text.replace(LINE_WRAPPING, ""))?.[1];
  if (!json) return null;
  try {
    do json = decodeURIComponent(json);
    while (!json.startsWith("{"));
    // Form encoding writes the spaces between JSON tokens as "+".
    return json.replace(/([{:,])\++(?=")/g, "$1");
  } catch {
    return null;
  }
}

function normalizeServerUrl(server: string): string {
  if (/^(?!https:)[a-z][a-z\d+.-]*:\/\//i.test(server)) {
    throw new SetupCodeError("insecure_server", `server '${server}' does not use https`);
  }
  const [, host, port, path] = HTTPS_URL.exec(server) ?? [];
  if (!host || Number(port) > MAX_PORT) {
    throw new SetupCodeError("malformed", `server '${server}' is not an https URL`);
  }
  return `https://${host.toLowerCase()}${port ? `:${port}` : ""}${path}`;
}
