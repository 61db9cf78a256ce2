import {MINUTE_MS} from '@chartwren/domain';
import {estimateServerTime} from '../../services/database/syncCheckpoint';
import type {Clock} from '../../services/interfaces';
import {useAppSelector, useAppStore} from '../redux/hooks';
import {useServices} from './useServices';

/**
 * Returns the phone's clock corrected by the last pull, so that a wrong phone
 * date changes no age, active prescription or start date.
 */
export function useCorrectedClock(): Pick<Clock, 'now'> {
  const {clock} = useServices();
  const store = useAppStore();
  // Whole minutes, so that the jitter between two pulls renders nothing.
  const offsetMinutes = useAppSelector(state =>
    Math.round(state.sync.clockOffsetMs / MINUTE_MS),
  );

  return {
    now() {
      const checkpoint = {
        clock_offset_ms: offsetMinutes * MINUTE_MS,
        last_pulled_at: store.getState().sync.lastSyncedAt,
      };
      return Date.parse(estimateServerTime(checkpoint, clock.now()));
    },
  };
}
