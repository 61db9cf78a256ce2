import type {Patient, PatientDetails} from '@chartwren/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DuplicatePatientsSheet} from '../../components/patients/DuplicatePatientsSheet';
import {PatientDetailsFormScreen} from '../../components/patients/PatientDetailsFormScreen';
import type {AppScreenProps} from '../../routes/types';
import {useAccount} from '../../shared/hooks/account/useAccount';
import {usePatientForm} from '../../shared/hooks/patients/usePatientForm';
import {useAction} from '../../shared/hooks/useAction';

export function NewPatientScreen({
  navigation,
  route,
}: AppScreenProps<'NewPatient'>): ReactElement {
  const {t} = useTranslation();
  const {repositories} = useAccount();
  const {initialName, returnToBooking} = route.params ?? {};
  const form = usePatientForm({full_name: initialName});
  const [duplicates, setDuplicates] = useState<Patient[]>([]);

  function continueWithPatient({id: patientId}: Patient): void {
    form.markSaved();
    if (returnToBooking) {
      navigation.popTo('Booking', {patientId}, {merge: true});
    } else {
      navigation.replace('PatientChart', {patientId});
    }
  }

  async function createPatient(details: PatientDetails): Promise<void> {
    continueWithPatient(await repositories.patients.create(details));
  }

  const saveAnyway = useAction(createPatient);
  const save = useAction(async (details: PatientDetails) => {
    const similarPatients = await repositories.patients.listPossibleDuplicates(
      details,
    );
    if (similarPatients.length > 0) {
      setDuplicates(similarPatients);
    } else {
      await createPatient(details);
    }
  });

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
          onSaveAnyway={form.handleSubmit(saveAnyway.run)}
          onClose={() => setDuplicates([])}
        />
      )}
    </PatientDetailsFormScreen>
  );
}
