import type {Visit} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

export function useAppointmentVisits(
  appointmentId: string,
): UseQueryResult<Visit[]> {
  const {visits} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['appointmentVisits', appointmentId],
    tables: ['visits'],
    queryFn: () => visits.listByAppointment(appointmentId),
  });
}
