import type { Schemas } from "@/lib/api/types";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

import type { ColleagueIndex } from "./colleagues";
import { findByNumber, type SuffixIndex } from "./number-index";

/** What the server knows about the other party of a call, a voicemail or an SMS. */
export interface RemoteIdentity {
  /** Null if the caller withheld it. */
  number: string | null;
  name?: string | null;
  userId?: string | null;
}

export interface RemoteParty {
  /** The name, or else the formatted number, or else "Unknown caller". */
  title: string;
  name: string | null;
  formattedNumber: string | null;
  /** The `id` for an Avatar. */
  avatarId: string;
  colleagueId: string | null;
}

export interface DirectoryIndexes {
  colleagues: ColleagueIndex;
  contactsBySuffix: SuffixIndex;
  regionCode: string;
}

export function getRemoteIdentity(call: Schemas["Call"] | Schemas["CallRecord"]): RemoteIdentity {
  return { number: call.remoteNumber, name: call.remoteName, userId: call.remoteUserId };
}

/** Names a party from the company directory, then the device contacts, then the server's name. */
export function resolveRemoteParty(
  { number, name: serverName, userId }: RemoteIdentity,
  { colleagues, contactsBySuffix, regionCode }: DirectoryIndexes,
): RemoteParty {
  // An extension can pass to another person, so the user ID decides where there is one.
  const colleague = userId
    ? colleagues.entriesById.get(userId)
    : colleagues.entriesByExtension.get(number ?? "");
  const entry = colleague ?? findByNumber(contactsBySuffix, number ?? "", regionCode);
  const name = entry?.name ?? (serverName?.trim() || null);
  const formattedNumber = number ? formatPhoneNumber(number, regionCode) : null;
  return {
    title: name ?? formattedNumber ?? "Unknown caller",
    name,
    formattedNumber,
    avatarId: entry?.id ?? userId ?? number ?? "",
    colleagueId: colleague?.id ?? null,
  };
}
