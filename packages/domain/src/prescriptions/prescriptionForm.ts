import {z} from 'zod';
import {prescriptionSchema} from '../rows';
import {parseInteger} from '../text';

const {drug, dose, frequency, duration_days} = prescriptionSchema.shape;
const trimmedTextSchema = z.string().trim();

/** An empty `text` is an ongoing prescription. NaN fails the row's own schema. */
function parseDayCount(text: string): number | null | undefined {
  return text === '' ? null : parseInteger(text) ?? NaN;
}

/** Converts the typed fields of a prescription to the row's values. */
export const prescriptionFormSchema = z.object({
  drug: trimmedTextSchema.pipe(drug),
  dose: trimmedTextSchema.pipe(dose),
  frequency: trimmedTextSchema.pipe(frequency),
  duration_days: trimmedTextSchema.transform(parseDayCount).pipe(duration_days),
});

export type PrescriptionFormValues = z.input<typeof prescriptionFormSchema>;
export type PrescriptionDetails = z.output<typeof prescriptionFormSchema>;
