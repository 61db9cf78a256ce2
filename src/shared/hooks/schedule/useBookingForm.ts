import {toClinicDate, type AppointmentDetails} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../../routes/types';
import {useAccount} from '../account/useAccount';
import {useClinic} from '../account/useClinic';
import {useDiscardPrompt} from '../useDiscardPrompt';
import {
  useAppointmentForm,
  type AppointmentFormControl,
} from './useAppointmentForm';
import {useBookAppointment} from './useBookAppointment';
import {BOOKING_CLINICIAN_SETTING} from './useBookingDefaults';
import {useSelectDate} from './useSelectDate';

interface BookingFormState {
  control: AppointmentFormControl;
  isSaving: boolean;
  submitBooking(patientId: string): Promise<void>;
  submitWalkIn(patientId: string): Promise<void>;
}

export function useBookingForm(
  initialDetails: AppointmentDetails,
  selectedPatientId: string | undefined,
): BookingFormState {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {settings, visits} = useAccount().repositories;
  const {timezone} = useClinic();
  const selectDate = useSelectDate();
  const bookAppointment = useBookAppointment();
  const {control, isDirty, isSaving, submitForm} =
    useAppointmentForm(initialDetails);
  const [initialPatientId] = useState(selectedPatientId);
  const markSaved = useDiscardPrompt(
    isDirty || selectedPatientId !== initialPatientId,
  );
  const isOpenedFromToday = initialPatientId === undefined;

  async function saveBooking(
    patientId: string,
    details: AppointmentDetails,
  ): Promise<void> {
    await settings.setValue(BOOKING_CLINICIAN_SETTING, details.staff_id);
    const appointment = await bookAppointment(patientId, details);
    markSaved();
    if (isOpenedFromToday) {
      selectDate(toClinicDate(appointment.starts_at, timezone));
      navigation.goBack();
    } else {
      navigation.replace('Appointment', {appointmentId: appointment.id});
    }
  }

  async function startWalkIn(patientId: string, reason: string): Promise<void> {
    const visit = await visits.startWalkIn(
      patientId,
      reason || t('visit.walkIn'),
    );
    markSaved();
    navigation.replace('Visit', {visitId: visit.id});
  }

  return {
    control,
    isSaving,
    submitBooking: patientId =>
      submitForm(details => saveBooking(patientId, details)),
    submitWalkIn: patientId =>
      submitForm(({reason}) => startWalkIn(patientId, reason)),
  };
}
