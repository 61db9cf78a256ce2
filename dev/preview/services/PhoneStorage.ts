import type {DatabaseFiles} from '../../fakes';

const OBJECT_STORE = 'databaseFiles';

type FlagName = 'airplaneMode' | 'rightToLeft';

function openIndexedDb(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = window.indexedDB.open('chartwren-preview');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(OBJECT_STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** One preview phone's persistent state, in localStorage and IndexedDB. */
export class PhoneStorage {
  private readonly indexedDb = openIndexedDb();
  private readonly keyPrefix: string;

  constructor(readonly phoneId: string) {
    this.keyPrefix = `phone-${phoneId}/`;
  }

  getItem(key: string): string | null {
    return window.localStorage.getItem(this.keyPrefix + key);
  }

  setItem(key: string, value: string): void {
    window.localStorage.setItem(this.keyPrefix + key, value);
  }

  removeItem(key: string): void {
    window.localStorage.removeItem(this.keyPrefix + key);
  }

  getFlag(name: FlagName): boolean | null {
    const value = this.getItem(name);
    return value === null ? null : value === 'true';
  }

  setFlag(name: FlagName, value: boolean): void {
    this.setItem(name, String(value));
  }

  readDatabaseFiles(): Promise<DatabaseFiles | undefined> {
    return this.runRequest(store => store.get(this.phoneId));
  }

  async writeDatabaseFiles(files: DatabaseFiles): Promise<void> {
    await this.runRequest(store => store.put(files, this.phoneId));
  }

  async clear(): Promise<void> {
    await this.runRequest(store => store.delete(this.phoneId));
    Object.keys(window.localStorage)
      .filter(key => key.startsWith(this.keyPrefix))
      .forEach(key => window.localStorage.removeItem(key));
  }

  private async runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const database = await this.indexedDb;
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(OBJECT_STORE, 'readwrite');
      const request = createRequest(transaction.objectStore(OBJECT_STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }
}
