import {
  findMatchingAllergies,
  findMatchingPrescriptions,
  type Patient,
  type Prescription,
  type PrescriptionDetails,
} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {useConfirm} from '../useConfirm';
import {useFormatter} from '../useFormatter';
import {useToday} from '../useToday';
import {usePrescriptionFormatter} from './usePrescriptionFormatter';

/** Resolves false if the member declines a name match's confirmation. */
type SavePrescription = (
  details: PrescriptionDetails,
  renewedId?: string,
) => Promise<boolean>;

export function useSavePrescription(
  visitId: string,
  patient: Patient,
): SavePrescription {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const today = useToday();
  const {formatList, isolateText} = useFormatter();
  const {formatName} = usePrescriptionFormatter();
  const {prescriptions} = useAccount().repositories;

  function confirmMatches(
    allergies: string[],
    duplicates: Prescription[],
  ): Promise<boolean> {
    const name = isolateText(patient.full_name);
    const hasAllergy = allergies.length > 0;
    const paragraphs = [
      hasAllergy &&
        t('prescriptions.nameMatch.allergy', {
          name,
          allergies: formatList(allergies),
        }),
      duplicates.length > 0 &&
        t('prescriptions.nameMatch.duplicate', {
          name,
          prescriptions: formatList(duplicates.map(formatName)),
        }),
    ];
    return confirm({
      title: t(
        hasAllergy
          ? 'prescriptions.nameMatch.allergyTitle'
          : 'prescriptions.nameMatch.duplicateTitle',
      ),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('prescriptions.nameMatch.confirm'),
      cancelLabel: t('common.discardPrompt.keepEditing'),
      isDestructive: hasAllergy,
    });
  }

  return async function savePrescription(details, renewedId) {
    const existing = await prescriptions.listByPatient(patient.id);
    const others = existing.filter(({id}) => id !== renewedId);
    const duplicates = findMatchingPrescriptions(details.drug, others, today);
    const allergies = findMatchingAllergies(details.drug, patient.allergies);
    const hasMatch = allergies.length > 0 || duplicates.length > 0;
    if (hasMatch && !(await confirmMatches(allergies, duplicates))) {
      return false;
    }
    await prescriptions.create(
      {...details, visit_id: visitId, start_date: today},
      renewedId,
    );
    return true;
  };
}
