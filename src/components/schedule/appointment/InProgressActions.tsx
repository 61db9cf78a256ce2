import type {Appointment, Visit} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../../routes/types';
import {useAction} from '../../../shared/hooks/useAction';
import {useEndVisitActions} from '../../../shared/hooks/visit/useEndVisitActions';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';

type Props = {
  appointment: Appointment;
  patientName: string;
  /** Undefined while a visit started on another phone has not been pulled. */
  openVisit: Visit | undefined;
};

export function InProgressActions({
  appointment,
  patientName,
  openVisit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {completeAppointment} = useEndVisitActions(patientName);
  const complete = useAction(() => completeAppointment(appointment.id));

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('visit.complete.action')}
        onPress={complete.run}
      />
      {openVisit && (
        <Button
          label={t('schedule.appointment.continueVisit')}
          onPress={() => navigation.navigate('Visit', {visitId: openVisit.id})}
        />
      )}
    </ButtonRow>
  );
}
