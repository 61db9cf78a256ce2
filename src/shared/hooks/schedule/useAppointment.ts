import type {Appointment} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** The data is null if `appointmentId` is null or is not on this phone. */
export function useAppointment(
  appointmentId: string | null,
): UseQueryResult<Appointment | null> {
  const {appointments} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['appointment', appointmentId],
    tables: ['appointments'],
    queryFn: () =>
      appointmentId ? appointments.findById(appointmentId) : null,
  });
}
