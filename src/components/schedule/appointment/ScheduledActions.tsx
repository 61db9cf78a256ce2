import type {Appointment} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../../shared/hooks/account/useAccount';
import {useAppointmentErrorToast} from '../../../shared/hooks/schedule/useAppointmentErrorToast';
import {useAction} from '../../../shared/hooks/useAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatter} from '../../../shared/hooks/useFormatter';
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
  const {appointments} = useAccount().repositories;
  const name = useFormatter().isolateText(patientName);
  const confirm = useConfirm();
  const showError = useAppointmentErrorToast();

  const changeStatus = useAction(async (status: 'cancelled' | 'no_show') => {
    const isConfirmed = await confirm({
      title: t(`schedule.confirmStatus.${status}.title`, {name}),
      message: t(`schedule.confirmStatus.${status}.message`),
      confirmLabel: t(`schedule.confirmStatus.${status}.confirm`),
      cancelLabel: t('schedule.confirmStatus.keepScheduled'),
      isDestructive: status === 'cancelled',
    });
    if (isConfirmed) {
      await appointments.changeStatus(appointment.id, status);
    }
  }, showError);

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
        onPress={() => changeStatus.run('no_show')}
      />
      <Button
        variant="danger"
        label={t('common.cancel')}
        onPress={() => changeStatus.run('cancelled')}
      />
    </ButtonRow>
  );
}
