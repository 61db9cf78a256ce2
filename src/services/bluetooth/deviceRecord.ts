import {MINUTE_MS, SECOND_MS} from '@chartwren/domain';
import type {DecodedMeasurement} from './packets/decodedMeasurement';
import type {DeviceIdentity} from './profiles';

const MAX_FRESH_AGE_MS = 2 * MINUTE_MS;
const MAX_CLOCK_LEAD_MS = 5 * SECOND_MS;

/** One measurement packet. Times are the phone's, in epoch milliseconds. */
export interface DeviceRecord {
  id: string;
  device: DeviceIdentity;
  measurement: DecodedMeasurement;
  /** Identifies the record across connections. Null if equal bytes prove nothing. */
  duplicateKey: string | null;
  /** Null if the device's clock cannot be related to the phone's. */
  measuredAtMs: number | null;
  receivedAtMs: number;
}

/** The records of one transfer, in arrival order and without duplicates. */
export interface RecordBatch {
  records: DeviceRecord[];
  /** True if the device was observed to be inactive just before the transfer. */
  followsInactivity: boolean;
}

/** Returns null if the time is unknown, or in the future and therefore wrong. */
export function computeMeasuredAt(
  ageMs: number | null,
  receivedAtMs: number,
): number | null {
  return ageMs === null || ageMs < -MAX_CLOCK_LEAD_MS
    ? null
    : receivedAtMs - ageMs;
}

/** Compares by device time, or by arrival order if a record has none. */
export function getNewestRecord({records}: RecordBatch): DeviceRecord {
  const times = records.map(record => record.measurement.time);
  const newestIndex = times.every(time => typeof time === 'number')
    ? times.lastIndexOf(Math.max(...times))
    : records.length - 1;
  return records[newestIndex];
}

/** Returns the time at which `record` was measured if that was just now, or else null. */
export function getFreshTime(
  record: DeviceRecord,
  batch: RecordBatch,
): number | null {
  const {measurement, measuredAtMs, receivedAtMs} = record;
  if (measurement.time === 'absent') {
    return batch.records.length === 1 && batch.followsInactivity
      ? receivedAtMs
      : null;
  }
  const isRecent =
    measuredAtMs !== null && receivedAtMs - measuredAtMs <= MAX_FRESH_AGE_MS;
  return isRecent ? measuredAtMs : null;
}

/**
 * Returns true if the newest record of `batch` is its only fresh one and was
 * measured after `visitOpenedAtMs`. Only then is its patient known.
 */
export function canSaveAutomatically(
  batch: RecordBatch,
  visitOpenedAtMs: number,
): boolean {
  const freshRecords = batch.records.filter(
    record => getFreshTime(record, batch) !== null,
  );
  const measuredAtMs = getFreshTime(getNewestRecord(batch), batch);
  return (
    freshRecords.length === 1 &&
    measuredAtMs !== null &&
    measuredAtMs > visitOpenedAtMs
  );
}
