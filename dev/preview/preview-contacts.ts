import type { Contacts, DeviceContact } from "@/lib/adapters/contacts";

import { FakeContacts } from "../fakes/fake-contacts";

const DEMO_CONTACTS: DeviceContact[] = [
  { localId: "demo-1", name: "Beatriz Álvarez", numbers: ["(415) 555-0182", "+1 415 555 0183"] },
  { localId: "demo-2", name: "Cedar Street Garage", numbers: ["303-555-0167"] },
  { localId: "demo-3", name: "Harbor Print Shop", numbers: ["+1 (312) 555-0164"] },
  { localId: "demo-4", name: "Imogen Clarke", numbers: ["+44 20 7946 0018"] },
  { localId: "demo-5", name: "Mom", numbers: ["617.555.0191"] },
];

/** Lists the JSON array in `sessionStorage` under `contacts`, or else a demo address book. */
export function createPreviewContacts(): Contacts {
  const json = sessionStorage.getItem("contacts");
  return new FakeContacts(json ? JSON.parse(json) : DEMO_CONTACTS);
}
