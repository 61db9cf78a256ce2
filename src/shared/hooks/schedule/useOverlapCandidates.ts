import {
  addMinutes,
  getDayBounds,
  MAX_APPOINTMENT_MINUTES,
  type CalendarDate,
} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {useAccount} from '../account/useAccount';
import {useClinic} from '../account/useClinic';
import {useLocalQuery} from '../useLocalQuery';

/** Reads every appointment that one starting on `date` could overlap. */
export function useOverlapCandidates(
  date: CalendarDate,
): UseQueryResult<AppointmentWithPatient[]> {
  const {appointments} = useAccount().repositories;
  const {starts_at, ends_at} = getDayBounds(date, useClinic().timezone);
  const range = {
    starts_at,
    ends_at: addMinutes(ends_at, MAX_APPOINTMENT_MINUTES),
  };
  return useLocalQuery({
    queryKey: ['appointments', range],
    tables: ['appointments', 'patients'],
    queryFn: () => appointments.listInRange(range),
  });
}
