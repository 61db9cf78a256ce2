import {Readable} from 'node:stream';
import type {Appointment, RowByTable, SyncedTable} from '@chartwren/domain';
import type {PoolClient, QueryResultRow} from 'pg';
import {buildRowJsonSql} from '../sync/columns';
import {mapBatches, type Batches} from './batches';

export const BATCH_ROW_COUNT = 200;

export type ExportedAppointment = Appointment & {is_patient_deleted: boolean};

function buildTableSql(table: SyncedTable, ...extraColumns: string[]): string {
  const columns = [`${buildRowJsonSql(table)} AS row`, ...extraColumns];
  // The condition on synced_at lets the query use the partial sync index.
  return `
    SELECT ${columns.join(', ')} FROM ${table}
    WHERE clinic_id = $1 AND synced_at IS NOT NULL
    ORDER BY synced_at`;
}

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
  ): Batches<RowByTable[Table]> {
    const results = this.streamQuery<{row: RowByTable[Table]}>(
      buildTableSql(table),
    );
    return mapBatches(results, ({row}) => row);
  }

  readAppointments(): Batches<ExportedAppointment> {
    const results = this.streamQuery<{
      row: Appointment;
      is_patient_deleted: boolean;
    }>(
      buildTableSql(
        'appointments',
        `(SELECT deleted FROM patients WHERE id = patient_id AND clinic_id = $1)
           AS is_patient_deleted`,
      ),
    );
    return mapBatches(results, ({row, is_patient_deleted}) => ({
      is_patient_deleted,
      ...row,
    }));
  }

  readHistory(): Batches<object> {
    return this.streamQuery(
      `SELECT patient_id, staff_id, "table", row_id, op, status, updated_at,
              received_at, new_values, replaced_values, lost_values, restored_patient
       FROM change_log
       WHERE clinic_id = $1
       ORDER BY sequence`,
    );
  }

  /**
   * Starts the query only when its first batch is read. PostgreSQL then produces
   * the next batch while the caller processes the current one.
   */
  private streamQuery<Row extends QueryResultRow>(sql: string): Batches<Row> {
    return Readable.from(this.fetchBatches<Row>(sql), {highWaterMark: 1});
  }

  private async *fetchBatches<Row extends QueryResultRow>(
    sql: string,
  ): Batches<Row> {
    const {client, clinicId} = this;
    await client.query(`DECLARE export_rows NO SCROLL CURSOR FOR ${sql}`, [
      clinicId,
    ]);
    let rows: Row[];
    do {
      ({rows} = await client.query<Row>(
        `FETCH ${BATCH_ROW_COUNT} export_rows`,
      ));
      yield rows;
    } while (rows.length === BATCH_ROW_COUNT);
    await client.query('CLOSE export_rows');
  }
}
