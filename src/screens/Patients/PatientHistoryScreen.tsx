import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/common/Screen';
import {HistoryList} from '../../components/patients/HistoryList';
import {PatientBanner} from '../../components/patients/PatientBanner';
import {PatientLoader} from '../../components/patients/PatientLoader';
import type {AppScreenProps} from '../../routes/types';

export function PatientHistoryScreen({
  route,
}: AppScreenProps<'PatientHistory'>): ReactElement {
  const {t} = useTranslation();
  const title = t('history.title');
  return (
    <PatientLoader patientId={route.params.patientId} title={title}>
      {patient => (
        <Screen
          title={title}
          isScrollable={false}
          header={<PatientBanner patient={patient} />}>
          <HistoryList patientId={patient.id} />
        </Screen>
      )}
    </PatientLoader>
  );
}
