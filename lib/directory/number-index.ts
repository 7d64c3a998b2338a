import { parseDialTarget } from "@/lib/phone-number/parse-dial-target";

import { getDigits, type DirectoryEntry } from "./directory-entry";

/**
 * Entries by the last digits of their numbers. Parsing thousands of saved numbers to E.164 would
 * block the app, so only the few candidates of a look-up are parsed.
 */
export type SuffixIndex = Map<string, DirectoryEntry[]>;

const SUFFIX_LENGTH = 7;

export function indexBySuffix(entries: readonly DirectoryEntry[]): SuffixIndex {
  const index: SuffixIndex = new Map();
  for (const entry of entries) {
    for (const digits of entry.numberKey.trim().split(" ")) {
      const suffix = digits.slice(-SUFFIX_LENGTH);
      index.set(suffix, [...(index.get(suffix) ?? []), entry]);
    }
  }
  return index;
}

/** Finds the entry that has the external `number`, in whichever format either is written. */
export function findByNumber(
  index: SuffixIndex,
  number: string,
  regionCode: string,
): DirectoryEntry | undefined {
  const candidates = index.get(getDigits(number).slice(-SUFFIX_LENGTH));
  if (!candidates) return undefined;
  const target = parseDialTarget(number, regionCode);
  // A carrier's short code in the address book is not the extension with the same digits.
  if (target.kind !== "external") return undefined;
  return candidates.find(({ numbers }) =>
    numbers.some(
      (savedNumber) => parseDialTarget(savedNumber, regionCode).number === target.number,
    ),
  );
}
