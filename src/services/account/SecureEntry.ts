import type {SecureStorageAdapter} from '../interfaces';

/** One JSON value in the secure storage. Every method rejects if the storage does. */
export class SecureEntry<Value> {
  constructor(
    private readonly storage: SecureStorageAdapter,
    private readonly key: string,
  ) {}

  async read(): Promise<Value | null> {
    const json = await this.storage.getItem(this.key);
    return json === null ? null : JSON.parse(json);
  }

  write(value: Value): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify(value));
  }

  remove(): Promise<void> {
    return this.storage.removeItem(this.key);
  }
}
