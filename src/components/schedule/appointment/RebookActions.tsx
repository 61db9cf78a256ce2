import type {Appointment} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../../routes/types';
import {useAction} from '../../../shared/hooks/useAction';
import {useStartVisitActions} from '../../../shared/hooks/visit/useStartVisitActions';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';

type Props = {appointment: Appointment};

/** The actions of an appointment that is done, cancelled or a no-show. */
export function RebookActions({appointment}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {startWalkInVisit} = useStartVisitActions();
  const {patient_id: patientId, staff_id: staffId, reason} = appointment;
  const startWalkIn = useAction(() => startWalkInVisit(patientId, reason));
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('schedule.appointment.bookAgain')}
        onPress={() =>
          navigation.navigate('Booking', {patientId, staffId, reason})
        }
      />
      {appointment.status !== 'done' && (
        <Button
          label={t('schedule.seeNow')}
          isLoading={startWalkIn.isRunning}
          onPress={startWalkIn.run}
        />
      )}
    </ButtonRow>
  );
}
