import {
  appointmentFormSchema,
  fromAppointmentForm,
  toAppointmentForm,
  type AppointmentDetails,
  type AppointmentFormInput,
  type AppointmentFormOutput,
} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import {useClinic} from '../account/useClinic';
import {useAction} from '../useAction';
import {useAppointmentErrorToast} from './useAppointmentErrorToast';

export type AppointmentFormControl = Control<
  AppointmentFormInput,
  unknown,
  AppointmentFormOutput
>;

type SaveDetails = (details: AppointmentDetails) => Promise<void>;

interface AppointmentForm {
  control: AppointmentFormControl;
  isDirty: boolean;
  isSaving: boolean;
  /** Calls `saveDetails` if the form is valid, and shows its failure. */
  submitForm(saveDetails: SaveDetails): Promise<void>;
}

/** The form state shared by Booking, Follow-up, Edit time and Edit reason. */
export function useAppointmentForm(
  initialDetails: AppointmentDetails,
): AppointmentForm {
  const {timezone} = useClinic();
  const showError = useAppointmentErrorToast();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(appointmentFormSchema),
    defaultValues: toAppointmentForm(initialDetails, timezone),
  });
  const save = useAction(
    (saveDetails: SaveDetails, values: AppointmentFormOutput) =>
      saveDetails(fromAppointmentForm(values, timezone)),
    showError,
  );
  return {
    control,
    isDirty: formState.isDirty,
    isSaving: save.isRunning,
    submitForm: saveDetails =>
      handleSubmit(values => save.run(saveDetails, values))(),
  };
}
