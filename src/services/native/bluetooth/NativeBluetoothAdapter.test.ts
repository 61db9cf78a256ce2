import {BleManager} from 'react-native-ble-plx';
import {flushPromises} from '../../../../dev/fakes/FakeClock';
import {
  blePlxModule,
  CHARACTERISTIC_UUID,
  createNativeError,
  DEVICE_ID,
  nativeEvents,
  resetBlePlxModule,
  SERVICE_UUID,
} from '../../../../test/support/native/blePlxModule';
import {NativeBluetoothAdapter} from './NativeBluetoothAdapter';

jest.mock(
  'react-native',
  () => require('../../../../test/support/native/blePlxModule').reactNativeMock,
);
// The package's entry point is Flow source, which this project does not compile.
jest.mock('react-native-ble-plx', () =>
  require('react-native-ble-plx/lib/commonjs'),
);

const SCAN_RESULT = {
  id: DEVICE_ID,
  name: 'X4 Smart',
  localName: 'BLESmart_0001',
  serviceUUIDs: [SERVICE_UUID],
};

let adapter;

beforeEach(() => {
  resetBlePlxModule();
  BleManager.sharedInstance = null;
  adapter = new NativeBluetoothAdapter();
});

function startScan() {
  const onAdvertisement = jest.fn();
  const onFailure = jest.fn();
  const stopScan = adapter.startScan(
    [SERVICE_UUID],
    onAdvertisement,
    onFailure,
  );
  return {onAdvertisement, onFailure, stopScan};
}

it('creates no native client before its first use', () => {
  expect(blePlxModule.createClient).not.toHaveBeenCalled();
});

it('reports the current state and then each change', async () => {
  const listener = jest.fn();
  adapter.subscribeToState(listener);
  await flushPromises();

  nativeEvents.emit('StateChangeEvent', 'PoweredOff');

  expect(listener.mock.calls).toEqual([['PoweredOn'], ['PoweredOff']]);
});

it('scans continuously and with duplicates', () => {
  startScan();

  expect(blePlxModule.startDeviceScan).toHaveBeenCalledWith([SERVICE_UUID], {
    allowDuplicates: true,
    scanMode: 2,
  });
});

it('reports a device under its advertised name', () => {
  const {onAdvertisement} = startScan();

  nativeEvents.emit('ScanEvent', [null, SCAN_RESULT]);

  expect(onAdvertisement).toHaveBeenCalledWith({
    deviceId: DEVICE_ID,
    name: 'BLESmart_0001',
    serviceUuids: [SERVICE_UUID],
  });
});

it.each([
  [601, 'location_disabled'],
  [600, 'scan_failed'],
])('reports scan error %i as %s', (errorCode, expected) => {
  const {onFailure} = startScan();

  nativeEvents.emit('ScanEvent', [
    createNativeError({errorCode}).message,
    null,
  ]);

  expect(onFailure).toHaveBeenCalledWith(expected);
});

it('reports a scan that cannot start', async () => {
  blePlxModule.startDeviceScan.mockRejectedValue(
    createNativeError({errorCode: 1}),
  );

  const {onFailure} = startScan();
  await flushPromises();

  expect(onFailure).toHaveBeenCalledWith('scan_failed');
});

it('reports nothing to a scan that was replaced', () => {
  const oldScan = startScan();
  startScan();

  nativeEvents.emit('ScanEvent', [null, SCAN_RESULT]);

  expect(oldScan.onAdvertisement).not.toHaveBeenCalled();
});

it('keeps a newer scan running when an older one is stopped', () => {
  const oldScan = startScan();
  const newScan = startScan();

  oldScan.stopScan();
  nativeEvents.emit('ScanEvent', [null, SCAN_RESULT]);

  expect(newScan.onAdvertisement).toHaveBeenCalledTimes(1);
});

it('stops the native scan', () => {
  startScan().stopScan();

  expect(blePlxModule.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it('discovers the characteristics while connecting', async () => {
  const {characteristics} = await adapter.connect(DEVICE_ID, 1000);

  expect(characteristics).toEqual([
    {
      serviceUuid: SERVICE_UUID,
      characteristicUuid: CHARACTERISTIC_UUID,
      isReadable: true,
      isWritable: false,
    },
  ]);
});

it('disconnects if the discovery fails', async () => {
  blePlxModule.servicesForDevice.mockRejectedValue(
    createNativeError({errorCode: 303}),
  );

  await expect(adapter.connect(DEVICE_ID, 1000)).rejects.toMatchObject({
    errorCode: 303,
  });
  expect(blePlxModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
});
