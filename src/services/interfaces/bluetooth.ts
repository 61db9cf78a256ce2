import type {Unsubscribe} from './system';

export type BluetoothState =
  | 'Unknown'
  | 'Resetting'
  | 'Unsupported'
  | 'Unauthorized'
  | 'PoweredOff'
  | 'PoweredOn';

/** Every UUID in this interface is in lowercase 128-bit form. */
export interface Advertisement {
  deviceId: string;
  name: string | null;
  serviceUuids: string[];
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface Characteristic extends CharacteristicAddress {
  isReadable: boolean;
  isWritable: boolean;
}

/** `location_disabled`: Android 11 and older cannot scan while Location is off. */
export type ScanFailure = 'location_disabled' | 'scan_failed';

export interface BluetoothConnection {
  /** The characteristics of all services, discovered while connecting. */
  characteristics: Characteristic[];
  read(address: CharacteristicAddress): Promise<Uint8Array>;
  /** Writes `bytes` with response. */
  write(address: CharacteristicAddress, bytes: Uint8Array): Promise<void>;
  /**
   * Subscribes to notifications or indications. Returns before the subscription
   * is active. `onError` ends the subscription, and is also called on disconnect.
   */
  monitor(
    address: CharacteristicAddress,
    onValue: (bytes: Uint8Array) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  subscribeToDisconnect(listener: () => void): Unsubscribe;
  /** Resolves without effect if the device is already disconnected. */
  disconnect(): Promise<void>;
}

/**
 * A read, write or subscription that needs a bond fails with
 * `BluetoothAuthenticationError` until the user completes the system's prompt.
 */
export interface BluetoothAdapter {
  /** Calls `listener` with the current state, then with every change. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /**
   * Replaces any earlier scan, whose `Unsubscribe` then has no effect. A device
   * is reported repeatedly while it advertises.
   */
  startScan(
    serviceUuids: string[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  connect(deviceId: string, timeoutMs: number): Promise<BluetoothConnection>;
}
