import type {Prescription} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import {useAccount} from '../../shared/hooks/account/useAccount';
import {usePrescriptionFormatter} from '../../shared/hooks/prescriptions/usePrescriptionFormatter';
import {useAction} from '../../shared/hooks/useAction';
import {useConfirm} from '../../shared/hooks/useConfirm';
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
  const confirm = useConfirm();
  const {prescriptions} = useAccount().repositories;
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

  const stop = useAction(async () => {
    if (await confirmChange('stop')) {
      await prescriptions.stop(prescription.id);
    }
  });

  const markEnteredInError = useAction(async () => {
    if (await confirmChange('enteredInError')) {
      await prescriptions.markEnteredInError(prescription.id);
    }
  });

  const actions: (SheetAction | false)[] = [
    canOpenVisit && {
      label: t('prescriptions.openVisit'),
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
