import {toTimestamp, type Timestamp} from '@chartwren/domain';
import type {ReadingRepository} from '../database/repositories/ReadingRepository';
import {
  canSaveAutomatically,
  getFreshTime,
  getNewestRecord,
  type RecordBatch,
} from './deviceRecord';
import type {DecodedMeasurement} from './packets/decodedMeasurement';
import type {DeviceIdentity} from './profiles';

interface OpenVisit {
  id: string;
  /** When this visit last became the one that receives readings. Infinity while it is not. */
  openedAtMs: number;
}

/** The newest record of a batch, as Take reading shows it. */
export interface ReadingResult {
  readingId: string;
  device: DeviceIdentity;
  measurement: DecodedMeasurement;
  measuredAt: Timestamp | null;
  /** Set if the batch could not be written to the database. */
  storageError?: unknown;
}

export function describeBatch(
  batch: RecordBatch,
  storageError?: unknown,
): ReadingResult {
  const record = getNewestRecord(batch);
  const measuredAtMs = getFreshTime(record, batch) ?? record.measuredAtMs;
  return {
    readingId: record.id,
    device: record.device,
    measurement: record.measurement,
    measuredAt: measuredAtMs === null ? null : toTimestamp(measuredAtMs),
    storageError,
  };
}

/**
 * If the newest record of `batch` is a fresh reading, stores its time, and saves
 * it to `visit` if it certainly belongs there.
 */
export async function saveFreshReading(
  readings: ReadingRepository,
  batch: RecordBatch,
  visit: OpenVisit | null,
): Promise<void> {
  const record = getNewestRecord(batch);
  const {outcome, time} = record.measurement;
  if (outcome !== 'reading' || getFreshTime(record, batch) === null) {
    return;
  }
  if (time === 'absent') {
    await readings.markMeasuredOnArrival(record.id);
  }
  if (visit && canSaveAutomatically(batch, visit.openedAtMs)) {
    await readings.assignToOpenVisit(record.id, visit.id);
  }
}

/** Returns true for a glucose value beyond what the meter can measure. */
function isBeyondMeterRange({measurement}: ReadingResult): boolean {
  return (
    measurement.outcome === 'discarded' &&
    ['too_high', 'too_low'].includes(measurement.reason)
  );
}

/** Replaces the device's earlier result, except HI or LO, which the user must dismiss. */
export function addResult(
  results: ReadingResult[],
  result: ReadingResult,
): ReadingResult[] {
  return [
    result,
    ...results.filter(
      earlier =>
        earlier.device.id !== result.device.id || isBeyondMeterRange(earlier),
    ),
  ];
}
