import type {Appointment, Patient} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {AppNavigation} from '../../../routes/types';
import {useAppointmentVisits} from '../../../shared/hooks/schedule/useAppointmentVisits';
import {useChartDownload} from '../../../shared/hooks/sync/useChartDownload';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {Screen} from '../../common/Screen';
import {LatestVitals} from '../../measurements/LatestVitals';
import {PatientBanner} from '../../patients/PatientBanner';
import {ActivePrescriptionsCard} from '../../prescriptions/ActivePrescriptionsCard';
import {DownloadNotice} from '../../sync/DownloadNotice';
import {LastVisitCard} from '../../visit/LastVisitCard';
import {AppointmentCard} from './AppointmentCard';
import {AppointmentVisits} from './AppointmentVisits';
import {EditAppointmentSheet} from './EditAppointmentSheet';
import {InProgressActions} from './InProgressActions';
import {RebookActions} from './RebookActions';
import {ScheduledActions} from './ScheduledActions';
import {StartVisitButton} from './StartVisitButton';

/** Below this width, ScheduledActions would wrap and crowd out the content. */
const MIN_WIDE_FOOTER_WIDTH = 360;

type Props = {appointment: Appointment; patient: Patient};

export function AppointmentView({appointment, patient}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const downloadStatus = useChartDownload(patient.id);
  const {data: visits = []} = useAppointmentVisits(appointment.id);
  const [isEditingTime, setIsEditingTime] = useState(false);
  const {width, fontScale} = useWindowDimensions();
  const isFooterWide = width >= MIN_WIDE_FOOTER_WIDTH * fontScale;

  const scheduledActions = appointment.status === 'scheduled' && (
    <ScheduledActions
      appointment={appointment}
      patientName={patient.full_name}
      onEditTime={() => setIsEditingTime(true)}
    />
  );

  function renderActions(): ReactElement {
    switch (appointment.status) {
      case 'scheduled':
        return (
          <>
            <StartVisitButton appointmentId={appointment.id} />
            {isFooterWide && scheduledActions}
          </>
        );
      case 'in_progress':
        return (
          <InProgressActions
            appointment={appointment}
            patientName={patient.full_name}
            openVisit={visits.find(({ended_at}) => ended_at === null)}
          />
        );
      default:
        return <RebookActions appointment={appointment} />;
    }
  }

  return (
    <Screen
      title={t('schedule.appointment.title')}
      actions={
        <Button
          variant="link"
          label={t('schedule.appointment.chart')}
          onPress={() =>
            navigation.navigate('PatientChart', {patientId: patient.id})
          }
        />
      }
      header={<PatientBanner patient={patient} />}
      footer={renderActions()}>
      <AppointmentCard appointment={appointment} />
      <AppointmentVisits visits={visits} />
      <DownloadNotice subject="chart" status={downloadStatus} />
      <LastVisitCard
        patientId={patient.id}
        excludedAppointmentId={appointment.id}
      />
      <LatestVitals patient={patient} />
      <ActivePrescriptionsCard patientId={patient.id} />
      {!isFooterWide && scheduledActions && <Card>{scheduledActions}</Card>}
      {isEditingTime && (
        <EditAppointmentSheet
          appointment={appointment}
          field="time"
          onClose={() => setIsEditingTime(false)}
        />
      )}
    </Screen>
  );
}
