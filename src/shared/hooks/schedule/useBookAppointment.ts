import type {Appointment, AppointmentDetails} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {useFormatter} from '../useFormatter';
import {useToast} from '../useToast';

/** Returns a function that books a patient and confirms the time in a toast. */
export function useBookAppointment(): (
  patientId: string,
  details: AppointmentDetails,
) => Promise<Appointment> {
  const {t} = useTranslation();
  const {appointments} = useAccount().repositories;
  const {formatDateTime} = useFormatter();
  const showToast = useToast();
  return async (patientId, details) => {
    const appointment = await appointments.book(patientId, details);
    const time = formatDateTime(details.starts_at, 'weekdayDayMonth');
    showToast(t('schedule.booking.booked', {time}));
    return appointment;
  };
}
