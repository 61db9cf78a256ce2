import type {AppointmentDetails} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppScreenProps} from '../../../routes/types';
import {useBookingForm} from '../../../shared/hooks/schedule/useBookingForm';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
import {Card} from '../../common/Card';
import {PatientBannerScreen} from '../../patients/PatientBannerScreen';
import {PatientLoader} from '../../patients/PatientLoader';
import {PatientSearchScreen} from '../../patients/PatientSearchScreen';
import {ClinicianField} from './ClinicianField';
import {ReasonField} from './ReasonField';
import {TimeFields} from './TimeFields';

type Props = {
  initialDetails: AppointmentDetails;
  patientId: string | undefined;
  hasWalkInButton: boolean;
};

/** Asks for the patient, then the details, which survive a change of patient. */
export function BookingForm({
  initialDetails,
  patientId,
  hasWalkInButton,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppScreenProps<'Booking'>['navigation']>();
  const {control, isSaving, submitBooking, submitWalkIn} = useBookingForm(
    initialDetails,
    patientId,
  );
  const title = t('schedule.booking.title');

  if (patientId === undefined) {
    return (
      <PatientSearchScreen
        title={title}
        onSelect={({id}) => navigation.setParams({patientId: id})}
        onNewPatient={initialName =>
          navigation.navigate('NewPatient', {
            initialName,
            returnToBooking: true,
          })
        }
      />
    );
  }

  const changePatientButton = (
    <Button
      variant="link"
      label={t('schedule.booking.changePatient')}
      onPress={() => navigation.setParams({patientId: undefined})}
    />
  );
  const footer = (
    <ButtonRow>
      {hasWalkInButton && (
        <Button
          variant="secondary"
          label={t('schedule.seeNow')}
          onPress={() => submitWalkIn(patientId)}
        />
      )}
      <Button
        label={t('schedule.booking.submit')}
        isLoading={isSaving}
        onPress={() => submitBooking(patientId)}
      />
    </ButtonRow>
  );
  return (
    <PatientLoader patientId={patientId} title={title}>
      {patient => (
        <PatientBannerScreen
          title={title}
          actions={changePatientButton}
          patient={patient}
          footer={footer}>
          <Card>
            <ClinicianField control={control} />
            <TimeFields control={control} patientId={patientId} />
            <ReasonField control={control} />
          </Card>
        </PatientBannerScreen>
      )}
    </PatientLoader>
  );
}
