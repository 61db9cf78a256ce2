import type {Patient, Prescription} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {buildPrescriptionHtml} from '../../../services/prescriptions/buildPrescriptionHtml';
import {sharePdf} from '../../../services/prescriptions/sharePdf';
import {useClinic} from '../account/useClinic';
import {useStaffMembers} from '../account/useStaffMembers';
import {usePatientFormatter} from '../patients/usePatientFormatter';
import {useAction, type Action} from '../useAction';
import {useFormatter} from '../useFormatter';
import {useLanguage} from '../useLanguage';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

/** Returns an action that passes a PDF of `prescriptions` to the share sheet. */
export function useSharePrescriptions(
  patient: Patient,
  prescriptions: Prescription[],
): Action<[]> {
  const {t} = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const clinic = useClinic();
  const staffMembers = useStaffMembers();
  const language = useLanguage();
  const formatter = useFormatter();
  const {formatDemographics, formatAllergies} = usePatientFormatter();

  async function sharePrescriptions(): Promise<void> {
    const html = buildPrescriptionHtml(
      {
        clinicName: clinic.name,
        patient,
        patientDetails: formatDemographics(patient),
        allergyText: formatAllergies(patient),
        prescriptions,
        staffMembers,
      },
      {language, t, formatter},
    );
    const fileName = `prescription-${prescriptions[0].start_date}.pdf`;
    await sharePdf(services, html, fileName);
  }

  return useAction(sharePrescriptions, () =>
    showToast(t('prescriptions.pdf.failed'), 'danger'),
  );
}
