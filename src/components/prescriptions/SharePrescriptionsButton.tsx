import type {Patient, Prescription} from '@chartwren/domain';
import Printer from 'lucide-react-native/icons/printer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSharePrescriptions} from '../../shared/hooks/prescriptions/useSharePrescriptions';
import {Button} from '../common/Button';

type Props = {patient: Patient; prescriptions: Prescription[]};

export function SharePrescriptionsButton({
  patient,
  prescriptions,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  // A pharmacy must not receive a stopped or mistaken prescription.
  const printable = prescriptions.filter(
    ({status, entered_in_error}) => status === 'active' && !entered_in_error,
  );
  const share = useSharePrescriptions(patient, printable);
  if (printable.length === 0) {
    return null;
  }
  return (
    <Button
      variant="link"
      icon={Printer}
      label={t('prescriptions.pdf.share')}
      isLoading={share.isRunning}
      onPress={share.run}
    />
  );
}
