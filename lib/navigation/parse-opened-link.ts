import { normalizeDialText } from "@/lib/phone-number/parse-dial-target";

type LinkedTab = "Calls" | "Team" | "Voicemail";

export type OpenedLink =
  | { kind: "setup" }
  | { kind: "dial"; number: string; key: string | null }
  | { kind: "tab"; tab: LinkedTab };

const SETUP_LINK = /^(?:deskline:\/\/\/?|https:\/\/[^?#]+\/)setup\b/i;
const DIAL_LINK = /^(?:tel:|deskline:\/\/\/?dial\/?\?number=)([^&]*)/i;
const KEY_PARAMETER = /&key=([\w-]+)$/;
const TABS_BY_URL = new Map<string, LinkedTab>([
  ["deskline://calls", "Calls"],
  ["deskline://team", "Team"],
  ["deskline://voicemail", "Voicemail"],
]);
const DIALABLE_TEXT = /^[+\d*#]{0,32}$/;

function decodeNumber(encodedText: string): string {
  try {
    const dialText = normalizeDialText(decodeURIComponent(encodedText));
    return DIALABLE_TEXT.test(dialText) ? dialText : "";
  } catch {
    return "";
  }
}

/** Any app or web page can open a link, so only the widgets' `key` lets one start a call. */
export function parseOpenedLink(url: string): OpenedLink | null {
  if (SETUP_LINK.test(url)) return { kind: "setup" };
  const tab = TABS_BY_URL.get(url);
  if (tab) return { kind: "tab", tab };
  const key = KEY_PARAMETER.exec(url)?.[1] ?? null;
  const encodedNumber = DIAL_LINK.exec(url)?.[1];
  return encodedNumber === undefined
    ? null
    : { kind: "dial", number: decodeNumber(encodedNumber), key };
}
