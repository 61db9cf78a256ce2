import {EventEmitter} from 'node:events';

export const DEVICE_ID = 'C4:7C:8D:6A:01:02';
export const SERVICE_UUID = '00001810-0000-1000-8000-00805f9b34fb';
export const CHARACTERISTIC_UUID = '00002a35-0000-1000-8000-00805f9b34fb';

export const nativeEvents = new EventEmitter();

export class FakeNativeEventEmitter {
  addListener(name: string, listener: () => void): {remove(): void} {
    nativeEvents.on(name, listener);
    return {remove: () => nativeEvents.off(name, listener)};
  }
}

function createModuleMethods(): Record<string, jest.Mock> {
  const device = {id: DEVICE_ID};
  return {
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn(async () => device),
    isDeviceConnected: jest.fn(async () => false),
    cancelDeviceConnection: jest.fn(async () => device),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => device),
    servicesForDevice: jest.fn(async () => [{id: 1, uuid: SERVICE_UUID}]),
    characteristicsForService: jest.fn(async () => [
      {
        serviceUUID: SERVICE_UUID,
        uuid: CHARACTERISTIC_UUID,
        isReadable: true,
        isWritableWithResponse: false,
        isWritableWithoutResponse: true,
      },
    ]),
    readCharacteristicForDevice: jest.fn(),
    writeCharacteristicForDevice: jest.fn(async () => ({})),
    // The native promise stays pending for as long as the subscription lasts.
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    cancelTransaction: jest.fn(),
  };
}

/** The native module beneath the real JavaScript of react-native-ble-plx. */
export const blePlxModule: Record<string, jest.Mock> = {};

export function resetBlePlxModule(): void {
  nativeEvents.removeAllListeners();
  Object.assign(blePlxModule, createModuleMethods(), {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
  });
}

/** The native module serializes an error as JSON in its message. */
export function createNativeError(fields: object): Error {
  return new Error(
    JSON.stringify({
      attErrorCode: null,
      iosErrorCode: null,
      androidErrorCode: null,
      reason: null,
      ...fields,
    }),
  );
}

export const reactNativeMock = {
  Platform: {OS: 'android'},
  NativeModules: {BlePlx: blePlxModule},
  NativeEventEmitter: FakeNativeEventEmitter,
};
