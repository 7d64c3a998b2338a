/** String storage that survives a restart. Every method may reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The keychain. Keys contain only letters, digits, `.`, `-` and `_`. */
export type SecureStorage = KeyValueStorage;
