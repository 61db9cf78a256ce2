import type {AxiosAdapter} from 'axios';
import {version} from '../../package.json';
import type {AppServices} from '../../src/services/interfaces';
import {FakeBluetoothAdapter} from '../bluetooth/FakeBluetoothAdapter';
import {FakeAppState} from './FakeAppState';
import {FakeClock} from './FakeClock';
import {FakeDatabaseAdapter} from './FakeDatabaseAdapter';
import {FakeDeviceAuthentication} from './FakeDeviceAuthentication';
import {FakeHaptics} from './FakeHaptics';
import {FakeLocale} from './FakeLocale';
import {FakeNetwork} from './FakeNetwork';
import {FakePermissions} from './FakePermissions';
import {FakeSecureStorage} from './FakeSecureStorage';
import {FakeSplashScreen} from './FakeSplashScreen';
import {
  createFakeFileServices,
  type FakeFileServices,
} from './files/createFakeFileServices';

export interface FakeServices extends AppServices {
  clock: FakeClock;
  database: FakeDatabaseAdapter;
  secureStorage: FakeSecureStorage;
  bluetooth: FakeBluetoothAdapter;
  permissions: FakePermissions;
  network: FakeNetwork;
  appState: FakeAppState;
  deviceAuthentication: FakeDeviceAuthentication;
  files: FakeFileServices;
  haptics: FakeHaptics;
  locale: FakeLocale;
  splashScreen: FakeSplashScreen;
}

export interface FakeServicesOptions {
  apiUrl?: string;
  clock?: FakeClock;
  language?: string;
  /** Replaces real HTTP, for example with an in-memory server. */
  transport?: AxiosAdapter;
  /** Renders nothing by default, so that plain Node does not load React Native. */
  DatePicker?: AppServices['DatePicker'];
}

/** Returns one phone. Its files and keychain outlive the app that uses them. */
export function createFakeServices({
  apiUrl = '',
  clock = new FakeClock(),
  language,
  transport,
  DatePicker = () => null,
}: FakeServicesOptions = {}): FakeServices {
  const network = new FakeNetwork(transport);
  return {
    configuration: {apiUrl, appVersion: version},
    clock,
    database: new FakeDatabaseAdapter(),
    secureStorage: new FakeSecureStorage(),
    bluetooth: new FakeBluetoothAdapter(clock),
    permissions: new FakePermissions(),
    network,
    appState: new FakeAppState(),
    deviceAuthentication: new FakeDeviceAuthentication(),
    files: createFakeFileServices(network),
    haptics: new FakeHaptics(),
    DatePicker,
    locale: new FakeLocale(language),
    splashScreen: new FakeSplashScreen(),
  };
}
