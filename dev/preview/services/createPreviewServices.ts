import type {
  AppServices,
  Clock,
  LocaleAdapter,
  SecureStorageAdapter,
} from '../../../src/services/interfaces';
import {FakeBluetoothAdapter} from '../../bluetooth/FakeBluetoothAdapter';
import {
  AUTHENTICATION_RESULTS,
  createFakeServices,
  FakeDatabaseAdapter,
  FakeLocale,
  type FakeServices,
} from '../../fakes';
import {BrowserDatePicker} from './BrowserDatePicker';
import {createBrowserFileServices} from './createBrowserFileServices';
import {getDatabaseFault, injectDatabaseFault} from './databaseFaults';
import type {PhoneStorage} from './PhoneStorage';

export type PreviewServices = AppServices &
  Omit<FakeServices, 'clock' | 'secureStorage' | 'files' | 'locale'>;

const browserClock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => window.performance.now(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

function createSecureStorage(storage: PhoneStorage): SecureStorageAdapter {
  return {
    getItem: async key => storage.getItem(`keychain/${key}`),
    setItem: async (key, value) => storage.setItem(`keychain/${key}`, value),
    removeItem: async key => storage.removeItem(`keychain/${key}`),
  };
}

function createLocale(storage: PhoneStorage, language: string): LocaleAdapter {
  const systemLocale = new FakeLocale(language);
  const isRightToLeft =
    storage.getFlag('rightToLeft') ?? systemLocale.isRightToLeft();
  return {
    findBestLanguage: languages => systemLocale.findBestLanguage(languages),
    isRightToLeft: () => isRightToLeft,
    setRightToLeft: value => storage.setFlag('rightToLeft', value),
  };
}

/** Returns the fakes, with real time and with their state kept in `storage`. */
export async function createPreviewServices(
  storage: PhoneStorage,
  language: string,
): Promise<PreviewServices> {
  const fakes = createFakeServices({
    apiUrl: `${window.location.origin}/api`,
    DatePicker: BrowserDatePicker,
  });
  fakes.network.setAirplaneMode(storage.getFlag('airplaneMode') ?? false);
  const storedResult = storage.getItem('authenticationResult');
  fakes.deviceAuthentication.result =
    AUTHENTICATION_RESULTS.find(result => result === storedResult) ?? 'success';
  const database = new FakeDatabaseAdapter({
    files: await storage.readDatabaseFiles(),
    persistFiles: files => storage.writeDatabaseFiles(files),
    sqlJsConfig: {locateFile: fileName => `/sql.js/${fileName}`},
  });
  injectDatabaseFault(database, getDatabaseFault(storage));
  return {
    ...fakes,
    clock: browserClock,
    bluetooth: new FakeBluetoothAdapter(browserClock),
    database,
    secureStorage: createSecureStorage(storage),
    files: createBrowserFileServices(fakes.network),
    locale: createLocale(storage, language),
  };
}
