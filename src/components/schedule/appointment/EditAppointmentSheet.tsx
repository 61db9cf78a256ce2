import type {Appointment, AppointmentDetails} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppointmentActions} from '../../../shared/hooks/schedule/useAppointmentActions';
import {useAppointmentForm} from '../../../shared/hooks/schedule/useAppointmentForm';
import {BottomSheet} from '../../common/BottomSheet';
import {Button} from '../../common/Button';
import {ReasonField} from '../form/ReasonField';
import {TimeFields} from '../form/TimeFields';

type Props = {
  appointment: Appointment;
  field: 'time' | 'reason';
  onClose: () => void;
};

export function EditAppointmentSheet({
  appointment,
  field,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {rescheduleAppointment, updateReason} = useAppointmentActions(
    appointment.id,
  );
  const {control, isDirty, isSaving, submitForm} =
    useAppointmentForm(appointment);
  const isTime = field === 'time';

  async function saveDetails(details: AppointmentDetails): Promise<void> {
    // An untouched form must not undo an edit that was synced while it was open.
    if (isDirty) {
      await (isTime
        ? rescheduleAppointment(details)
        : updateReason(details.reason));
    }
    onClose();
  }

  return (
    <BottomSheet
      title={t(`schedule.appointment.${isTime ? 'editTime' : 'editReason'}`)}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={() => submitForm(saveDetails)}
        />
      }>
      {isTime ? (
        <TimeFields
          control={control}
          patientId={appointment.patient_id}
          appointmentId={appointment.id}
        />
      ) : (
        <ReasonField control={control} autoFocus />
      )}
    </BottomSheet>
  );
}
