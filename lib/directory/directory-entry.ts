import type { DeviceContact } from "@/lib/adapters/contacts";
import type { Schemas } from "@/lib/api/types";
import { normalizeDialText } from "@/lib/phone-number/parse-dial-target";

import { foldText, removeApostrophes, splitWords } from "./fold-text";

/** A colleague or a device contact, with the keys that searching and sorting compare. */
export interface DirectoryEntry {
  kind: "colleague" | "contact";
  /** The user ID of a colleague, or the local ID of a device contact. */
  id: string;
  name: string;
  /** A colleague's extension, or a contact's numbers as they were saved. */
  numbers: [string, ...string[]];
  isFavorite: boolean;
  /** Each folded word of the name, preceded by a space. */
  nameKey: string;
  /** The digits of each number, preceded by a space. */
  numberKey: string;
}

export function getDigits(number: string): string {
  return normalizeDialText(number).replace(/\D/g, "");
}

function createNameKey(name: string): string {
  const foldedName = foldText(name);
  // "O'Brien" is found by "obrien" and by "brien".
  const words = new Set([...splitWords(removeApostrophes(foldedName)), ...splitWords(foldedName)]);
  return ` ${[...words].join(" ")}`;
}

export function createColleagueEntry(colleague: Schemas["Colleague"]): DirectoryEntry {
  const { id, name, extension, isFavorite } = colleague;
  const keys = { nameKey: createNameKey(name), numberKey: ` ${extension}` };
  return { kind: "colleague", id, name, numbers: [extension], isFavorite, ...keys };
}

/** Returns null for a contact that has no number. Repeated numbers are dropped. */
export function createContactEntry(contact: DeviceContact): DirectoryEntry | null {
  const numbersByDigits = new Map(contact.numbers.map((number) => [getDigits(number), number]));
  numbersByDigits.delete("");
  const [firstNumber, ...otherNumbers] = numbersByDigits.values();
  if (!firstNumber) return null;

  const name = contact.name.trim() || firstNumber;
  return {
    kind: "contact",
    id: contact.localId,
    name,
    numbers: [firstNumber, ...otherNumbers],
    isFavorite: false,
    nameKey: createNameKey(name),
    numberKey: ` ${[...numbersByDigits.keys()].join(" ")}`,
  };
}

/** Compares the folded names, since a locale-aware comparison is too slow for thousands. */
export function compareNames(first: DirectoryEntry, second: DirectoryEntry): number {
  if (first.nameKey === second.nameKey) return 0;
  return first.nameKey < second.nameKey ? -1 : 1;
}
