import {timestampSchema} from '@chartwren/domain';

/**
 * A device's wall clock has no timezone. It is held as the epoch milliseconds at
 * which a UTC clock shows the same date and time.
 */
export type DeviceTime = number;

export const DEVICE_TIME_BYTE_LENGTH = 7;

/** Returns null for an unset or impossible date. */
export function decodeDeviceTime(bytes: Uint8Array): DeviceTime | null {
  const [yearLow, yearHigh, ...otherFields] = Array.from(bytes);
  const [month, day, hour, minute, second] = otherFields.map(field =>
    String(field).padStart(2, '0'),
  );
  const year = yearLow | (yearHigh << 8);
  const timestamp = `${year}-${month}-${day}T${hour}:${minute}:${second}.000Z`;
  return timestampSchema.safeParse(timestamp).success
    ? Date.parse(timestamp)
    : null;
}

/** Encodes the Date Time characteristic, 0x2A08. */
export function encodeDeviceTime(deviceTime: DeviceTime): Uint8Array {
  const date = new Date(deviceTime);
  return Uint8Array.of(
    date.getUTCFullYear() & 0xff,
    date.getUTCFullYear() >> 8,
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
  );
}

/** Encodes the Current Time characteristic, 0x2A2B. */
export function encodeCurrentTime(deviceTime: DeviceTime): Uint8Array {
  const weekdayFromMonday = new Date(deviceTime).getUTCDay() || 7;
  return Uint8Array.of(
    ...encodeDeviceTime(deviceTime),
    weekdayFromMonday,
    0,
    0,
  );
}
