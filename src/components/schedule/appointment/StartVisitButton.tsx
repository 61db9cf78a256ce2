import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppointmentErrorToast} from '../../../shared/hooks/schedule/useAppointmentErrorToast';
import {useAction} from '../../../shared/hooks/useAction';
import {useStartVisitActions} from '../../../shared/hooks/visit/useStartVisitActions';
import {Button} from '../../common/Button';

type Props = {appointmentId: string};

export function StartVisitButton({appointmentId}: Props): ReactElement {
  const {t} = useTranslation();
  const {startAppointmentVisit} = useStartVisitActions();
  const showError = useAppointmentErrorToast();
  const startVisit = useAction(
    () => startAppointmentVisit(appointmentId),
    showError,
  );
  return (
    <Button
      icon={Play}
      label={t('schedule.appointment.startVisit')}
      isLoading={startVisit.isRunning}
      onPress={startVisit.run}
    />
  );
}
