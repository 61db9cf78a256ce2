import {
  EDITABLE_FIELDS,
  isEqualValue,
  isListField,
  pickFields,
  type FieldValues,
  type Timestamp,
  type UpdatePayload,
  type WritableTable,
} from '@chartwren/domain';

/** Returns the payload of the `changes` that differ from `initialValues`. */
export function buildUpdatePayload(
  table: WritableTable,
  initialValues: FieldValues,
  changes: FieldValues,
  updatedAt: Timestamp,
): UpdatePayload {
  const changedFields = EDITABLE_FIELDS[table].filter(
    field =>
      changes[field] !== undefined &&
      !isEqualValue(changes[field], initialValues[field]),
  );
  const payload: UpdatePayload = {
    ...pickFields(changes, changedFields),
    updated_at: updatedAt,
  };
  if ('starts_at' in payload || 'ends_at' in payload) {
    payload.starts_at ??= initialValues.starts_at;
    payload.ends_at ??= initialValues.ends_at;
  }
  const changedLists = changedFields.filter(isListField);
  if (changedLists.length > 0) {
    payload.previous_values = pickFields(initialValues, changedLists);
  }
  return payload;
}
