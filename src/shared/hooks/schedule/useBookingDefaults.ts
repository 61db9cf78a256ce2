import {
  findNextFreeRange,
  getDayBounds,
  suggestRangeInGap,
  suggestRangeOnDate,
  toClinicDate,
  type AppointmentDetails,
} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {BookingParams} from '../../../routes/types';
import {useAccount} from '../account/useAccount';
import {useClinic} from '../account/useClinic';
import {useCorrectedClock} from '../useCorrectedClock';
import {useLocalQuery} from '../useLocalQuery';
import {useClinicians} from './useClinicians';

export const BOOKING_CLINICIAN_SETTING = 'booking_clinician';

/** Reads the booking form's initial values once. */
export function useBookingDefaults({
  date,
  gap,
  staffId,
  reason = '',
}: BookingParams): UseQueryResult<AppointmentDetails> {
  const account = useAccount();
  const {appointments, settings} = account.repositories;
  const clock = useCorrectedClock();
  const {timezone} = useClinic();
  const {findClinician} = useClinicians();

  async function readDefaults(): Promise<AppointmentDetails> {
    const preferredStaffId =
      staffId ?? (await settings.getValue(BOOKING_CLINICIAN_SETTING));
    const staff_id = findClinician(preferredStaffId)?.id ?? account.staffId;
    const nowMs = clock.now();
    if (gap) {
      return {...suggestRangeInGap(gap, nowMs), staff_id, reason};
    }
    const bookingDate = date ?? toClinicDate(nowMs, timezone);
    const range = findNextFreeRange(
      {...suggestRangeOnDate(bookingDate, nowMs, timezone), staff_id},
      await appointments.listInRange(getDayBounds(bookingDate, timezone)),
    );
    return {...range, staff_id, reason};
  }

  return useLocalQuery({
    queryKey: ['bookingDefaults', date, gap, staffId, reason],
    tables: [],
    queryFn: readDefaults,
  });
}
