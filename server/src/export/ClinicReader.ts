import {
  SYNCED_COLUMNS,
  type Appointment,
  type RowByTable,
  type SyncedTable,
} from '@chartwren/domain';
import type {PoolClient, QueryResultRow} from 'pg';

export const BATCH_ROW_COUNT = 200;

export type ExportedAppointment = Appointment & {is_patient_deleted: boolean};

/** Streams one clinic's rows through a cursor in `client`'s transaction. */
export class ClinicReader {
  private readonly client: PoolClient;
  private readonly clinicId: string;

  constructor(client: PoolClient, clinicId: string) {
    this.client = client;
    this.clinicId = clinicId;
  }

  readRows<Table extends SyncedTable>(
    table: Table,
  ): AsyncIterable<RowByTable[Table]> {
    return this.streamTable(table, SYNCED_COLUMNS[table]);
  }

  readAppointments(): AsyncIterable<ExportedAppointment> {
    return this.streamTable('appointments', [
      ...SYNCED_COLUMNS.appointments,
      `(SELECT deleted FROM patients WHERE id = patient_id AND clinic_id = $1)
         AS is_patient_deleted`,
    ]);
  }

  readHistory(): AsyncIterable<object> {
    return this.streamQuery(
      `SELECT patient_id, staff_id, "table", row_id, op, status, updated_at,
              received_at, new_values, replaced_values, lost_values, restored_patient
       FROM change_log
       WHERE clinic_id = $1
       ORDER BY sequence`,
    );
  }

  private streamTable<Row extends QueryResultRow>(
    table: SyncedTable,
    columns: string[],
  ): AsyncIterable<Row> {
    // The condition on synced_at lets the query use the partial sync index.
    return this.streamQuery(
      `SELECT ${columns.join(', ')} FROM ${table}
       WHERE clinic_id = $1 AND synced_at IS NOT NULL
       ORDER BY synced_at`,
    );
  }

  /** Starts the query only when its first row is read. */
  private async *streamQuery<Row extends QueryResultRow>(
    sql: string,
  ): AsyncIterable<Row> {
    const {client, clinicId} = this;
    await client.query(`DECLARE export_rows NO SCROLL CURSOR FOR ${sql}`, [
      clinicId,
    ]);
    let rows: Row[];
    do {
      ({rows} = await client.query<Row>(
        `FETCH ${BATCH_ROW_COUNT} export_rows`,
      ));
      yield* rows;
    } while (rows.length === BATCH_ROW_COUNT);
    await client.query('CLOSE export_rows');
  }
}
