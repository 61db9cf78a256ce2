import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/common/Screen';
import {PatientSearchList} from '../../components/patients/PatientSearchList';
import type {AppScreenProps} from '../../routes/types';

export function PatientsScreen({
  navigation,
}: AppScreenProps<'Patients'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('patients.title')} isScrollable={false}>
      <PatientSearchList
        autoFocus
        onSelect={({id}) =>
          navigation.navigate('PatientChart', {patientId: id})
        }
        onNewPatient={initialName =>
          navigation.navigate('NewPatient', {initialName})
        }
      />
    </Screen>
  );
}
