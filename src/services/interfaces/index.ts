import type {BluetoothAdapter} from './bluetooth';
import type {DatabaseAdapter} from './database';
import type {DatePickerComponent} from './datePicker';
import type {FileServices} from './files';
import type {
  DeviceAuthenticationAdapter,
  PermissionsAdapter,
  SecureStorageAdapter,
} from './security';
import type {
  AppConfiguration,
  AppStateAdapter,
  Clock,
  HapticsAdapter,
  LocaleAdapter,
  NetworkAdapter,
  SplashScreenAdapter,
} from './system';

export type * from './bluetooth';
export type * from './database';
export type * from './datePicker';
export type * from './files';
export type * from './security';
export type * from './system';

/** The app's platform dependencies. The entry point passes them to `App`. */
export interface AppServices {
  configuration: AppConfiguration;
  clock: Clock;
  database: DatabaseAdapter;
  secureStorage: SecureStorageAdapter;
  bluetooth: BluetoothAdapter;
  permissions: PermissionsAdapter;
  network: NetworkAdapter;
  appState: AppStateAdapter;
  deviceAuthentication: DeviceAuthenticationAdapter;
  files: FileServices;
  haptics: HapticsAdapter;
  DatePicker: DatePickerComponent;
  locale: LocaleAdapter;
  splashScreen: SplashScreenAdapter;
}
