import { getCountryCallingCode } from "libphonenumber-js/min";

import { normalizeDialText } from "@/lib/phone-number/parse-dial-target";
import { getCountryCode } from "@/lib/phone-number/region";

import { getDigits, type DirectoryEntry } from "./directory-entry";
import { foldText, removeApostrophes, splitWords } from "./fold-text";

/** Shorter digit strings are extensions or fragments, whose first digits are not a prefix. */
const MIN_PREFIXED_NUMBER_LENGTH = 5;
/** Chinese, Japanese, Korean and Thai, which put no spaces between the words of a name. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Returns the digits of `dialText` as typed, and without its trunk prefix or calling code. */
function listDigitVariants(dialText: string, regionCode: string): string[] {
  const digits = dialText.replace(/\D/g, "");
  if (dialText.length < MIN_PREFIXED_NUMBER_LENGTH) return [digits];
  const countryCode = getCountryCode(regionCode);
  const callingCode = countryCode ? getCountryCallingCode(countryCode) : "";
  const unprefixedDigits = digits.replace(/^(?:011|00?)/, "");
  return [digits, unprefixedDigits, unprefixedDigits.replace(new RegExp(`^${callingCode}`), "")];
}

function searchByDigits(entries: readonly DirectoryEntry[], variants: string[]): DirectoryEntry[] {
  const prefix = ` ${variants[0]}`;
  const matches = entries.filter(
    ({ nameKey, numberKey }) =>
      variants.some((digits) => numberKey.includes(digits)) || nameKey.includes(prefix),
  );
  return [
    ...matches.filter(({ numberKey }) => numberKey === prefix),
    ...matches.filter(({ numberKey }) => numberKey !== prefix && numberKey.includes(prefix)),
    ...matches.filter(({ numberKey }) => !numberKey.includes(prefix)),
  ];
}

function searchByWords(entries: readonly DirectoryEntry[], text: string): DirectoryEntry[] {
  const words = splitWords(removeApostrophes(foldText(text)));
  if (words.length === 0) return [];
  const patterns = words.map((word) => (UNSPACED_SCRIPT.test(word) ? word : ` ${word}`));
  return entries.filter(({ nameKey, numberKey }) =>
    patterns.every((pattern) => nameKey.includes(pattern) || numberKey.includes(pattern)),
  );
}

const isDigitSearch = (dialText: string) => /^\+?\d+$/.test(dialText);

/**
 * Finds entries by the start of any words of the name, ignoring case and accents, or by digits,
 * ignoring formatting. Blank `text` matches all. Matches keep their order, except that numbers
 * that equal or start with the digits come first.
 */
export function searchDirectory(
  entries: readonly DirectoryEntry[],
  text: string,
  regionCode: string,
): readonly DirectoryEntry[] {
  if (/^[\s+(]*$/.test(text)) return entries;
  const dialText = normalizeDialText(text);
  return isDigitSearch(dialText)
    ? searchByDigits(entries, listDigitVariants(dialText, regionCode))
    : searchByWords(entries, text);
}

/** Returns the number of `entry` that the digits in `text` match, or else its first number. */
export function findMatchedNumber(entry: DirectoryEntry, text: string, regionCode: string): string {
  const variants = listDigitVariants(normalizeDialText(text), regionCode);
  const isMatch = (number: string) => variants.some((digits) => getDigits(number).includes(digits));
  return entry.numbers.find(isMatch) ?? entry.numbers[0];
}
