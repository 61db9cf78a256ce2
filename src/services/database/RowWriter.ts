import {
  applyPendingUpdate,
  listChangedFields,
  pickFields,
  ROW_SCHEMAS,
  toTimestamp,
  type ChangeOperation,
  type FieldValues,
  type Patient,
  type RowByTable,
  type Timestamp,
  type WritableTable,
} from '@chartwren/domain';
import {v7 as generateUuid} from 'uuid';
import {buildUpdatePayload} from './buildUpdatePayload';
import type {Transaction} from './Database';
import {markChartsDownloaded} from './downloadMarks';
import {enqueueChange} from './queue/enqueueChange';
import {getRow} from './readRows';
import type {RepositoryContext} from './repositories/Repository';
import {getPatientId, type NewRow, type RowChanges} from './rowFields';
import {readServerTime} from './syncCheckpoint';
import {upsertRows} from './upsertRows';

/**
 * Stores a user's write together with its pending change, in the caller's
 * transaction. Invalid values reject with a `ZodError`.
 */
export class RowWriter {
  constructor(private readonly context: RepositoryContext) {}

  async insert<Table extends WritableTable>(
    transaction: Transaction,
    table: Table,
    values: NewRow<Table>,
  ): Promise<RowByTable[Table]> {
    const payload = ROW_SCHEMAS[table].parse({
      ...values,
      // Time-ordered ids put new rows on the same page of an id index.
      id: values.id ?? generateUuid(),
      clinic_id: this.context.clinicId,
      updated_at: await this.createTimestamp(transaction),
    });
    const row = {
      ...payload,
      ...this.predictServerFields(table),
    } as RowByTable[Table];
    await this.storeWithChange(transaction, table, row, 'insert', payload);
    if (table === 'patients') {
      await markChartsDownloaded(transaction, [row.id], row.updated_at);
    }
    return row;
  }

  /**
   * Writes the `changes` that differ from `initialValues`, which default to the
   * stored row. A form passes the values that it opened with, so that it does
   * not undo what a sync changed in the meantime.
   */
  async update<Table extends WritableTable>(
    transaction: Transaction,
    table: Table,
    id: string,
    changes: RowChanges<Table>,
    initialValues?: RowChanges<Table>,
  ): Promise<RowByTable[Table]> {
    const storedRow = await getRow(transaction, table, id);
    const payload = buildUpdatePayload(
      table,
      {...storedRow, ...initialValues},
      changes,
      await this.createTimestamp(transaction, storedRow.updated_at),
    );
    if (listChangedFields(payload).length === 0) {
      return storedRow;
    }
    const row = applyPendingUpdate(table, storedRow, payload);
    const schema = ROW_SCHEMAS[table];
    schema.parse(pickFields({...row}, Object.keys(schema.shape)));
    await this.storeWithChange(transaction, table, row, 'update', payload);
    return row;
  }

  async deletePatient(transaction: Transaction, id: string): Promise<Patient> {
    const patient = await getRow(transaction, 'patients', id);
    const payload = {
      updated_at: await this.createTimestamp(transaction, patient.updated_at),
    };
    const row = {...patient, ...payload, deleted: true};
    await this.storeWithChange(transaction, 'patients', row, 'delete', payload);
    return row;
  }

  /** An edit is always later than the row that it edits, even on a slow clock. */
  private async createTimestamp(
    transaction: Transaction,
    rowUpdatedAt?: Timestamp,
  ): Promise<Timestamp> {
    const serverTime = await readServerTime(transaction, this.context.clock);
    const minimumMs = rowUpdatedAt ? Date.parse(rowUpdatedAt) + 1 : 0;
    return toTimestamp(Math.max(Date.parse(serverTime), minimumMs));
  }

  private predictServerFields(table: WritableTable): FieldValues {
    switch (table) {
      case 'patients':
      case 'prescriptions':
        return {synced_at: null, created_by: this.context.staffId};
      case 'attachments':
        return {synced_at: null, storage_path: null, upload_state: 'pending'};
      default:
        return {synced_at: null};
    }
  }

  private async storeWithChange<Table extends WritableTable>(
    transaction: Transaction,
    table: Table,
    row: RowByTable[Table],
    op: ChangeOperation,
    payload: FieldValues,
  ): Promise<void> {
    await upsertRows(transaction, table, [row]);
    await enqueueChange(transaction, {
      table,
      row_id: row.id,
      patient_id: getPatientId(row),
      op,
      payload,
      created_at: row.updated_at,
    });
  }
}
