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

/**
 * A connection's `initial` batch holds stored records. A batch that follows
 * inactivity on the connection is `live`. A `continued` batch can be either.
 */
export type BatchPhase = 'initial' | 'continued' | 'live';

interface TimeWrite {
  writtenTime: DeviceTime;
  /** What the clock showed before the write. Infinity if it was not read. */
  replacedTime: DeviceTime;
  replacedOffsetMs: number | null;
}

/** Returns what a correct device clock in `timezone` shows at `epochMs`. */
function toDeviceTime(epochMs: number, timezone: string): DeviceTime {
  const date = toClinicDate(epochMs, timezone);
  const time = toClinicTime(epochMs, timezone);
  const seconds = Math.floor((epochMs % MINUTE_MS) / SECOND_MS);
  return Date.parse(`${date}T${time}:00Z`) + seconds * SECOND_MS;
}

/**
 * Dates a device's records while it stays awake, across reconnections. An offset
 * is the phone's monotonic time minus device time, and is null if unknown.
 */
export class DeviceClock {
  private offsetMs: number | null = null;
  private firstWrite: TimeWrite | null = null;
  private wasWrittenBeforeConnection = false;

  constructor(
    private readonly type: DeviceType,
    private readonly clock: Clock,
  ) {}

  /** Must precede `writeTime` on each `link`. A failure leaves the offset unknown. */
  async readOffset(link: DeviceLink): Promise<void> {
    const characteristic = this.listCharacteristics(link).find(
      ({isReadable}) => isReadable,
    );
    const deviceTime =
      characteristic &&
      (await link.read(characteristic).then(decodeDeviceTime, () => null));
    this.wasWrittenBeforeConnection = this.firstWrite !== null;
    this.offsetMs =
      typeof deviceTime === 'number'
        ? this.clock.getMonotonicTime() - deviceTime
        : null;
  }

  /** Sets the device to the local time in `timezone`, if it allows that. */
  async writeTime(link: DeviceLink, timezone: string): Promise<void> {
    const characteristic = this.listCharacteristics(link).find(
      ({isWritable}) => isWritable,
    );
    if (!characteristic) {
      return;
    }
    const encodeTime = isSameAddress(characteristic, CURRENT_TIME_ADDRESS)
      ? encodeCurrentTime
      : encodeDeviceTime;
    const {clock, offsetMs} = this;
    const writtenTime = toDeviceTime(clock.now(), timezone);
    // Recorded first, because the write can take effect and lose its response.
    this.firstWrite ??= {
      writtenTime,
      replacedTime:
        offsetMs === null ? Infinity : clock.getMonotonicTime() - offsetMs,
      replacedOffsetMs: offsetMs,
    };
    try {
      await link.write(characteristic, encodeTime(writtenTime));
      this.offsetMs = clock.getMonotonicTime() - writtenTime;
    } catch {
      // Some devices accept the time only in pairing mode, and still send readings.
    }
  }

  /** Returns how long ago the device stamped a record with `time`, or null if unknown. */
  getAgeMs(time: DeviceTime, phase: BatchPhase): number | null {
    const offsetMs = this.selectOffset(time, phase);
    return offsetMs === null
      ? null
      : this.clock.getMonotonicTime() - (time + offsetMs);
  }

  private selectOffset(time: DeviceTime, phase: BatchPhase): number | null {
    if (this.firstWrite === null || phase === 'live') {
      return this.offsetMs;
    }
    const {writtenTime, replacedTime, replacedOffsetMs} = this.firstWrite;
    if (phase === 'initial' && !this.wasWrittenBeforeConnection) {
      return replacedOffsetMs;
    }
    if (time > replacedTime) {
      return this.offsetMs;
    }
    // A clock that was set back shows the times after `writtenTime` twice.
    return time <= writtenTime ? replacedOffsetMs : null;
  }

  private listCharacteristics(link: DeviceLink): Characteristic[] {
    return [getDateTimeAddress(this.type), CURRENT_TIME_ADDRESS].flatMap(
      address => link.findCharacteristic(address) ?? [],
    );
  }
}
