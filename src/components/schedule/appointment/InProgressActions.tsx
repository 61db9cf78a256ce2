import type {Appointment, Visit} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../../routes/types';
import {useAccount} from '../../../shared/hooks/account/useAccount';
import {useAction} from '../../../shared/hooks/useAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatter} from '../../../shared/hooks/useFormatter';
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
  const {visits} = useAccount().repositories;
  const name = useFormatter().isolateText(patientName);
  const confirm = useConfirm();

  const complete = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('visit.complete.title', {name}),
      message: t('visit.complete.message'),
      confirmLabel: t('visit.complete.confirm'),
    });
    if (isConfirmed) {
      await visits.completeAppointment(appointment.id);
    }
  });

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
