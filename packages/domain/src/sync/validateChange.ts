import {z} from 'zod';
import {
  ROW_SCHEMAS,
  textListSchema,
  timestampSchema,
  WRITABLE_TABLES,
  type WritableTable,
} from '../rows';
import {isEditableField} from './editableFields';
import {filterFields, isEqualValue, pickFields} from './fieldValues';
import {hasAllergyContradiction, listChangedFields} from './mergeFields';
import {
  changeSchema,
  type Change,
  type FieldValues,
  type PushErrorReason,
  type UnvalidatedChange,
  type UpdatePayload,
} from './push';
import {REFERENCED_TABLES, type PushState, type StoredRow} from './pushState';

/** Rejects one change. The rest of its batch still applies. */
export class ChangeError extends Error {
  readonly reason: PushErrorReason;
  readonly field: string;

  constructor(reason: PushErrorReason, field: string, problem: string) {
    super(`${field}: ${problem}`);
    this.reason = reason;
    this.field = field;
  }
}

/** The server sets these columns, or they exist only on the phone. */
const IGNORED_FIELDS = new Set([
  'synced_at',
  'field_updated_at',
  'created_by',
  'storage_path',
  'upload_state',
  'local_path',
]);

/** A compiled schema parses faster. Laziness keeps compilation out of app start. */
function compileLazily<Values>(schema: z.ZodType<Values>): z.ZodType<Values> {
  return z.lazy(() => z.compile(schema));
}

const compiledChangeSchema = compileLazily(changeSchema);

const COMPILED_ROW_SCHEMAS = Object.fromEntries(
  WRITABLE_TABLES.map(table => [
    table,
    compileLazily<UpdatePayload>(ROW_SCHEMAS[table]),
  ]),
) as Record<WritableTable, z.ZodType<UpdatePayload>>;

export const listsSchema = z.object({
  allergies: textListSchema.optional(),
  conditions: textListSchema.optional(),
});

export const updateMetadataSchema = z.object({
  updated_at: timestampSchema,
  previous_values: listsSchema.optional(),
});

export const restoreMetadataSchema = z.object({
  updated_at: timestampSchema,
  synced_at: timestampSchema.nullish(),
});

export function parseChange(change: UnvalidatedChange): Change {
  const result = compiledChangeSchema.safeParse(change);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new ChangeError('invalid_change', String(path[0]), message);
  }
  return result.data;
}

export function parseValues<Values>(
  schema: z.ZodType<Values>,
  values: unknown,
): Values {
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw issue.code === 'unrecognized_keys'
    ? new ChangeError('unknown_field', issue.keys[0], 'is not a column')
    : new ChangeError('invalid_value', String(issue.path[0]), issue.message);
}

function omitIgnoredFields(values: FieldValues): FieldValues {
  return filterFields(values, field => !IGNORED_FIELDS.has(field));
}

/** Validates a payload that holds a whole row, and fills in its defaults. */
export function parseRowPayload(
  change: Change,
  clinicId: string,
): UpdatePayload {
  const values = parseValues(COMPILED_ROW_SCHEMAS[change.table], {
    clinic_id: clinicId,
    updated_at: change.created_at,
    ...omitIgnoredFields(change.payload),
  });
  if (values.id !== change.row_id) {
    throw new ChangeError('invalid_change', 'id', 'differs from row_id');
  }
  if (values.clinic_id !== clinicId) {
    throw new ChangeError('wrong_clinic', 'clinic_id', 'is another clinic');
  }
  return hasAllergyContradiction(values)
    ? {...values, no_known_allergies: false}
    : values;
}

/** Validates an update by checking the row that it would produce. */
export function parseUpdatePayload(
  table: WritableTable,
  row: StoredRow,
  payload: FieldValues,
): UpdatePayload {
  const metadata = parseValues(updateMetadataSchema, payload);
  const changedFields = listChangedFields(omitIgnoredFields(payload));
  const updatedRow = parseValues(COMPILED_ROW_SCHEMAS[table], {
    ...omitIgnoredFields(row),
    ...pickFields(payload, changedFields),
  });
  const values = pickFields(updatedRow, changedFields);

  const immutableField = changedFields.find(
    field =>
      !isEditableField(table, field) &&
      !isEqualValue(values[field], row[field]),
  );
  if (immutableField !== undefined) {
    throw new ChangeError('immutable_field', immutableField, 'cannot change');
  }

  const movesAppointment = 'starts_at' in values || 'ends_at' in values;
  return {
    ...(movesAppointment && {starts_at: row.starts_at, ends_at: row.ends_at}),
    ...filterFields(values, field => isEditableField(table, field)),
    ...metadata,
  };
}

/** Checks that each reference in `values` is to a row of this clinic and patient. */
export function checkReferences(
  state: PushState,
  values: FieldValues,
  patientId: unknown,
): void {
  if (
    typeof values.staff_id === 'string' &&
    !state.staffIds.has(values.staff_id)
  ) {
    throw new ChangeError('reference_not_found', 'staff_id', 'does not exist');
  }
  for (const [field, table] of Object.entries(REFERENCED_TABLES)) {
    const id = values[field];
    if (typeof id !== 'string') {
      continue;
    }
    const parent = state.rows[table].get(id);
    if (!parent) {
      throw new ChangeError('reference_not_found', field, 'does not exist');
    }
    if (table !== 'patients' && parent.patient_id !== patientId) {
      throw new ChangeError('patient_mismatch', field, 'is of another patient');
    }
  }
}
