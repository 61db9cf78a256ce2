import {MINUTE_MS} from '@chartwren/domain';
import type {SyncState} from './syncState';

const STALE_AFTER_MS = 3 * MINUTE_MS;
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

type SyncTimes = Pick<SyncState, 'lastSyncedAt' | 'clockOffsetMs'>;

export function isSyncStale(
  {lastSyncedAt, clockOffsetMs}: SyncTimes,
  phoneTimeMs: number,
): boolean {
  return (
    lastSyncedAt !== null &&
    phoneTimeMs + clockOffsetMs - Date.parse(lastSyncedAt) >= STALE_AFTER_MS
  );
}

/**
 * Returns true if the phone shows a time before the last pull, or was wrong at
 * that pull and has not visibly been corrected.
 */
export function isPhoneClockWrong(
  {lastSyncedAt, clockOffsetMs}: SyncTimes,
  phoneTimeMs: number,
): boolean {
  if (lastSyncedAt === null) {
    return false;
  }
  const earliestTimeMs = Date.parse(lastSyncedAt) - CLOCK_TOLERANCE_MS;
  const wasWrongAtLastPull = Math.abs(clockOffsetMs) > CLOCK_TOLERANCE_MS;
  const wasSetBack = phoneTimeMs + clockOffsetMs < earliestTimeMs;
  return phoneTimeMs < earliestTimeMs || (wasWrongAtLastPull && !wasSetBack);
}
