import {useTranslation} from 'react-i18next';
import {AppointmentStatusError} from '../../../services/database/repositories/AppointmentRepository';
import {useErrorToast} from '../useErrorToast';
import {useToast} from '../useToast';

/** Like `useErrorToast`, but also explains an `AppointmentStatusError`. */
export function useAppointmentErrorToast(): (error: unknown) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  return error =>
    error instanceof AppointmentStatusError
      ? showToast(t('schedule.appointment.statusChanged'), 'danger')
      : showError(error);
}
