import {MINUTE_MS} from '@chartwren/domain';
import {useClockValue} from './useClockValue';

/** Returns the start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useClockValue(nowMs => nowMs - (nowMs % MINUTE_MS));
}
