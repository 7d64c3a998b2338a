import { useMemo } from "react";

import type { CallTarget } from "@/lib/calls/call-setup";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";
import { compareAvailability } from "@/lib/directory/presence";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";
import { parseDialTarget } from "@/lib/phone-number/parse-dial-target";

import { useDirectorySearch } from "./use-directory";
import { useRegionCode } from "./use-region-code";
import { useServices } from "./use-services";

export interface TransferTarget extends CallTarget {
  key: string;
  title: string;
  /** Has exactly one number. Absent for a typed number. */
  entry?: DirectoryEntry;
}

function listEntryTargets(entry: DirectoryEntry): TransferTarget[] {
  return entry.numbers.map((number) => ({
    key: `${entry.id} ${number}`,
    number,
    name: entry.name,
    title: entry.name,
    entry: { ...entry, numbers: [number] },
  }));
}

/** Lists matching colleagues, available ones first, then matching contacts and the typed number. */
export function useTransferTargets(searchText: string, remoteUserId: string | null) {
  const { presenceStore } = useServices().directory.colleagues;
  const regionCode = useRegionCode();
  const { query, colleagues, contacts } = useDirectorySearch(searchText);

  const targets = useMemo(() => {
    // A later presence change does not reorder the list, so no row moves under the user's finger.
    const { presences } = presenceStore.getState();
    const getPresence = ({ id }: DirectoryEntry) => presences.get(id)?.presence ?? "offline";
    const sortedColleagues = colleagues
      .filter(({ id }) => id !== remoteUserId)
      .sort((first, second) => compareAvailability(getPresence(first), getPresence(second)));
    const entries = searchText.trim() ? [...sortedColleagues, ...contacts] : sortedColleagues;
    const entryTargets = entries.flatMap(listEntryTargets);

    const { kind, number } = parseDialTarget(searchText, regionCode);
    const isListed = entryTargets.some((target) => target.number === number);
    if (isListed || kind === "invalid" || kind === "emergency") return entryTargets;
    return [...entryTargets, { key: number, number, title: formatPhoneNumber(number, regionCode) }];
  }, [colleagues, contacts, presenceStore, regionCode, remoteUserId, searchText]);

  return { query, targets };
}
