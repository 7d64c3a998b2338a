import { normalizeDialText } from "@/lib/phone-number/parse-dial-target";

export type OpenedLink = { kind: "setup" } | { kind: "dial"; number: string };

const SETUP_LINK = /^(?:deskline:\/\/\/?|https:\/\/[^?#]+\/)setup\b/i;
const DIAL_LINK = /^(?:tel:|deskline:\/\/\/?dial\/?\?number=)([^&]*)/i;
const DIALABLE_TEXT = /^[+\d*#]{0,32}$/;

function decodeNumber(encodedText: string): string {
  try {
    const dialText = normalizeDialText(decodeURIComponent(encodedText));
    return DIALABLE_TEXT.test(dialText) ? dialText : "";
  } catch {
    return "";
  }
}

/** Any app or web page can open a link, so no link starts a call or changes a setting. */
export function parseOpenedLink(url: string): OpenedLink | null {
  if (SETUP_LINK.test(url)) return { kind: "setup" };
  const encodedNumber = DIAL_LINK.exec(url)?.[1];
  return encodedNumber === undefined ? null : { kind: "dial", number: decodeNumber(encodedNumber) };
}
