import type {Patient} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import {useAccount} from '../../shared/hooks/account/useAccount';
import {useAction} from '../../shared/hooks/useAction';
import {useConfirm} from '../../shared/hooks/useConfirm';
import {useFormatter} from '../../shared/hooks/useFormatter';
import type {SheetAction} from '../common/ActionSheet';
import {MenuButton} from '../common/MenuButton';

type Props = {visit: VisitMetadata; patient: Patient};

export function VisitMenu({visit, patient}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const confirm = useConfirm();
  const {isolateText} = useFormatter();
  const {visits} = useAccount().repositories;

  const markEnteredInError = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('visit.enteredInError.title', {
        name: isolateText(patient.full_name),
      }),
      message: t('visit.enteredInError.message'),
      confirmLabel: t('visit.enteredInError.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await visits.markEnteredInError(visit.id);
    }
  });

  const actions: SheetAction[] = [
    {
      label: t('visit.openChart'),
      icon: ClipboardList,
      onPress: () =>
        navigation.navigate('PatientChart', {patientId: patient.id}),
    },
  ];
  if (!visit.entered_in_error) {
    actions.push({
      label: t('common.enteredInError'),
      icon: Ban,
      isDestructive: true,
      onPress: markEnteredInError.run,
    });
  }

  return <MenuButton title={t('visit.title')} actions={actions} />;
}
