import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the milliseconds since the phone started, device sleep included. */
  getUptimeMs(): number;
}

export const NativeUptime =
  TurboModuleRegistry.getEnforcing<Spec>('NativeUptime');
