import { parseDigits, parsePhoneNumberFromString } from "libphonenumber-js/min";

import { isEmergencyNumber } from "./emergency-numbers";
import { getCountryCode } from "./region";

export interface DialTarget {
  kind: "extension" | "external" | "emergency" | "invalid";
  /** E.164 for an external number, the digits for the other kinds, and "" when invalid. */
  number: string;
}

const MAX_TEXT_LENGTH = 200;
/** Direction marks, zero-width spaces and soft hyphens, which come along with copied numbers. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const QUOTATION_MARKS = /["'‘’“”<>]/g;
/** Any words before a colon, as in "tel:" or "Work phone:", or a common label without one. */
const LEADING_LABEL = /^(?:[\p{L} .]+:|tel|call|cell|phone|mobile|extension|ext|x)[\s.:/]*/iu;
/** As in "(mobile)". */
const TRAILING_LABEL = /\s*\([\p{L} ]+\)$/u;
/** The escapes that a `tel:` link uses for a space, parentheses, "+" and other punctuation. */
const ESCAPED_PUNCTUATION = /%2[\da-f]/gi;
/** Commas that group digits, as in "202,555,0143" or a spreadsheet's "2,025,550,143", are no pauses. */
const COMMA_GROUPED_NUMBER = /^\+?\d{1,3}(?:, ?\d{3,4}){2,}$/;
/** The far end's own extension or pause digits, as in ";ext=12", " x12" or ",,12". */
const TRAILING_EXTENSION = /(?:[;,]|(?:extension|ext|x)[\s.:]*\d+$).*/i;
const SEPARATORS = /[\s()[\]./·•\p{Pd}\u2212]/gu;
/** Extensions, queue numbers and park slots, or a feature code of the company's dialplan. */
const INTERNAL_NUMBER = /^(?:\d{2,6}|[*#][\d*#]{1,7})$/;

const INVALID_TARGET: DialTarget = { kind: "invalid", number: "" };

/** Removes labels and formatting from typed or pasted `text`. Other characters stay. */
export function normalizeDialText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(ESCAPED_PUNCTUATION, decodeURIComponent)
    .replace(QUOTATION_MARKS, "")
    .trim()
    .replace(LEADING_LABEL, "")
    .replace(TRAILING_LABEL, "")
    .replace(COMMA_GROUPED_NUMBER, (number) => number.replaceAll(",", ""))
    .replace(TRAILING_EXTENSION, "")
    .replace(/^(\+[\d\s]+)\(0\)/, "$1")
    .replace(SEPARATORS, "")
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit);
}

/** Classifies typed or pasted `text`. National numbers are read in the region `regionCode`. */
export function parseDialTarget(text: string, regionCode: string): DialTarget {
  if (text.length > MAX_TEXT_LENGTH) return INVALID_TARGET;
  const dialText = normalizeDialText(text);
  if (isEmergencyNumber(dialText, regionCode)) return { kind: "emergency", number: dialText };
  if (INTERNAL_NUMBER.test(dialText)) return { kind: "extension", number: dialText };
  if (!/^\+?\d+$/.test(dialText)) return INVALID_TARGET;

  const phoneNumber = parsePhoneNumberFromString(dialText, getCountryCode(regionCode));
  return phoneNumber?.isPossible()
    ? { kind: "external", number: phoneNumber.number }
    : INVALID_TARGET;
}
