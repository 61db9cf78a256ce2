import type {Patient} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DuplicatePatientsSheet} from '../../components/patients/DuplicatePatientsSheet';
import {PatientDetailsFormScreen} from '../../components/patients/PatientDetailsFormScreen';
import type {AppScreenProps} from '../../routes/types';
import {useCreatePatient} from '../../shared/hooks/patients/useCreatePatient';
import {usePatientForm} from '../../shared/hooks/patients/usePatientForm';

export function NewPatientScreen({
  navigation,
  route,
}: AppScreenProps<'NewPatient'>): ReactElement {
  const {t} = useTranslation();
  const {initialName, returnToBooking} = route.params ?? {};
  const form = usePatientForm({full_name: initialName});
  const {save, saveIgnoringDuplicates, duplicates, clearDuplicates} =
    useCreatePatient(continueWithPatient);

  function continueWithPatient({id: patientId}: Patient): void {
    form.markSaved();
    if (returnToBooking) {
      navigation.popTo('Booking', {patientId}, {merge: true});
    } else {
      navigation.replace('PatientChart', {patientId});
    }
  }

  return (
    <PatientDetailsFormScreen
      title={t('patients.newPatient')}
      form={form}
      save={save}
      autoFocus>
      {duplicates.length > 0 && (
        <DuplicatePatientsSheet
          patients={duplicates}
          onOpenChart={({id}) =>
            navigation.navigate('PatientChart', {patientId: id})
          }
          onBook={returnToBooking ? continueWithPatient : undefined}
          onSaveAnyway={form.handleSubmit(saveIgnoringDuplicates.run)}
          onClose={clearDuplicates}
        />
      )}
    </PatientDetailsFormScreen>
  );
}
