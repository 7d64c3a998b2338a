import type { KeyValueStorage } from "@/lib/adapters/storage";

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** Makes every method reject, as the keychain does before the first unlock. */
  isLocked = false;

  async getItem(key: string) {
    this.assertUnlocked();
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.assertUnlocked();
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.assertUnlocked();
    this.items.delete(key);
  }

  /** Returns a storage with the same items, which later writes to this one do not reach. */
  clone(): FakeStorage {
    const copy = new FakeStorage();
    this.items.forEach((value, key) => copy.items.set(key, value));
    return copy;
  }

  private assertUnlocked() {
    if (this.isLocked) throw new Error("the storage is locked");
  }
}
