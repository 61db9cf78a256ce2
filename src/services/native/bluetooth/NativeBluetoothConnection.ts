import {fromByteArray, toByteArray} from 'base64-js';
import type {BleError, Device} from 'react-native-ble-plx';
import type {
  BluetoothConnection,
  Characteristic,
  CharacteristicAddress,
  Unsubscribe,
} from '../../interfaces';
import {toConnectionError} from './toConnectionError';

function throwConnectionError(error: BleError): never {
  throw toConnectionError(error);
}

export class NativeBluetoothConnection implements BluetoothConnection {
  constructor(
    private readonly device: Device,
    readonly characteristics: Characteristic[],
  ) {}

  async read(address: CharacteristicAddress): Promise<Uint8Array> {
    const {value} = await this.device
      .readCharacteristicForService(
        address.serviceUuid,
        address.characteristicUuid,
      )
      .catch(throwConnectionError);
    return toByteArray(value ?? '');
  }

  async write(
    address: CharacteristicAddress,
    bytes: Uint8Array,
  ): Promise<void> {
    await this.device
      .writeCharacteristicWithResponseForService(
        address.serviceUuid,
        address.characteristicUuid,
        fromByteArray(bytes),
      )
      .catch(throwConnectionError);
  }

  monitor(
    address: CharacteristicAddress,
    onValue: (bytes: Uint8Array) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    // ble-plx reports the removal of a subscription to its listener as an error.
    let isActive = true;
    const subscription = this.device.monitorCharacteristicForService(
      address.serviceUuid,
      address.characteristicUuid,
      (error, characteristic) => {
        if (!isActive) {
          return;
        }
        if (error) {
          unsubscribe();
          onError(toConnectionError(error));
        } else {
          onValue(toByteArray(characteristic?.value ?? ''));
        }
      },
    );
    function unsubscribe(): void {
      isActive = false;
      subscription.remove();
    }
    return unsubscribe;
  }

  subscribeToDisconnect(listener: () => void): Unsubscribe {
    const subscription = this.device.onDisconnected(() => listener());
    return () => subscription.remove();
  }

  async disconnect(): Promise<void> {
    try {
      await this.device.cancelConnection();
    } catch (error) {
      // ble-plx rejects if the device has already disconnected.
      if (await this.device.isConnected()) {
        throw error;
      }
    }
  }
}
