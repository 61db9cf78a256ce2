import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentFormControl} from '../../../shared/hooks/schedule/useAppointmentForm';
import {FormTextField} from '../../common/FormTextField';

type Props = {control: AppointmentFormControl; autoFocus?: boolean};

export function ReasonField({control, autoFocus}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      control={control}
      name="reason"
      label={t('schedule.form.reason')}
      placeholder={t('schedule.form.optional')}
      autoFocus={autoFocus}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
