import {
  blePlxModule,
  CHARACTERISTIC_UUID,
  createNativeError,
  DEVICE_ID,
  nativeEvents,
  resetBlePlxModule,
  SERVICE_UUID,
} from '../../../../test/support/native/blePlxModule';
import {BluetoothAuthenticationError} from '../../bluetooth/BluetoothAuthenticationError';
import {NativeBluetoothAdapter} from './NativeBluetoothAdapter';

jest.mock(
  'react-native',
  () => require('../../../../test/support/native/blePlxModule').reactNativeMock,
);
// The package's entry point is Flow source, which this project does not compile.
jest.mock('react-native-ble-plx', () =>
  require('react-native-ble-plx/lib/commonjs'),
);

const ADDRESS = {
  serviceUuid: SERVICE_UUID,
  characteristicUuid: CHARACTERISTIC_UUID,
};
const BYTES = Uint8Array.of(0x00, 0x80, 0xff);
const BASE64 = 'AID/';

let connection;

beforeEach(async () => {
  resetBlePlxModule();
  connection = await new NativeBluetoothAdapter().connect(DEVICE_ID, 1000);
});

function emitReadEvent(error, characteristic) {
  const transactionId =
    blePlxModule.monitorCharacteristicForDevice.mock.lastCall[3];
  nativeEvents.emit('ReadEvent', [
    error?.message,
    characteristic,
    transactionId,
  ]);
}

it('reads bytes that are not valid UTF-8', async () => {
  blePlxModule.readCharacteristicForDevice.mockResolvedValue({value: BASE64});

  expect(await connection.read(ADDRESS)).toEqual(BYTES);
});

it('writes with response', async () => {
  await connection.write(ADDRESS, BYTES);

  expect(blePlxModule.writeCharacteristicForDevice).toHaveBeenCalledWith(
    DEVICE_ID,
    SERVICE_UUID,
    CHARACTERISTIC_UUID,
    BASE64,
    true,
    expect.any(String),
  );
});

it.each([{attErrorCode: 5}, {attErrorCode: 15}, {androidErrorCode: 137}])(
  'treats a read error with %j as a missing bond',
  async fields => {
    blePlxModule.readCharacteristicForDevice.mockRejectedValue(
      createNativeError({errorCode: 402, ...fields}),
    );

    await expect(connection.read(ADDRESS)).rejects.toThrow(
      BluetoothAuthenticationError,
    );
  },
);

it('passes on a write error that a bond would not fix', async () => {
  blePlxModule.writeCharacteristicForDevice.mockRejectedValue(
    createNativeError({errorCode: 401, attErrorCode: 3}),
  );

  await expect(connection.write(ADDRESS, BYTES)).rejects.toMatchObject({
    name: 'BleError',
  });
});

it('treats a subscription that Android could not write as a missing bond', async () => {
  blePlxModule.monitorCharacteristicForDevice.mockRejectedValue(
    createNativeError({
      errorCode: 403,
      reason: `Cannot write client characteristic config descriptor (code 3) with characteristic UUID ${CHARACTERISTIC_UUID}`,
    }),
  );

  const error = await new Promise(resolve =>
    connection.monitor(ADDRESS, jest.fn(), resolve),
  );

  expect(error).toBeInstanceOf(BluetoothAuthenticationError);
});

it('reports the bytes of a notification', () => {
  const onValue = jest.fn();
  connection.monitor(ADDRESS, onValue, jest.fn());

  emitReadEvent(null, {value: BASE64});

  expect(onValue).toHaveBeenCalledWith(BYTES);
});

it('does not report the removal of a subscription as an error', () => {
  const onError = jest.fn();
  const unsubscribe = connection.monitor(ADDRESS, jest.fn(), onError);

  unsubscribe();
  emitReadEvent(createNativeError({errorCode: 2}), null);

  expect(onError).not.toHaveBeenCalled();
});

it('reports a disconnect', () => {
  const listener = jest.fn();
  connection.subscribeToDisconnect(listener);

  nativeEvents.emit('DisconnectionEvent', [null, {id: DEVICE_ID}]);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a request to disconnect a device that is not connected', async () => {
  blePlxModule.cancelDeviceConnection.mockRejectedValue(
    createNativeError({errorCode: 205}),
  );

  await expect(connection.disconnect()).resolves.toBeUndefined();
});
