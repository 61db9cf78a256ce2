import {BluetoothAuthenticationError} from '../../src/services/bluetooth/BluetoothAuthenticationError';
import {
  decodeDeviceTime,
  encodeDeviceTime,
  type DeviceTime,
} from '../../src/services/bluetooth/packets/deviceTime';
import {
  getDateTimeAddress,
  getMeasurementAddress,
  type DeviceType,
} from '../../src/services/bluetooth/profiles';
import type {
  Advertisement,
  BluetoothConnection,
  Characteristic,
  CharacteristicAddress,
  Clock,
  Unsubscribe,
} from '../../src/services/interfaces';
import {Listeners} from '../../src/shared/utils/Listeners';

interface Subscriber {
  onValue: (bytes: Uint8Array) => void;
  onError: (error: Error) => void;
}

/** A GATT peripheral with a clock and one measurement characteristic. */
export abstract class FakeDevice implements BluetoothConnection {
  readonly id: string;
  isAdvertising = false;
  isConnected = false;
  /** While false, every access fails as it does before the user accepts the bond. */
  isBonded = true;
  /** Null for a device without a clock characteristic. */
  clockAddress: CharacteristicAddress | null;
  /** How far the device's clock is ahead of UTC. */
  clockLeadMs = 0;
  private readonly disconnectListeners = new Listeners<void>();
  private readonly subscribers = new Map<string, Subscriber>();

  constructor(
    readonly type: DeviceType,
    public name: string,
    protected readonly clock: Clock,
  ) {
    this.id = `fake-${type}`;
    this.clockAddress = getDateTimeAddress(type);
  }

  get characteristics(): Characteristic[] {
    const notifying = this.listNotifyingAddresses().map(address => ({
      ...address,
      isReadable: false,
      isWritable: false,
    }));
    return this.clockAddress
      ? [
          ...notifying,
          {...this.clockAddress, isReadable: true, isWritable: true},
        ]
      : notifying;
  }

  getAdvertisement(): Advertisement {
    return {
      deviceId: this.id,
      name: this.name,
      serviceUuids: [getMeasurementAddress(this.type).serviceUuid],
    };
  }

  getTime(): DeviceTime {
    return this.clock.now() + this.clockLeadMs;
  }

  /** Advertises until a phone connects, as after a measurement or in pairing mode. */
  startAdvertising(): void {
    this.isAdvertising = !this.isConnected;
  }

  acceptConnection(): void {
    this.isAdvertising = false;
    this.isConnected = true;
  }

  async read(): Promise<Uint8Array> {
    await this.checkAccess();
    return encodeDeviceTime(this.getTime());
  }

  async write(
    _address: CharacteristicAddress,
    bytes: Uint8Array,
  ): Promise<void> {
    await this.checkAccess();
    this.handleWrite(bytes);
  }

  monitor(
    address: CharacteristicAddress,
    onValue: Subscriber['onValue'],
    onError: Subscriber['onError'],
  ): Unsubscribe {
    this.checkAccess().then(() => {
      this.subscribers.set(address.characteristicUuid, {onValue, onError});
      this.handleSubscription?.(address);
    }, onError);
    return () => {
      this.subscribers.delete(address.characteristicUuid);
    };
  }

  subscribeToDisconnect(listener: () => void): Unsubscribe {
    return this.disconnectListeners.add(listener);
  }

  async disconnect(): Promise<void> {
    if (this.isConnected) {
      this.isConnected = false;
      this.subscribers.forEach(({onError}) =>
        onError(new Error(`Device ${this.id} disconnected`)),
      );
      this.subscribers.clear();
      this.disconnectListeners.emit();
    }
  }

  protected listNotifyingAddresses(): CharacteristicAddress[] {
    return [getMeasurementAddress(this.type)];
  }

  protected handleSubscription?(address: CharacteristicAddress): void;

  protected handleWrite(bytes: Uint8Array): void {
    const time = decodeDeviceTime(bytes);
    if (time === null) {
      throw new Error(`Device ${this.id} received an invalid time`);
    }
    this.clockLeadMs = time - this.clock.now();
  }

  protected hasSubscriber(address: CharacteristicAddress): boolean {
    return this.subscribers.has(address.characteristicUuid);
  }

  protected notify(address: CharacteristicAddress, bytes: Uint8Array): void {
    this.subscribers.get(address.characteristicUuid)?.onValue(bytes);
  }

  private async checkAccess(): Promise<void> {
    if (!this.isConnected) {
      throw new Error(`Device ${this.id} is not connected`);
    }
    if (!this.isBonded) {
      throw new BluetoothAuthenticationError(`Device ${this.id} is not bonded`);
    }
  }
}
