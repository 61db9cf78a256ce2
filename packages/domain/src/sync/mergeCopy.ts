import type {WritableTable} from '../rows';
import {LIST_FIELDS, type ListField} from './editableFields';
import {filterFields, isEqualValue} from './fieldValues';
import {mergeIntoRow, type Resolution} from './mergeRow';
import type {UpdatePayload} from './push';
import type {RecordedChange, StoredRow} from './pushState';

/** Returns the fields of `row` whose latest write is an update in `changes`. */
function listEditedFields(row: StoredRow, changes: RecordedChange[]): string[] {
  const editTimestamps = changes
    .filter(change => change.op === 'update')
    .map(change => change.updated_at);
  return Object.keys(row.field_updated_at).filter(field =>
    editTimestamps.includes(row.field_updated_at[field]),
  );
}

/** Returns the items of `copy[field]` that the list had before one of `changes`. */
function listKnownItems(
  copy: UpdatePayload,
  field: ListField,
  changes: RecordedChange[],
): string[] {
  const replacedItems = changes.flatMap(
    change => change.replaced_values[field],
  );
  const items = (copy[field] ?? []) as string[];
  return items.filter(item => replacedItems.includes(item));
}

/**
 * Merges a phone's `copy` of `row` after a restore. The copy does not show when
 * each field was written, so it yields to every edit that the server received
 * after it, and loses only those values that the server never stored.
 */
export function mergeCopyIntoRow(
  table: WritableTable,
  row: StoredRow,
  copy: UpdatePayload,
  recordedChanges: RecordedChange[],
): Resolution {
  const laterChanges = recordedChanges.filter(
    change => change.received_at > copy.updated_at,
  );
  const editedFields = listEditedFields(row, laterChanges);
  // Relative to these lists, the copy adds only new items and removes none.
  const knownLists = Object.fromEntries(
    LIST_FIELDS.map(field => [
      field,
      listKnownItems(copy, field, laterChanges),
    ]),
  );
  const resolution = mergeIntoRow(
    table,
    row,
    {...copy, previous_values: knownLists},
    editedFields,
  );
  const wasStored = (field: string): boolean =>
    laterChanges.some(change =>
      isEqualValue(change.replaced_values[field], copy[field]),
    );
  // Without an edit, a value can lose only to a later copy, which succeeded it.
  const lostValues = filterFields(
    resolution.lostValues,
    field => editedFields.length > 0 && !wasStored(field),
  );
  return {...resolution, lostValues};
}
