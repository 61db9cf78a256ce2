import {
  FOLLOW_UP_INTERVALS,
  getFollowUpDate,
  suggestFollowUpRange,
  type AppointmentDetails,
  type Visit,
} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useClinic} from '../../shared/hooks/account/useClinic';
import {useCurrentMember} from '../../shared/hooks/account/useCurrentMember';
import {useAppointment} from '../../shared/hooks/schedule/useAppointment';
import {useAppointmentForm} from '../../shared/hooks/schedule/useAppointmentForm';
import {useBookAppointment} from '../../shared/hooks/schedule/useBookAppointment';
import {useClinicians} from '../../shared/hooks/schedule/useClinicians';
import {useToday} from '../../shared/hooks/useToday';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {ChipGroup} from '../common/ChipGroup';
import {ClinicianField} from './form/ClinicianField';
import {TimeFields} from './form/TimeFields';

type Props = {
  visit: Pick<
    Visit,
    'appointment_id' | 'patient_id' | 'staff_id' | 'started_at'
  >;
  onClose: () => void;
};

/** Books the patient of `visit` again, with the same clinician and time of day. */
export function FollowUpSheet({visit, onClose}: Props): ReactElement | null {
  const staffId = useCurrentMember().id;
  const {findClinician} = useClinicians();
  const appointmentQuery = useAppointment(visit.appointment_id);
  if (appointmentQuery.isPending) {
    return null;
  }
  // A nurse can start the visit of a doctor's appointment.
  const clinician = findClinician((appointmentQuery.data ?? visit).staff_id);
  return (
    <FollowUpForm
      visit={visit}
      clinicianId={clinician?.id ?? staffId}
      onClose={onClose}
    />
  );
}

function FollowUpForm({
  visit,
  clinicianId,
  onClose,
}: Props & {clinicianId: string}): ReactElement {
  const {t} = useTranslation();
  const {timezone} = useClinic();
  const today = useToday();
  const bookAppointment = useBookAppointment();
  const initialDetails = {
    ...suggestFollowUpRange(visit.started_at, today, timezone),
    staff_id: clinicianId,
    reason: t('schedule.followUp.title'),
  };
  const {control, isSaving, submitForm} = useAppointmentForm(initialDetails);
  const {field: dateField} = useController({control, name: 'date'});
  const dateOptions = FOLLOW_UP_INTERVALS.map(interval => ({
    value: getFollowUpDate(today, interval),
    label: t(`schedule.followUp.${interval.unit}`, {count: interval.count}),
  }));

  async function saveDetails(details: AppointmentDetails): Promise<void> {
    await bookAppointment(visit.patient_id, details);
    onClose();
  }

  return (
    <BottomSheet
      title={t('schedule.followUp.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('schedule.followUp.submit')}
          isLoading={isSaving}
          onPress={() => submitForm(saveDetails)}
        />
      }>
      <ChipGroup
        label={t('schedule.followUp.interval')}
        options={dateOptions}
        value={dateField.value}
        onChange={dateField.onChange}
      />
      <ClinicianField control={control} />
      <TimeFields control={control} patientId={visit.patient_id} />
    </BottomSheet>
  );
}
