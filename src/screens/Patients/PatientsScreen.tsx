import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PatientSearchScreen} from '../../components/patients/PatientSearchScreen';
import type {AppScreenProps} from '../../routes/types';

export function PatientsScreen({
  navigation,
}: AppScreenProps<'Patients'>): ReactElement {
  const {t} = useTranslation();
  return (
    <PatientSearchScreen
      title={t('patients.title')}
      onSelect={({id}) => navigation.navigate('PatientChart', {patientId: id})}
      onNewPatient={initialName =>
        navigation.navigate('NewPatient', {initialName})
      }
    />
  );
}
