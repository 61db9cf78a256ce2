import {
  isRenewalOf,
  prescriptionFormSchema,
  type Patient,
  type Prescription,
  type PrescriptionDetails,
  type PrescriptionFormValues,
} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useAction} from '../useAction';
import {useConfirmDiscard} from '../useConfirmDiscard';
import {useDiscardPrompt} from '../useDiscardPrompt';
import {useSavePrescription} from './useSavePrescription';

export type PrescriptionFormApi = UseFormReturn<
  PrescriptionFormValues,
  unknown,
  PrescriptionDetails
>;

interface PrescriptionForm {
  form: PrescriptionFormApi;
  /** The repeated prescription, as long as the form still names its drug. */
  renewed: Prescription | null;
  repeatPrescription: (prescription: Prescription) => Promise<void>;
  /** Validates and saves the form, then closes the screen. */
  submitForm: () => Promise<void>;
}

export function usePrescriptionForm(
  visitId: string,
  patient: Patient,
): PrescriptionForm {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const savePrescription = useSavePrescription(visitId, patient);
  const form = useForm({
    resolver: zodResolver(prescriptionFormSchema),
    defaultValues: {drug: '', dose: '', frequency: '', duration_days: ''},
  });
  const {isDirty} = form.formState;
  const typedDrug = useWatch({control: form.control, name: 'drug'});
  const [repeated, setRepeated] = useState<Prescription | null>(null);
  const renewed =
    repeated && isRenewalOf(typedDrug, repeated) ? repeated : null;
  const markSaved = useDiscardPrompt(isDirty || repeated !== null);

  async function repeatPrescription(prescription: Prescription): Promise<void> {
    if (isDirty && !(await confirmDiscard())) {
      return;
    }
    const {drug, dose, frequency, duration_days} = prescription;
    form.reset({
      drug,
      dose,
      frequency,
      duration_days: String(duration_days ?? ''),
    });
    setRepeated(prescription);
  }

  const save = useAction(async (details: PrescriptionDetails) => {
    if (await savePrescription(details, renewed?.id)) {
      markSaved();
      navigation.goBack();
    }
  });

  return {
    form,
    renewed,
    repeatPrescription,
    submitForm: form.handleSubmit(save.run),
  };
}
