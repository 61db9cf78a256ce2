import {toClinicDate, type CalendarDate} from '@chartwren/domain';
import {useClinic} from './account/useClinic';
import {useClockValue} from './useClockValue';

/** Returns the current date in the clinic's timezone. */
export function useToday(): CalendarDate {
  const {timezone} = useClinic();
  return useClockValue(nowMs => toClinicDate(nowMs, timezone));
}
