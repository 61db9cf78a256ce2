import type {Patient} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import {useAction} from '../../shared/hooks/useAction';
import {useEndVisitActions} from '../../shared/hooks/visit/useEndVisitActions';
import type {SheetAction} from '../common/ActionSheet';
import {MenuButton} from '../common/MenuButton';

type Props = {visit: VisitMetadata; patient: Patient};

export function VisitMenu({visit, patient}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const visitActions = useEndVisitActions(patient.full_name);
  const markEnteredInError = useAction(() =>
    visitActions.markEnteredInError(visit.id),
  );

  const actions: SheetAction[] = [
    {
      label: t('common.openChart'),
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
