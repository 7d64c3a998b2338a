import { Contact, ContactField, getPermissionsAsync } from "expo-contacts";

import type { Contacts } from "@/lib/adapters/contacts";

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

export const contacts: Contacts = {
  async listContacts() {
    const details = await Contact.getAllDetails(FIELDS);
    return details.map(({ id, fullName, company, phones }) => ({
      localId: id,
      name: fullName || company || "",
      numbers: (phones ?? []).flatMap(({ number }) => number ?? []),
    }));
  },
  async isAccessLimited() {
    return (await getPermissionsAsync()).accessPrivileges === "limited";
  },
  async selectSharedContacts() {
    await Contact.presentAccessPicker();
  },
};
