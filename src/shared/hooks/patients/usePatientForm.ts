import {
  createPatientFormSchema,
  toPatientFormValues,
  type PatientDetails,
  type PatientFormValues,
} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {
  useForm,
  type Control,
  type UseFormHandleSubmit,
  type UseFormSetFocus,
} from 'react-hook-form';
import {useDiscardPrompt} from '../useDiscardPrompt';
import {useToday} from '../useToday';

export type PatientFormControl = Control<
  PatientFormValues,
  unknown,
  PatientDetails
>;

export interface PatientForm {
  control: PatientFormControl;
  handleSubmit: UseFormHandleSubmit<PatientFormValues, PatientDetails>;
  setFocus: UseFormSetFocus<PatientFormValues>;
  /** Lets the screen close without the discard prompt. */
  markSaved: () => void;
}

export function usePatientForm(
  initialDetails: Partial<PatientDetails>,
): PatientForm {
  const today = useToday();
  const resolver = useMemo(
    () => zodResolver(createPatientFormSchema(today)),
    [today],
  );
  const {control, handleSubmit, setFocus, formState} = useForm({
    resolver,
    defaultValues: toPatientFormValues(initialDetails),
  });
  const markSaved = useDiscardPrompt(formState.isDirty);
  return {control, handleSubmit, setFocus, markSaved};
}
