import {idSchema, WRITABLE_TABLES, type WritableTable} from '../rows';
import {getLaterTimestamp} from '../time';
import {filterFields} from './fieldValues';
import type {ChangeLogEntry} from './history';
import {mergeIntoRow} from './mergeRow';
import type {ServerRow} from './pull';
import type {Change, PushResult, UnvalidatedChange} from './push';
import {
  addRecordedChange,
  createRowMaps,
  type PushContext,
  type PushState,
  type RowMaps,
  type StoredRow,
} from './pushState';
import {resolveChange} from './resolveChange';
import {ChangeError, parseChange} from './validateChange';

interface PushOutcome {
  /** One per change, in request order, without `row`. */
  results: PushResult[];
  changedRows: RowMaps;
  logEntries: ChangeLogEntry[];
}

interface Batch extends Omit<PushOutcome, 'results'> {
  state: PushState;
  context: PushContext;
}

function storeRow(batch: Batch, table: WritableTable, row: StoredRow): void {
  batch.state.rows[table].set(row.id, row);
  batch.changedRows[table].set(row.id, row);
  if (table === 'visits') {
    batch.state.patientIdsWithVisits.add(row.patient_id as string);
  }
}

/** Clears `deleted` on the patient of `chartRow`. Returns whether it was set. */
function restorePatient(batch: Batch, chartRow: StoredRow): boolean {
  const patient = batch.state.rows.patients.get(chartRow.patient_id as string);
  if (!patient?.deleted) {
    return false;
  }
  const {row} = mergeIntoRow('patients', patient, {
    deleted: false,
    updated_at: getLaterTimestamp(patient.updated_at, chartRow.updated_at),
  });
  storeRow(batch, 'patients', row);
  return true;
}

/** Applies and records a change that is new to the clinic. Returns its lost fields. */
function applyNewChange(batch: Batch, change: Change): string[] {
  const {state, context} = batch;
  const resolution = resolveChange(change, state, context);
  const {row} = resolution;
  const isChartRow = change.table !== 'patients';
  const isNewRow = !state.rows[change.table].has(row.id);
  const lostFields = Object.keys(resolution.lostValues);

  storeRow(batch, change.table, row);
  const restoredPatient = isChartRow && isNewRow && restorePatient(batch, row);
  const entry: ChangeLogEntry = {
    id: change.id,
    clinic_id: context.clinicId,
    patient_id: isChartRow ? (row.patient_id as string) : row.id,
    staff_id: context.staffId,
    table: change.table,
    row_id: row.id,
    op: change.op,
    status: lostFields.length > 0 ? 'conflict' : 'ok',
    updated_at: resolution.updatedAt,
    received_at: context.now,
    new_values: resolution.newValues,
    replaced_values: resolution.replacedValues,
    lost_values: resolution.lostValues,
    restored_patient: restoredPatient,
  };
  batch.logEntries.push(entry);
  addRecordedChange(state, entry);
  state.lostFieldsByChangeId.set(change.id, lostFields);
  return lostFields;
}

function applyChange(batch: Batch, change: UnvalidatedChange): PushResult {
  const {id} = change;
  try {
    const lostFields =
      batch.state.lostFieldsByChangeId.get(id.toLowerCase()) ??
      applyNewChange(batch, parseChange(change));
    return lostFields.length > 0
      ? {id, status: 'conflict', lost_fields: [...lostFields].sort()}
      : {id, status: 'ok'};
  } catch (error) {
    if (!(error instanceof ChangeError)) {
      throw error;
    }
    const {reason, field, message} = error;
    return {id, status: 'error', reason, field, message};
  }
}

/**
 * Decides a push: applies `changes` to `state` in order, and returns what the
 * caller must store. A recorded change is not applied again.
 */
export function applyChanges(
  changes: UnvalidatedChange[],
  state: PushState,
  context: PushContext,
): PushOutcome {
  const changedRows = createRowMaps();
  const logEntries: ChangeLogEntry[] = [];
  const batch = {state, context, changedRows, logEntries};
  const results = changes.map(change => applyChange(batch, change));
  return {results, changedRows, logEntries};
}

/** Returns the table that `change` names, if it names a writable one. */
function findChangeTable(change: UnvalidatedChange): WritableTable | undefined {
  return WRITABLE_TABLES.find(table => table === change.table);
}

export function toServerRow(row: StoredRow): ServerRow<WritableTable> {
  const columns: object = filterFields(
    row,
    field => field !== 'field_updated_at',
  );
  return columns as ServerRow<WritableTable>;
}

/** Adds to each result the current row of its change, if there is one. */
export function addCurrentRows(
  results: PushResult[],
  changes: UnvalidatedChange[],
  rows: RowMaps,
): PushResult[] {
  return results.map((result, index) => {
    const table = findChangeTable(changes[index]);
    const rowId = idSchema.safeParse(changes[index].row_id).data;
    const row = table && rowId && rows[table].get(rowId);
    return row ? {row: toServerRow(row), ...result} : result;
  });
}
