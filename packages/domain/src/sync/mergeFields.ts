import type {AppointmentStatus, RowByTable, WritableTable} from '../rows';
import {getLaterTimestamp, type Timestamp} from '../time';
import {isListField, type ListField} from './editableFields';
import type {FieldValues, UpdatePayload} from './push';

/** The `updated_at` of the latest write to each field. */
export type FieldTimestamps = Record<string, Timestamp>;

interface FieldMerge {
  /** The merged value of each field that the update affects. */
  values: FieldValues;
  fieldTimestamps: FieldTimestamps;
  lostFields: string[];
}

interface MergeInput {
  table: WritableTable;
  row: FieldValues;
  fieldTimestamps: FieldTimestamps;
  payload: UpdatePayload;
  /** Fields that count as newer than `payload`, whatever their timestamps. */
  newerFields?: string[];
}

interface FieldResolution {
  value: unknown;
  /** Whether the update becomes the field's latest write. */
  isLatest: boolean;
  isLost: boolean;
}

const TIME_RANGE_FIELDS = ['starts_at', 'ends_at'];

function isFinalStatus(status: AppointmentStatus): boolean {
  return status === 'done' || status === 'cancelled';
}

export function listChangedFields(payload: FieldValues): string[] {
  return Object.keys(payload).filter(
    key => key !== 'updated_at' && key !== 'previous_values',
  );
}

/** On a tie the later arrival wins. A field without a timestamp counts as older. */
function isNotOlder(input: MergeInput, field: string): boolean {
  return (
    !input.newerFields?.includes(field) &&
    input.payload.updated_at >= (input.fieldTimestamps[field] ?? '')
  );
}

function resolveValue(
  {row, payload}: MergeInput,
  field: string,
  isLatest: boolean,
): FieldResolution {
  const value = isLatest ? payload[field] : row[field];
  return {value, isLatest, isLost: value !== payload[field]};
}

/** Additions always apply. Removals apply only if the update is not older. */
function resolveList(input: MergeInput, field: ListField): FieldResolution {
  const current = input.row[field] as string[];
  const edited = input.payload[field] as string[];
  const previous = input.payload.previous_values?.[field] ?? current;
  const isLatest = isNotOlder(input, field);

  const remaining = current.filter(
    item => edited.includes(item) || !previous.includes(item),
  );
  const additions = edited.filter(
    item => !previous.includes(item) && !current.includes(item),
  );
  return {
    value: [...(isLatest ? remaining : current), ...additions],
    isLatest,
    isLost: !isLatest && remaining.length < current.length,
  };
}

/** A final status wins over a non-final one, whatever the timestamps. */
function resolveStatus(input: MergeInput): FieldResolution {
  const isCurrentFinal = isFinalStatus(input.row.status as AppointmentStatus);
  const isEditFinal = isFinalStatus(input.payload.status as AppointmentStatus);
  const isLatest =
    isCurrentFinal === isEditFinal ? isNotOlder(input, 'status') : isEditFinal;
  return resolveValue(input, 'status', isLatest);
}

/** The start and the end win or lose together, and move only while scheduled. */
function resolveTimeRange(input: MergeInput, field: string): FieldResolution {
  const {row, payload} = input;
  const isLatest = row.status === 'scheduled' && isNotOlder(input, 'starts_at');
  const isMoved = TIME_RANGE_FIELDS.some(name => payload[name] !== row[name]);
  return {
    ...resolveValue(input, field, isLatest),
    isLost: isMoved && !isLatest,
  };
}

function resolveField(input: MergeInput, field: string): FieldResolution {
  if (isListField(field)) {
    return resolveList(input, field);
  }
  if (input.table === 'appointments' && field === 'status') {
    return resolveStatus(input);
  }
  if (TIME_RANGE_FIELDS.includes(field)) {
    return resolveTimeRange(input, field);
  }
  return resolveValue(input, field, isNotOlder(input, field));
}

/** A patient with an allergy cannot also have "no known allergies". */
export function hasAllergyContradiction(row: FieldValues): boolean {
  return (
    row.no_known_allergies === true && (row.allergies as string[]).length > 0
  );
}

function clearNoKnownAllergies(input: MergeInput, merge: FieldMerge): void {
  if (hasAllergyContradiction({...input.row, ...merge.values})) {
    merge.values.no_known_allergies = false;
    if (input.payload.no_known_allergies === true) {
      merge.lostFields.push('no_known_allergies');
    }
  }
}

/** Resolves each field of an update against the row's current value. */
export function mergeFields(input: MergeInput): FieldMerge {
  const merge: FieldMerge = {
    values: {},
    fieldTimestamps: {...input.fieldTimestamps},
    lostFields: [],
  };
  for (const field of listChangedFields(input.payload)) {
    const {value, isLatest, isLost} = resolveField(input, field);
    merge.values[field] = value;
    if (isLatest) {
      merge.fieldTimestamps[field] = input.payload.updated_at;
    }
    if (isLost) {
      merge.lostFields.push(field);
    }
  }
  if (input.table === 'patients') {
    clearNoKnownAllergies(input, merge);
  }
  return merge;
}

/**
 * Returns `row` as the phone shows it while `payload` is queued. The update
 * counts as the latest write, but hides no added allergy and no final status.
 */
export function applyPendingUpdate<Row extends RowByTable[WritableTable]>(
  table: WritableTable,
  row: Row,
  payload: UpdatePayload,
): Row {
  const {values} = mergeFields({
    table,
    row: {...(row as object)},
    fieldTimestamps: {},
    payload,
  });
  const updatedAt = getLaterTimestamp(row.updated_at, payload.updated_at);
  return {...row, ...values, updated_at: updatedAt};
}
