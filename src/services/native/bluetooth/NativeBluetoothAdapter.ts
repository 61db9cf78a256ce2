import {
  BleErrorCode,
  BleManager,
  ScanMode,
  type BleError,
  type Device,
  type ScanOptions,
} from 'react-native-ble-plx';
import type {
  Advertisement,
  BluetoothAdapter,
  BluetoothConnection,
  BluetoothState,
  Characteristic,
  ScanFailure,
  Unsubscribe,
} from '../../interfaces';
import {NativeBluetoothConnection} from './NativeBluetoothConnection';

const SCAN_OPTIONS: ScanOptions = {
  // By default iOS reports a device once per scan, and so misses its next reading.
  allowDuplicates: true,
  // Android's default mode pauses for seconds, and devices advertise only briefly.
  scanMode: ScanMode.LowLatency,
};

function toAdvertisement(device: Device): Advertisement {
  return {
    deviceId: device.id,
    // `name` is cached by the system and can differ from the advertised one.
    name: device.localName ?? device.name,
    serviceUuids: device.serviceUUIDs ?? [],
  };
}

function toScanFailure({errorCode}: BleError): ScanFailure {
  return errorCode === BleErrorCode.LocationServicesDisabled
    ? 'location_disabled'
    : 'scan_failed';
}

async function discoverCharacteristics(
  device: Device,
): Promise<Characteristic[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristicsByService = await Promise.all(
    services.map(service => service.characteristics()),
  );
  return characteristicsByService.flat().map(characteristic => ({
    serviceUuid: characteristic.serviceUUID,
    characteristicUuid: characteristic.uuid,
    isReadable: characteristic.isReadable,
    isWritable: characteristic.isWritableWithResponse,
  }));
}

export class NativeBluetoothAdapter implements BluetoothAdapter {
  private manager?: BleManager;
  private stopCurrentScan?: Unsubscribe;

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    const subscription = this.getManager().onStateChange(listener, true);
    return () => subscription.remove();
  }

  startScan(
    serviceUuids: string[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe {
    const manager = this.getManager();
    const isCurrentScan = (): boolean => this.stopCurrentScan === stopScan;
    const stopScan = (): void => {
      if (isCurrentScan()) {
        this.stopCurrentScan = undefined;
        manager.stopDeviceScan();
      }
    };
    const reportError = (error: BleError): void => {
      if (isCurrentScan()) {
        onFailure(toScanFailure(error));
      }
    };

    // ble-plx would keep the earlier scan's listener, and on Android the scan too.
    this.stopCurrentScan?.();
    this.stopCurrentScan = stopScan;
    manager
      .startDeviceScan(serviceUuids, SCAN_OPTIONS, (error, device) => {
        if (error) {
          reportError(error);
        } else if (device) {
          onAdvertisement(toAdvertisement(device));
        }
      })
      .catch(reportError);
    return stopScan;
  }

  async connect(
    deviceId: string,
    timeoutMs: number,
  ): Promise<BluetoothConnection> {
    const device = await this.getManager().connectToDevice(deviceId, {
      timeout: timeoutMs,
    });
    try {
      const characteristics = await discoverCharacteristics(device);
      return new NativeBluetoothConnection(device, characteristics);
    } catch (error) {
      // A connected device stops advertising, so it would never be found again.
      await device.cancelConnection().catch(() => undefined);
      throw error;
    }
  }

  /** Creating the manager shows the iOS permission prompt, so it waits for first use. */
  private getManager(): BleManager {
    this.manager ??= new BleManager();
    return this.manager;
  }
}
