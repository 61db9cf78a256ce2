import {randomUUID} from 'node:crypto';
import {
  WRITABLE_TABLES,
  type Change,
  type ChangeOperation,
  type FieldValues,
  type Timestamp,
  type WritableTable,
} from '@chartwren/domain';
import type {RelatedRows} from './chart';
import {DEFAULT_UPDATED_AT} from './rows';

interface Identified {
  id: string;
}

function buildChange(
  op: ChangeOperation,
  table: WritableTable,
  row: Identified,
  payload: FieldValues,
): Change {
  return {
    id: randomUUID(),
    table,
    row_id: row.id,
    op,
    payload,
    created_at: DEFAULT_UPDATED_AT,
  };
}

export function buildInsert(table: WritableTable, row: Identified): Change {
  return buildChange('insert', table, row, {...row});
}

/** Returns an insert for each of `rows`, parents first. */
export function buildInserts(rows: RelatedRows): Change[] {
  return WRITABLE_TABLES.map(table => buildInsert(table, rows[table]));
}

export function buildUpdate(
  table: WritableTable,
  row: Identified,
  payload: FieldValues,
): Change {
  return buildChange('update', table, row, {
    updated_at: DEFAULT_UPDATED_AT,
    ...payload,
  });
}

export function buildDelete(
  patient: Identified,
  updatedAt: Timestamp = DEFAULT_UPDATED_AT,
): Change {
  return buildChange('delete', 'patients', patient, {updated_at: updatedAt});
}

export function buildRestore(table: WritableTable, row: Identified): Change {
  return buildChange('restore', table, row, {...row});
}
