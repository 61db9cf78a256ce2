import {
  MEASUREMENT_FIELDS,
  measurementFormSchema,
  measurementTypeSchema,
  type MeasurementFormValues,
  type MeasurementType,
  type MeasurementValues,
} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, type Control, type UseFormSetFocus} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {usePreferences} from '../account/usePreferences';
import {useAction} from '../useAction';
import {useToast} from '../useToast';

const BLANK_FIELDS = {
  systolic: '',
  diastolic: '',
  pulse: '',
  weight_kg: '',
  glucose_mmol: '',
};

interface Options {
  patientId: string;
  visitId?: string;
  initialType: MeasurementType;
  /** Called after a save that leaves no type with unsaved input. */
  onAllSaved: () => void;
}

interface MeasurementForm {
  control: Control<MeasurementFormValues, unknown, MeasurementValues>;
  hasInput: boolean;
  isSaving: boolean;
  setFocus: UseFormSetFocus<MeasurementFormValues>;
  /** Saves the selected type, then selects the next type that has input. */
  submitForm: () => Promise<void>;
}

function findTypeWithInput(
  form: MeasurementFormValues,
): MeasurementType | undefined {
  return measurementTypeSchema.options.find(type =>
    MEASUREMENT_FIELDS[type].some(field => form[field].trim() !== ''),
  );
}

export function useMeasurementForm({
  patientId,
  visitId,
  initialType,
  onAllSaved,
}: Options): MeasurementForm {
  const {t} = useTranslation();
  const {measurements} = useAccount().repositories;
  const {glucoseUnit} = usePreferences();
  const showToast = useToast();
  const {control, formState, handleSubmit, reset, setFocus, trigger, watch} =
    useForm({
      resolver: zodResolver(measurementFormSchema),
      defaultValues: {
        ...BLANK_FIELDS,
        type: initialType,
        glucose_unit: glucoseUnit,
      },
    });
  const form = watch();

  // The diastolic value and the glucose unit each decide another field's error.
  useEffect(() => {
    if (formState.isSubmitted) {
      trigger();
    }
  }, [form.diastolic, form.glucose_unit, formState.isSubmitted, trigger]);

  function showRemainingInput(): void {
    const remaining = {...form};
    for (const field of MEASUREMENT_FIELDS[form.type]) {
      remaining[field] = '';
    }
    const nextType = findTypeWithInput(remaining);
    if (nextType) {
      reset({...remaining, type: nextType});
    } else {
      onAllSaved();
    }
  }

  const save = useAction(async (values: MeasurementValues) => {
    await measurements.createManual({
      ...values,
      patient_id: patientId,
      visit_id: visitId ?? null,
    });
    showToast(t('measurements.form.saved'));
    showRemainingInput();
  });

  return {
    control,
    hasInput: findTypeWithInput(form) !== undefined,
    isSaving: save.isRunning,
    setFocus,
    submitForm: handleSubmit(save.run),
  };
}
