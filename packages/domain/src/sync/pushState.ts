import {WRITABLE_TABLES, type WritableTable} from '../rows';
import type {Timestamp} from '../time';
import type {ChangeLogEntry} from './history';
import type {FieldTimestamps} from './mergeFields';
import type {FieldValues} from './push';

/** A row of any writable table, as the server stores it. */
export type StoredRow = FieldValues & {
  id: string;
  updated_at: Timestamp;
  /** Empty until the first update: every field then dates from `updated_at`. */
  field_updated_at: FieldTimestamps;
};

export type RowMaps = Record<WritableTable, Map<string, StoredRow>>;

export type RecordedChange = Pick<
  ChangeLogEntry,
  'row_id' | 'op' | 'updated_at' | 'received_at' | 'replaced_values'
>;

/** The part of one clinic's data that a batch of changes depends on. */
export interface PushState {
  /** At least the rows that the batch changes or references, by id. */
  rows: RowMaps;
  staffIds: Set<string>;
  patientIdsWithVisits: Set<string>;
  /** The changes that are already recorded. An `ok` change lost no fields. */
  lostFieldsByChangeId: Map<string, string[]>;
  /** At least the recorded changes of the rows that the batch restores. */
  changesByRowId: Map<string, RecordedChange[]>;
}

export interface PushContext {
  clinicId: string;
  /** The author of the changes. */
  staffId: string;
  now: Timestamp;
}

/** The table that each reference column points to. */
export const REFERENCED_TABLES = {
  patient_id: 'patients',
  appointment_id: 'appointments',
  visit_id: 'visits',
  prior_prescription_id: 'prescriptions',
} as const;

export function createRowMaps(): RowMaps {
  return Object.fromEntries(
    WRITABLE_TABLES.map(table => [table, new Map()]),
  ) as RowMaps;
}

export function createPushState(): PushState {
  return {
    rows: createRowMaps(),
    staffIds: new Set(),
    patientIdsWithVisits: new Set(),
    lostFieldsByChangeId: new Map(),
    changesByRowId: new Map(),
  };
}

export function addRecordedChange(
  state: PushState,
  change: RecordedChange,
): void {
  const changes = state.changesByRowId.get(change.row_id) ?? [];
  changes.push(change);
  state.changesByRowId.set(change.row_id, changes);
}
