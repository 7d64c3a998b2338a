import { findPhoneNumbersInText } from "libphonenumber-js/min";

import { getCountryCode } from "@/lib/phone-number/region";

export type TextSpan =
  | { kind: "text"; text: string }
  /** `target` is an `http:` or `https:` URL, or a number in E.164. */
  | { kind: "url" | "phone"; text: string; target: string };

const URL_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"“”\u202a-\u202e\u2066-\u2069]+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’…";
const MIN_PHONE_DIGIT_COUNT = 7;

/** Splits a message into plain text, links and phone numbers. The spans' texts add up to `body`. */
export function splitTextSpans(body: string, regionCode: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of body.matchAll(URL_PATTERN)) {
    const text = trimUrl(match[0]);
    spans.push(...splitPhoneNumbers(body.slice(offset, match.index), regionCode));
    spans.push({ kind: "url", text, target: normalizeUrl(text) });
    offset = match.index + text.length;
  }
  spans.push(...splitPhoneNumbers(body.slice(offset), regionCode));
  return spans.filter((span) => span.text !== "");
}

/** A keyboard capitalizes a message's first letter, and Android matches a scheme by its case. */
function normalizeUrl(url: string): string {
  if (/^www\./i.test(url)) return `https://${url}`;
  return url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

/** Removes the sentence's punctuation, and closing parentheses that the URL did not open. */
function trimUrl(url: string): string {
  let unmatchedCount = url.split(")").length - url.split("(").length;
  let end = url.length;
  while (end > 0) {
    const character = url.charAt(end - 1);
    if (character === ")" && unmatchedCount > 0) unmatchedCount -= 1;
    else if (!TRAILING_PUNCTUATION.includes(character)) break;
    end -= 1;
  }
  return url.slice(0, end);
}

function splitPhoneNumbers(text: string, regionCode: string): TextSpan[] {
  // The search is slow enough to matter while scrolling, and most messages have few digits.
  if (text.replace(/\D/g, "").length < MIN_PHONE_DIGIT_COUNT) return [{ kind: "text", text }];
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of findPhoneNumbersInText(text, getCountryCode(regionCode))) {
    const { startsAt, endsAt, number } = match;
    spans.push({ kind: "text", text: text.slice(offset, startsAt) });
    spans.push({ kind: "phone", text: text.slice(startsAt, endsAt), target: number.number });
    offset = endsAt;
  }
  return [...spans, { kind: "text", text: text.slice(offset) }];
}
