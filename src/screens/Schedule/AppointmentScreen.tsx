import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {QueryView} from '../../components/common/QueryView';
import {Screen} from '../../components/common/Screen';
import {PatientLoader} from '../../components/patients/PatientLoader';
import {AppointmentView} from '../../components/schedule/appointment/AppointmentView';
import type {AppScreenProps} from '../../routes/types';
import {useAppointment} from '../../shared/hooks/schedule/useAppointment';

export function AppointmentScreen({
  route,
}: AppScreenProps<'Appointment'>): ReactElement {
  const {t} = useTranslation();
  const query = useAppointment(route.params.appointmentId);
  const appointment = query.data;
  const title = t('schedule.appointment.title');
  if (!appointment) {
    return (
      <Screen title={title}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={CalendarX}
              tone="neutral"
              title={t('schedule.appointment.missing')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <PatientLoader patientId={appointment.patient_id} title={title}>
      {patient => (
        <AppointmentView appointment={appointment} patient={patient} />
      )}
    </PatientLoader>
  );
}
