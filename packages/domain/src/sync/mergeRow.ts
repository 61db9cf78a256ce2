import type {WritableTable} from '../rows';
import {getLaterTimestamp, type Timestamp} from '../time';
import {EDITABLE_FIELDS} from './editableFields';
import {filterFields, isEqualValue, pickFields} from './fieldValues';
import {mergeFields, type FieldTimestamps} from './mergeFields';
import type {FieldValues, UpdatePayload} from './push';
import type {StoredRow} from './pushState';

/** The effect of one valid change on its row. */
export interface Resolution {
  row: StoredRow;
  updatedAt: Timestamp;
  newValues: FieldValues;
  replacedValues: FieldValues;
  lostValues: FieldValues;
}

function getFieldTimestamps(
  table: WritableTable,
  row: StoredRow,
): FieldTimestamps {
  const isNeverUpdated = Object.keys(row.field_updated_at).length === 0;
  return isNeverUpdated
    ? Object.fromEntries(
        EDITABLE_FIELDS[table].map(field => [field, row.updated_at]),
      )
    : row.field_updated_at;
}

export function mergeIntoRow(
  table: WritableTable,
  row: StoredRow,
  payload: UpdatePayload,
  newerFields?: string[],
): Resolution {
  const {values, fieldTimestamps, lostFields} = mergeFields({
    table,
    row,
    fieldTimestamps: getFieldTimestamps(table, row),
    payload,
    newerFields,
  });
  const newValues = filterFields(
    values,
    field => !isEqualValue(values[field], row[field]),
  );
  const changedFields = Object.keys(newValues);
  // A phone stamps its next edit after updated_at, so no field may be later.
  const rowUpdatedAt = Object.values(fieldTimestamps).reduce(
    getLaterTimestamp,
    row.updated_at,
  );
  return {
    row: {
      ...row,
      ...newValues,
      updated_at: rowUpdatedAt,
      field_updated_at: fieldTimestamps,
    },
    updatedAt: payload.updated_at,
    newValues,
    replacedValues: pickFields(row, changedFields),
    lostValues: pickFields(payload, lostFields),
  };
}
