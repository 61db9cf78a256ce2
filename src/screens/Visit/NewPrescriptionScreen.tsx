import {isPrescriptionActive, type Patient} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Notice} from '../../components/common/Notice';
import {PatientBannerScreen} from '../../components/patients/PatientBannerScreen';
import {PrescriptionFields} from '../../components/prescriptions/PrescriptionFields';
import {RepeatOptions} from '../../components/prescriptions/RepeatOptions';
import {ChartDownloadNotice} from '../../components/sync/ChartDownloadNotice';
import {VisitLoader} from '../../components/visit/VisitLoader';
import type {AppScreenProps} from '../../routes/types';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import {usePrescriptionForm} from '../../shared/hooks/prescriptions/usePrescriptionForm';
import {useToday} from '../../shared/hooks/useToday';

type FormProps = {visit: VisitMetadata; patient: Patient};

export function NewPrescriptionScreen({
  route,
}: AppScreenProps<'NewPrescription'>): ReactElement {
  const {t} = useTranslation();
  return (
    <VisitLoader
      visitId={route.params.visitId}
      title={t('prescriptions.form.title')}>
      {(visit, patient) => <PrescriptionForm visit={visit} patient={patient} />}
    </VisitLoader>
  );
}

function PrescriptionForm({visit, patient}: FormProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {form, renewed, repeatPrescription, submitForm} = usePrescriptionForm(
    visit.id,
    patient,
  );

  return (
    <PatientBannerScreen
      title={t('prescriptions.form.title')}
      patient={patient}
      footer={
        visit.entered_in_error ? (
          <Notice
            tone="danger"
            message={t('prescriptions.form.visitInError')}
          />
        ) : (
          <Button label={t('prescriptions.form.save')} onPress={submitForm} />
        )
      }>
      <ChartDownloadNotice patientId={patient.id} />
      <RepeatOptions
        visit={visit}
        selectedId={renewed?.id}
        onSelect={repeatPrescription}
      />
      {renewed && isPrescriptionActive(renewed, today) && (
        <Notice message={t('prescriptions.form.renewal')} />
      )}
      <PrescriptionFields form={form} />
      <AppText variant="caption" color="textSecondary">
        {t('prescriptions.nameMatch.limits')}
      </AppText>
    </PatientBannerScreen>
  );
}
