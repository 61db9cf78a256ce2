import type {Appointment} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppointmentActions} from '../../../shared/hooks/schedule/useAppointmentActions';
import {useAppointmentErrorToast} from '../../../shared/hooks/schedule/useAppointmentErrorToast';
import {useAction} from '../../../shared/hooks/useAction';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';

type Props = {
  appointment: Appointment;
  patientName: string;
  onEditTime: () => void;
};

export function ScheduledActions({
  appointment,
  patientName,
  onEditTime,
}: Props): ReactElement {
  const {t} = useTranslation();
  const actions = useAppointmentActions(appointment.id);
  const showError = useAppointmentErrorToast();
  const changeStatus = useAction(actions.changeStatus, showError);

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('schedule.appointment.editTime')}
        onPress={onEditTime}
      />
      <Button
        variant="secondary"
        label={t('schedule.appointment.markNoShow')}
        onPress={() => changeStatus.run('no_show', patientName)}
      />
      <Button
        variant="danger"
        label={t('common.cancel')}
        onPress={() => changeStatus.run('cancelled', patientName)}
      />
    </ButtonRow>
  );
}
