import {containsInstant} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../../routes/types';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {useClockValue} from '../useClockValue';
import {useFormatter} from '../useFormatter';
import {useClinicians} from './useClinicians';
import {useTimelineFilter} from './useTimelineFilter';

/** What a timeline block or a stack's tile shows of one appointment. */
interface AppointmentItem {
  patientName: string;
  timeRange: string;
  /** Null unless the timeline mixes several clinicians. */
  clinicianName: string | null;
  hasAllergies: boolean;
  isNow: boolean;
  accessibilityLabel: string;
  openAppointment(): void;
}

export function useAppointmentItem(
  appointment: AppointmentWithPatient,
): AppointmentItem {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {formatDetails, formatList, formatTimeRange} = useFormatter();
  const {hasOtherClinician, getMemberName} = useClinicians();
  const {filterStaffId} = useTimelineFilter();
  const isNow = useClockValue(
    nowMs =>
      appointment.status !== 'cancelled' && containsInstant(appointment, nowMs),
  );

  const patientName =
    appointment.patient_name ?? t('schedule.patientNotDownloaded');
  const timeRange = formatTimeRange(appointment.starts_at, appointment.ends_at);
  const clinicianName =
    hasOtherClinician(appointment.staff_id) && filterStaffId === null
      ? getMemberName(appointment.staff_id)
      : null;
  const allergies = formatList(appointment.allergies ?? []);
  return {
    patientName,
    timeRange,
    clinicianName,
    hasAllergies: allergies !== '',
    isNow,
    accessibilityLabel: formatDetails([
      patientName,
      timeRange,
      isNow && t('schedule.timeline.now'),
      t(`schedule.status.${appointment.status}`),
      appointment.reason,
      clinicianName,
      allergies && t('schedule.timeline.allergies', {allergies}),
    ]),
    openAppointment: () =>
      navigation.navigate('Appointment', {appointmentId: appointment.id}),
  };
}
