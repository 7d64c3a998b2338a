export interface DeviceContact {
  localId: string;
  name: string;
  /** As the user saved them, in any format. */
  numbers: string[];
}

/** The phone's address book. The caller obtains the contacts permission first. */
export interface Contacts {
  listContacts(): Promise<DeviceContact[]>;
  /** Whether the user shares only some of their contacts, as iOS allows. */
  isAccessLimited(): Promise<boolean>;
  /** Shows the system's picker for sharing more contacts. Resolves when it closes. */
  selectSharedContacts(): Promise<void>;
}
