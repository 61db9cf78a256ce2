import {MINUTE_MS} from '@chartwren/domain';
import {useCallback, useSyncExternalStore} from 'react';
import type {CancelTimer} from '../../services/interfaces';
import {useCorrectedClock} from './useCorrectedClock';
import {useServices} from './useServices';

/**
 * Returns `selectValue` of the corrected time, checked at each new minute and on
 * return to the foreground. The component renders again only when it changes.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  const {clock, appState} = useServices();
  const correctedClock = useCorrectedClock();

  const subscribe = useCallback(
    (notify: () => void) => {
      let cancelTimer = scheduleTick();

      function scheduleTick(): CancelTimer {
        return clock.setTimeout(
          handleTick,
          MINUTE_MS - (clock.now() % MINUTE_MS),
        );
      }

      function handleTick(): void {
        cancelTimer();
        cancelTimer = scheduleTick();
        notify();
      }

      const unsubscribe = appState.subscribe(handleTick);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, appState],
  );

  return useSyncExternalStore(subscribe, () =>
    selectValue(correctedClock.now()),
  );
}
