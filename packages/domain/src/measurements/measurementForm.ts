import {z} from 'zod';
import {
  MEASUREMENT_FIELDS,
  measurementValuesSchema,
  type MeasurementField,
  type MeasurementType,
  type MeasurementValues,
} from '../rows';
import {parseDecimal} from '../text';
import {roundMeasurementValue, toGlucoseMmol, type GlucoseUnit} from './units';

/** Typed text for each field. `glucose_mmol` is typed in `glucose_unit`. */
export type MeasurementFormValues = Record<MeasurementField, string> & {
  type: MeasurementType;
  glucose_unit: GlucoseUnit;
};

type ParsedValues = z.input<typeof measurementValuesSchema>;

function parseTypedValues(
  form: MeasurementFormValues,
  context: z.RefinementCtx,
): ParsedValues {
  const values: ParsedValues = {type: form.type};
  for (const field of MEASUREMENT_FIELDS[form.type]) {
    const value = parseDecimal(form[field]);
    if (value !== null) {
      values[field] =
        field === 'glucose_mmol'
          ? toGlucoseMmol(value, form.glucose_unit)
          : roundMeasurementValue(value);
    } else if (form[field].trim() !== '') {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: 'not_a_number',
      });
    }
  }
  return values;
}

/** Reads the fields of the form's `type` and applies the measurement limits. */
export const measurementFormSchema: z.ZodType<
  MeasurementValues,
  MeasurementFormValues
> = z
  .custom<MeasurementFormValues>()
  .transform(parseTypedValues)
  .pipe(measurementValuesSchema);
