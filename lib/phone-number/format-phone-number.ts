import {
  AsYouType,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from "libphonenumber-js/min";

import { parseDialTarget } from "./parse-dial-target";
import { getCountryCode } from "./region";

const MAX_EXTENSION_LENGTH = 6;

/** Formats a stored number: "Ext. 101", "(202) 555-0143" in the region, "+44 20 7946 0018" abroad. */
export function formatPhoneNumber(number: string, regionCode: string): string {
  if (/^\d+$/.test(number) && number.length <= MAX_EXTENSION_LENGTH) return `Ext. ${number}`;
  const countryCode = getCountryCode(regionCode);
  const phoneNumber = parsePhoneNumberFromString(number, countryCode);
  if (!phoneNumber?.isPossible()) return number;
  const isNational =
    countryCode && phoneNumber.countryCallingCode === getCountryCallingCode(countryCode);
  return isNational ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}

/** Formats a number from the address book. A short code or an unparsable one stays as saved. */
export function formatSavedNumber(savedNumber: string, regionCode: string): string {
  const { kind, number } = parseDialTarget(savedNumber, regionCode);
  return kind === "external" ? formatPhoneNumber(number, regionCode) : savedNumber;
}

/** Formats a partly typed number. It stays plain while it could still be an extension. */
export function formatDialInput(dialText: string, regionCode: string): string {
  const isInternal = !dialText.startsWith("+") && dialText.length <= MAX_EXTENSION_LENGTH;
  if (isInternal || !/^\+?\d+$/.test(dialText)) return dialText;
  return new AsYouType(getCountryCode(regionCode)).input(dialText);
}
