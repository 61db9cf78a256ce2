import {
  MINUTE_MS,
  SECOND_MS,
  toClinicDate,
  toClinicTime,
} from '@chartwren/domain';
import type {Characteristic, Clock} from '../interfaces';
import type {DeviceLink} from './DeviceLink';
import {
  decodeDeviceTime,
  encodeCurrentTime,
  encodeDeviceTime,
  type DeviceTime,
} from './packets/deviceTime';
import {
  CURRENT_TIME_ADDRESS,
  getDateTimeAddress,
  isSameAddress,
  type DeviceType,
} from './profiles';

/** Returns what a correct device clock in `timezone` shows at `epochMs`. */
export function toDeviceTime(epochMs: number, timezone: string): DeviceTime {
  const minute = `${toClinicDate(epochMs, timezone)}T${toClinicTime(
    epochMs,
    timezone,
  )}:00Z`;
  const seconds = Math.floor((epochMs % MINUTE_MS) / SECOND_MS);
  return Date.parse(minute) + seconds * SECOND_MS;
}

/**
 * Relates a connected device's clock to the phone's. An offset is phone time
 * minus device time, and is null while it is unknown.
 */
export class DeviceClock {
  /** Applies to the records that the device stored before this connection. */
  initialOffsetMs: number | null = null;
  /** Applies to the measurements taken during this connection. */
  currentOffsetMs: number | null = null;
  private readonly characteristics: Characteristic[];

  constructor(
    private readonly link: DeviceLink,
    type: DeviceType,
    private readonly clock: Clock,
  ) {
    this.characteristics = [
      getDateTimeAddress(type),
      CURRENT_TIME_ADDRESS,
    ].flatMap(address => link.findCharacteristic(address) ?? []);
  }

  /** Must precede `writeTime`. A failure leaves the offsets unknown. */
  async readOffset(): Promise<void> {
    const characteristic = this.characteristics.find(
      ({isReadable}) => isReadable,
    );
    const deviceTime =
      characteristic &&
      (await this.link.read(characteristic).then(decodeDeviceTime, () => null));
    if (typeof deviceTime === 'number') {
      this.initialOffsetMs = this.clock.now() - deviceTime;
      this.currentOffsetMs = this.initialOffsetMs;
    }
  }

  /** Sets the device to the local time in `timezone`. A failure changes nothing. */
  async writeTime(timezone: string): Promise<void> {
    const characteristic = this.characteristics.find(
      ({isWritable}) => isWritable,
    );
    if (!characteristic) {
      return;
    }
    const encodeTime = isSameAddress(characteristic, CURRENT_TIME_ADDRESS)
      ? encodeCurrentTime
      : encodeDeviceTime;
    const deviceTime = toDeviceTime(this.clock.now(), timezone);
    try {
      await this.link.write(characteristic, encodeTime(deviceTime));
      this.currentOffsetMs = this.clock.now() - deviceTime;
    } catch {
      // Some devices accept the time only in pairing mode, and still send readings.
    }
  }
}
