import type {Prescription} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import {usePrescriptionActions} from '../../shared/hooks/prescriptions/usePrescriptionActions';
import {usePrescriptionFormatter} from '../../shared/hooks/prescriptions/usePrescriptionFormatter';
import {useAction} from '../../shared/hooks/useAction';
import {ActionSheet, type SheetAction} from '../common/ActionSheet';

type Props = {
  prescription: Prescription;
  canStop: boolean;
  canOpenVisit: boolean;
  onClose: () => void;
};

export function PrescriptionActionSheet({
  prescription,
  canStop,
  canOpenVisit,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const name = usePrescriptionFormatter().formatName(prescription);
  const prescriptionActions = usePrescriptionActions(prescription);
  const stop = useAction(prescriptionActions.stopPrescription);
  const markEnteredInError = useAction(prescriptionActions.markEnteredInError);

  const actions: (SheetAction | false)[] = [
    canOpenVisit && {
      label: t('common.openVisit'),
      icon: Stethoscope,
      onPress: () =>
        navigation.navigate('Visit', {visitId: prescription.visit_id}),
    },
    canStop && {
      label: t('prescriptions.stop.action'),
      icon: CircleStop,
      onPress: stop.run,
    },
    {
      label: t('common.enteredInError'),
      icon: Ban,
      isDestructive: true,
      onPress: markEnteredInError.run,
    },
  ];

  return (
    <ActionSheet
      title={name}
      actions={actions.filter(action => action !== false)}
      onClose={onClose}
    />
  );
}
