import type {Patient} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import {useDeletePatient} from '../../shared/hooks/patients/useDeletePatient';
import type {SheetAction} from '../common/ActionSheet';
import {MenuButton} from '../common/MenuButton';

export function ChartMenu({patient}: {patient: Patient}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();

  /** Also closes the deleted patient's appointment, if that led here. */
  function leaveChart(): void {
    if (navigation.getState().routes.some(({name}) => name === 'Patients')) {
      navigation.popTo('Patients');
    } else {
      navigation.popToTop();
    }
  }

  const deletePatient = useDeletePatient(patient, leaveChart);
  const params = {patientId: patient.id};
  const actions: SheetAction[] = [
    {
      label: t('patients.editPatient'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditPatient', params),
    },
    {
      label: t('history.title'),
      icon: FileClock,
      onPress: () => navigation.navigate('PatientHistory', params),
    },
    {
      label: t('patients.deletion.action'),
      icon: Trash,
      isDestructive: true,
      onPress: deletePatient.run,
    },
  ];

  return <MenuButton title={patient.full_name} actions={actions} />;
}
