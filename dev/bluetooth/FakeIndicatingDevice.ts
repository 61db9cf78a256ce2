import {SECOND_MS} from '@chartwren/domain';
import {
  encodeCurrentTime,
  type DeviceTime,
} from '../../src/services/bluetooth/packets/deviceTime';
import {
  CURRENT_TIME_ADDRESS,
  getMeasurementAddress,
  isSameAddress,
  type DeviceType,
} from '../../src/services/bluetooth/profiles';
import type {
  CancelTimer,
  CharacteristicAddress,
  Clock,
} from '../../src/services/interfaces';
import {FakeDevice} from './FakeDevice';

type BuildPacket<Values> = (values: Values, time?: DeviceTime) => Uint8Array;

/** A blood pressure monitor or a scale: it sends its stored records, then sleeps. */
export class FakeIndicatingDevice<Values> extends FakeDevice {
  hasTimestamps = true;
  /** If true, every connection receives the whole history again. */
  isResendingHistory = false;
  sleepDelayMs = 4 * SECOND_MS;
  private readonly packets: Uint8Array[] = [];
  private sentCount = 0;
  private cancelSleep?: CancelTimer;

  constructor(
    type: DeviceType,
    name: string,
    clock: Clock,
    private readonly buildPacket: BuildPacket<Values>,
  ) {
    super(type, name, clock);
  }

  /** Stores a record measured `ageMs` ago, without waking the device. */
  storeRecord(values: Values, ageMs: number): void {
    this.packets.push(
      this.buildPacket(
        values,
        this.hasTimestamps ? this.getTime() - ageMs : undefined,
      ),
    );
  }

  takeMeasurement(values: Values): void {
    this.storeRecord(values, 0);
    this.startAdvertising();
    this.sendRecords();
  }

  acceptConnection(): void {
    super.acceptConnection();
    this.cancelSleep?.();
    this.sentCount = this.isResendingHistory ? 0 : this.sentCount;
  }

  protected handleSubscription(address: CharacteristicAddress): void {
    if (isSameAddress(address, CURRENT_TIME_ADDRESS)) {
      this.notify(address, encodeCurrentTime(this.getTime()));
    } else {
      this.sendRecords();
    }
  }

  private sendRecords(): void {
    const address = getMeasurementAddress(this.type);
    if (!this.hasSubscriber(address)) {
      return;
    }
    this.packets
      .slice(this.sentCount)
      .forEach(packet => this.notify(address, packet));
    this.sentCount = this.packets.length;
    this.cancelSleep?.();
    this.cancelSleep = this.clock.setTimeout(
      () => this.disconnect(),
      this.sleepDelayMs,
    );
  }
}
