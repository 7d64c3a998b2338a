import { getCachedMe } from "@/lib/auth/me-query";
import type { CoreServices } from "@/lib/core-services";

import { createColleagues } from "./colleagues";
import { createDeviceContacts } from "./device-contacts";
import type { DirectoryEntry } from "./directory-entry";
import { resolveRemoteParty, type RemoteIdentity, type RemoteParty } from "./remote-party";

/** Everyone that the user can call by name: colleagues and device contacts. */
export function createDirectory(core: CoreServices) {
  const colleagues = createColleagues(core);
  const deviceContacts = createDeviceContacts(core);

  function getRemoteParty(identity: RemoteIdentity): RemoteParty {
    return resolveRemoteParty(identity, {
      colleagues: colleagues.store.getState(),
      contactsBySuffix: deviceContacts.store.getState().entriesBySuffix,
      regionCode: getCachedMe(core)?.companySettings.regionCode ?? "",
    });
  }

  function setFavorite(entry: DirectoryEntry, isFavorite: boolean): Promise<void> {
    const source = entry.kind === "colleague" ? colleagues : deviceContacts;
    return source.setFavorite(entry.id, isFavorite);
  }

  return { colleagues, deviceContacts, getRemoteParty, setFavorite };
}

export type Directory = ReturnType<typeof createDirectory>;
