import type { Contacts, DeviceContact } from "@/lib/adapters/contacts";

export class FakeContacts implements Contacts {
  /** The contacts that the picker adds. Access counts as limited while there are any. */
  unsharedContacts: DeviceContact[] = [];

  constructor(public contacts: DeviceContact[] = []) {}

  async listContacts(): Promise<DeviceContact[]> {
    return this.contacts;
  }

  async isAccessLimited(): Promise<boolean> {
    return this.unsharedContacts.length > 0;
  }

  async selectSharedContacts(): Promise<void> {
    this.contacts = [...this.contacts, ...this.unsharedContacts];
    this.unsharedContacts = [];
  }
}
