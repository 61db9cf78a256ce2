import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {useConfirm} from '../useConfirm';
import {useFormatter} from '../useFormatter';

/** Each function asks for confirmation first. */
interface EndVisitActions {
  /** Resolves false if the user declines. */
  completeVisit(visitId: string): Promise<boolean>;
  completeAppointment(appointmentId: string): Promise<void>;
  markEnteredInError(visitId: string): Promise<void>;
}

export function useEndVisitActions(patientName: string): EndVisitActions {
  const {t} = useTranslation();
  const {visits} = useAccount().repositories;
  const confirm = useConfirm();
  const name = useFormatter().isolateText(patientName);

  function confirmCompletion(): Promise<boolean> {
    return confirm({
      title: t('visit.complete.title', {name}),
      message: t('visit.complete.message'),
      confirmLabel: t('visit.complete.confirm'),
    });
  }

  async function completeVisit(visitId: string): Promise<boolean> {
    const isConfirmed = await confirmCompletion();
    if (isConfirmed) {
      await visits.complete(visitId);
    }
    return isConfirmed;
  }

  async function completeAppointment(appointmentId: string): Promise<void> {
    if (await confirmCompletion()) {
      await visits.completeAppointment(appointmentId);
    }
  }

  async function markEnteredInError(visitId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visit.enteredInError.title', {name}),
      message: t('visit.enteredInError.message'),
      confirmLabel: t('visit.enteredInError.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await visits.markEnteredInError(visitId);
    }
  }

  return {completeVisit, completeAppointment, markEnteredInError};
}
