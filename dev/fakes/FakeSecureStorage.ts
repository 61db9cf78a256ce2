import type {SecureStorageAdapter} from '../../src/services/interfaces';

export class FakeSecureStorage implements SecureStorageAdapter {
  readonly items = new Map<string, string>();
  /** While set, `getItem` rejects with it, as a locked keychain does. */
  readError: Error | null = null;
  /** While set, `setItem` and `removeItem` reject with it. */
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    if (this.readError) {
      throw this.readError;
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.items.delete(key);
  }
}
