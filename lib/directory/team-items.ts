import type { DirectoryEntry } from "./directory-entry";

/** A section's heading, or an entry. */
export type TeamItem = string | DirectoryEntry;

export const FAVORITES_HEADING = "Favorites";
export const CONTACTS_HEADING = "Device contacts";

/** Lists favorites, then the other colleagues, then the other contacts. Empty sections are left out. */
export function listTeamItems(
  colleagues: readonly DirectoryEntry[],
  contacts: readonly DirectoryEntry[],
): TeamItem[] {
  const sections: [heading: string, entries: DirectoryEntry[]][] = [
    [FAVORITES_HEADING, colleagues.concat(contacts).filter((entry) => entry.isFavorite)],
    ["Colleagues", colleagues.filter((entry) => !entry.isFavorite)],
    [CONTACTS_HEADING, contacts.filter((entry) => !entry.isFavorite)],
  ];
  return sections.reduce<TeamItem[]>(
    (items, [heading, entries]) => (entries.length > 0 ? items.concat(heading, entries) : items),
    [],
  );
}
