import type {Patient} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileClock from 'lucide-react-native/icons/file-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import {useDeletePatient} from '../../shared/hooks/patients/useDeletePatient';
import {ActionSheet, type SheetAction} from '../common/ActionSheet';
import {IconButton} from '../common/IconButton';

export function ChartMenu({patient}: {patient: Patient}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const [isOpen, setIsOpen] = useState(false);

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

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={patient.full_name}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
