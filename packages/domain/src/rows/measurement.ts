import {z} from 'zod';
import {MEASUREMENT_LIMITS} from '../limits';
import {
  baseRowShape,
  idSchema,
  shortTextSchema,
  timestampSchema,
  type SyncedFields,
} from './fields';

export const measurementTypeSchema = z.enum(['bp', 'weight', 'glucose']);

export type MeasurementType = z.infer<typeof measurementTypeSchema>;
export type MeasurementField = keyof typeof MEASUREMENT_LIMITS;
export type MeasurementValues = {type: MeasurementType} & Record<
  MeasurementField,
  number | null
>;

export const MEASUREMENT_FIELDS: Record<MeasurementType, MeasurementField[]> = {
  bp: ['systolic', 'diastolic', 'pulse'],
  weight: ['weight_kg'],
  glucose: ['glucose_mmol'],
};

const ALL_FIELDS = Object.values(MEASUREMENT_FIELDS).flat();

function createValueSchema(
  field: MeasurementField,
  schema: z.ZodNumber,
): z.ZodDefault<z.ZodNullable<z.ZodNumber>> {
  const {min, max} = MEASUREMENT_LIMITS[field];
  return schema
    .min(min, 'out_of_range')
    .max(max, 'out_of_range')
    .nullable()
    .default(null);
}

const valuesShape = {
  type: measurementTypeSchema,
  systolic: createValueSchema('systolic', z.int('not_an_integer')),
  diastolic: createValueSchema('diastolic', z.int('not_an_integer')),
  pulse: createValueSchema('pulse', z.int('not_an_integer')),
  weight_kg: createValueSchema('weight_kg', z.number('not_a_number')),
  glucose_mmol: createValueSchema('glucose_mmol', z.number('not_a_number')),
};

function checkValues(
  values: MeasurementValues,
  context: z.RefinementCtx,
): void {
  const addIssue = (field: MeasurementField, message: string): void =>
    context.addIssue({code: 'custom', path: [field], message});

  for (const field of ALL_FIELDS) {
    const belongsToType = MEASUREMENT_FIELDS[values.type].includes(field);
    if (belongsToType && values[field] === null && field !== 'pulse') {
      addIssue(field, 'required');
    }
    if (!belongsToType && values[field] !== null) {
      addIssue(field, 'unexpected_value');
    }
  }
  const {systolic, diastolic} = values;
  if (systolic !== null && diastolic !== null && systolic <= diastolic) {
    addIssue('systolic', 'systolic_not_above_diastolic');
  }
}

/** Validates a reading's values, whether typed or sent by a device. */
export const measurementValuesSchema = z
  .object(valuesShape)
  .superRefine(checkValues);

export const measurementSchema = z
  .strictObject({
    ...baseRowShape,
    ...valuesShape,
    patient_id: idSchema,
    visit_id: idSchema.nullable().default(null),
    measured_at: timestampSchema,
    source: z.enum(['device', 'manual']),
    device_name: shortTextSchema.nullable().default(null),
    entered_in_error: z.boolean().default(false),
  })
  .superRefine(checkValues);

export type Measurement = z.infer<typeof measurementSchema> & SyncedFields;
