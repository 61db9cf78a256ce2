import type {
  Change,
  FieldValues,
  Timestamp,
  WritableTable,
} from '@chartwren/domain';
import {CLINIC_ID, getSeedId} from './seedIds';

// The server applies a change id once, so fixed ids make the seed idempotent.

export function buildInsert(
  table: WritableTable,
  id: string,
  values: FieldValues,
  updatedAt: Timestamp,
): Change {
  return {
    id: getSeedId('insert', id),
    table,
    row_id: id,
    op: 'insert',
    payload: {...values, id, clinic_id: CLINIC_ID, updated_at: updatedAt},
    created_at: updatedAt,
  };
}

export function buildUpdate(
  table: WritableTable,
  id: string,
  values: FieldValues,
  updatedAt: Timestamp,
): Change {
  return {
    id: getSeedId('update', id),
    table,
    row_id: id,
    op: 'update',
    payload: {...values, updated_at: updatedAt},
    created_at: updatedAt,
  };
}
