import type {Patient} from '@chartwren/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PatientDetailsFormScreen} from '../../components/patients/PatientDetailsFormScreen';
import {PatientLoader} from '../../components/patients/PatientLoader';
import type {AppScreenProps} from '../../routes/types';
import {usePatientForm} from '../../shared/hooks/patients/usePatientForm';
import {useUpdatePatient} from '../../shared/hooks/patients/useUpdatePatient';

type FormProps = {patient: Patient; onSaved: () => void};

function EditPatientForm({patient, onSaved}: FormProps): ReactElement {
  const {t} = useTranslation();
  // A sync can change `patient`. Edits are relative to the row first shown.
  const [initialPatient] = useState(patient);
  const form = usePatientForm(initialPatient);

  const save = useUpdatePatient(initialPatient, () => {
    form.markSaved();
    onSaved();
  });

  return (
    <PatientDetailsFormScreen
      title={t('patients.editPatient')}
      form={form}
      save={save}
    />
  );
}

export function EditPatientScreen({
  navigation,
  route,
}: AppScreenProps<'EditPatient'>): ReactElement {
  const {t} = useTranslation();
  return (
    <PatientLoader
      patientId={route.params.patientId}
      title={t('patients.editPatient')}>
      {patient => (
        <EditPatientForm patient={patient} onSaved={navigation.goBack} />
      )}
    </PatientLoader>
  );
}
