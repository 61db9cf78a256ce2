import type {Patient} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {useAction, type Action} from '../useAction';
import {useConfirm} from '../useConfirm';
import {useFormatter} from '../useFormatter';
import {useToast} from '../useToast';

/** Deletes `patient` after a confirmation, or says why that is not possible. */
export function useDeletePatient(
  patient: Patient,
  onDeleted: () => void,
): Action<[]> {
  const {t} = useTranslation();
  const {repositories} = useAccount();
  const {isolateText} = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();

  return useAction(async () => {
    const blocker = await repositories.patients.findDeletionBlocker(patient.id);
    if (blocker !== null) {
      showToast(t(`patients.deletion.${blocker}`), 'danger');
      return;
    }
    const isConfirmed = await confirm({
      title: t('patients.deletion.title', {
        name: isolateText(patient.full_name),
      }),
      message: t('patients.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await repositories.patients.delete(patient.id);
      showToast(t('patients.deletion.deleted'));
      onDeleted();
    }
  });
}
