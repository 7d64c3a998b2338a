import { useMemo } from "react";
import { useStore } from "zustand";

import { resolveRemoteParty, type RemoteIdentity } from "@/lib/directory/remote-party";

import { usePresence } from "./use-directory";
import { useRegionCode } from "./use-region-code";
import { useServices } from "./use-services";

/** Names the other party from the directory or the device contacts, with a colleague's presence. */
export function useRemoteParty({ number, name, userId }: RemoteIdentity) {
  const { directory } = useServices();
  const regionCode = useRegionCode();
  const colleagues = useStore(directory.colleagues.store);
  const contactsBySuffix = useStore(
    directory.deviceContacts.store,
    (state) => state.entriesBySuffix,
  );
  const party = useMemo(
    () =>
      resolveRemoteParty({ number, name, userId }, { colleagues, contactsBySuffix, regionCode }),
    [number, name, userId, colleagues, contactsBySuffix, regionCode],
  );
  return { ...party, presence: usePresence(party.colleagueId)?.presence };
}
