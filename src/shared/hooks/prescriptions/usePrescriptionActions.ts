import type {Prescription} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {useConfirm} from '../useConfirm';
import {usePrescriptionFormatter} from './usePrescriptionFormatter';

/** Each function asks for confirmation first. */
interface PrescriptionActions {
  stopPrescription(): Promise<void>;
  markEnteredInError(): Promise<void>;
}

export function usePrescriptionActions(
  prescription: Prescription,
): PrescriptionActions {
  const {t} = useTranslation();
  const {prescriptions} = useAccount().repositories;
  const confirm = useConfirm();
  const name = usePrescriptionFormatter().formatName(prescription);

  function confirmChange(change: 'stop' | 'enteredInError'): Promise<boolean> {
    const revertsRenewal =
      change === 'enteredInError' &&
      prescription.status === 'active' &&
      prescription.prior_prescription_id !== null;
    const paragraphs = [
      t(`prescriptions.${change}.message`),
      revertsRenewal && t('prescriptions.enteredInError.renewal'),
    ];
    return confirm({
      title: t(`prescriptions.${change}.title`, {prescription: name}),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t(`prescriptions.${change}.confirm`),
      isDestructive: true,
    });
  }

  async function stopPrescription(): Promise<void> {
    if (await confirmChange('stop')) {
      await prescriptions.stop(prescription.id);
    }
  }

  async function markEnteredInError(): Promise<void> {
    if (await confirmChange('enteredInError')) {
      await prescriptions.markEnteredInError(prescription.id);
    }
  }

  return {stopPrescription, markEnteredInError};
}
