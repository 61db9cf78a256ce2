import type {
  Advertisement,
  BluetoothAdapter,
  BluetoothConnection,
  BluetoothState,
  Clock,
  ScanFailure,
  Unsubscribe,
} from '../../src/services/interfaces';
import {Listeners} from '../../src/shared/utils/Listeners';
import type {FakeDevice} from './FakeDevice';
import {FakeGlucoseMeter} from './FakeGlucoseMeter';
import {FakeIndicatingDevice} from './FakeIndicatingDevice';
import {
  buildBloodPressurePacket,
  buildWeightPacket,
  type BloodPressureValues,
  type WeightValues,
} from './packets';

const ADVERTISING_INTERVAL_MS = 250;

/** A phone's radio with a blood pressure monitor, a scale and a meter in range. */
export class FakeBluetoothAdapter implements BluetoothAdapter {
  readonly monitor: FakeIndicatingDevice<BloodPressureValues>;
  readonly scale: FakeIndicatingDevice<WeightValues>;
  readonly meter: FakeGlucoseMeter;
  readonly devices: FakeDevice[];
  state: BluetoothState = 'PoweredOn';
  scanFailure: ScanFailure | null = null;
  activeScanCount = 0;
  private readonly stateListeners = new Listeners<BluetoothState>();

  constructor(private readonly clock: Clock) {
    this.monitor = new FakeIndicatingDevice(
      'bp',
      'Demo monitor',
      clock,
      buildBloodPressurePacket,
    );
    this.scale = new FakeIndicatingDevice(
      'scale',
      'Demo scale',
      clock,
      buildWeightPacket,
    );
    this.meter = new FakeGlucoseMeter('Demo meter', clock);
    this.devices = [this.monitor, this.scale, this.meter];
  }

  setState(state: BluetoothState): void {
    this.state = state;
    if (state !== 'PoweredOn') {
      this.devices.forEach(device => device.disconnect());
    }
    this.stateListeners.emit(state);
  }

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.state);
    return this.stateListeners.add(listener);
  }

  startScan(
    serviceUuids: string[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe {
    const reportResults = (): void => {
      cancelTimer = this.clock.setTimeout(
        reportResults,
        ADVERTISING_INTERVAL_MS,
      );
      if (this.scanFailure) {
        onFailure(this.scanFailure);
      } else {
        this.listAdvertisements(serviceUuids).forEach(onAdvertisement);
      }
    };
    let cancelTimer = this.clock.setTimeout(reportResults, 0);
    this.activeScanCount += 1;
    return () => {
      this.activeScanCount -= 1;
      cancelTimer();
    };
  }

  async connect(deviceId: string): Promise<BluetoothConnection> {
    const device = this.devices.find(
      ({id, isAdvertising}) => id === deviceId && isAdvertising,
    );
    if (!device || this.state !== 'PoweredOn') {
      throw new Error(`The connection to device ${deviceId} timed out`);
    }
    device.acceptConnection();
    return device;
  }

  private listAdvertisements(serviceUuids: string[]): Advertisement[] {
    return this.devices
      .filter(device => device.isAdvertising)
      .map(device => device.getAdvertisement())
      .filter(advertisement =>
        advertisement.serviceUuids.some(uuid => serviceUuids.includes(uuid)),
      );
  }
}
