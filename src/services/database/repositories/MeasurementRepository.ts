import {
  measurementTypeSchema,
  toClinicDate,
  type Measurement,
  type MeasurementType,
  type MeasurementValues,
} from '@chartwren/domain';
import type {Transaction} from '../Database';
import {
  findRow,
  getRow,
  LIMIT_CLAUSE,
  queryRows,
  selectRows,
} from '../readRows';
import {Repository} from './Repository';

type NewMeasurement = MeasurementValues &
  Pick<
    Measurement,
    'patient_id' | 'visit_id' | 'measured_at' | 'source' | 'device_name'
  >;

export type MeasurementsByType = Record<MeasurementType, Measurement[]>;

/** `rowid` puts a correction ahead of a reading with the same `measured_at`. */
const NEWEST_FIRST = 'ORDER BY measured_at DESC, measurements.rowid DESC';

const LATEST_SQL = `
  SELECT measurements.* FROM json_each(?) AS types CROSS JOIN measurements
  WHERE measurements.rowid IN (
    SELECT rowid FROM measurements
    WHERE patient_id = ? AND type = types.value AND entered_in_error = 0
    ${NEWEST_FIRST} ${LIMIT_CLAUSE}
  )
  ${NEWEST_FIRST}`;

export class MeasurementRepository extends Repository {
  findById(id: string): Promise<Measurement | null> {
    return findRow(this.database, 'measurements', id);
  }

  /** Returns a visit's measurements, oldest first, with those entered in error. */
  listByVisit(visitId: string): Promise<Measurement[]> {
    return selectRows(
      this.database,
      'measurements',
      `WHERE patient_id = (SELECT patient_id FROM visits WHERE id = ?)
         AND visit_id = ?
       ORDER BY measured_at, rowid`,
      [visitId, visitId],
    );
  }

  /** Returns the newest `limit` measurements of `type`, with those entered in error. */
  listByType(
    patientId: string,
    type: MeasurementType,
    limit: number,
  ): Promise<Measurement[]> {
    return selectRows(
      this.database,
      'measurements',
      `WHERE patient_id = ? AND type = ? ${NEWEST_FIRST} ${LIMIT_CLAUSE}`,
      [patientId, type, limit],
    );
  }

  /** Returns the newest `limit` measurements of each type, without those entered in error. */
  async listLatest(
    patientId: string,
    limit: number,
  ): Promise<MeasurementsByType> {
    const rows = await queryRows<Measurement>(this.database, LATEST_SQL, [
      JSON.stringify(measurementTypeSchema.options),
      patientId,
      limit,
    ]);
    const rowsByType: MeasurementsByType = {bp: [], weight: [], glucose: []};
    rows.forEach(row => rowsByType[row.type].push(row));
    return rowsByType;
  }

  /** Stores typed `values` as measured now. */
  createManual(
    values: MeasurementValues & Pick<Measurement, 'patient_id' | 'visit_id'>,
  ): Promise<Measurement> {
    return this.database.transaction(async transaction =>
      this.createInTransaction(transaction, {
        ...values,
        measured_at: await this.readServerTime(transaction),
        source: 'manual',
        device_name: null,
      }),
    );
  }

  /** Without a `visit_id`, the measurement joins the patient's visit in progress. */
  async createInTransaction(
    transaction: Transaction,
    values: NewMeasurement,
  ): Promise<Measurement> {
    return this.writer.insert(transaction, 'measurements', {
      ...values,
      visit_id:
        values.visit_id ?? (await this.findOpenVisitId(transaction, values)),
    });
  }

  markEnteredInError(id: string): Promise<Measurement> {
    return this.database.transaction(transaction =>
      this.markEnteredInErrorInTransaction(transaction, id),
    );
  }

  markEnteredInErrorInTransaction(
    transaction: Transaction,
    id: string,
  ): Promise<Measurement> {
    return this.writer.update(transaction, 'measurements', id, {
      entered_in_error: true,
    });
  }

  /** Returns null unless exactly one open visit started on the day of `measured_at`. */
  private async findOpenVisitId(
    transaction: Transaction,
    {patient_id, measured_at}: NewMeasurement,
  ): Promise<string | null> {
    const {clinicId} = this.context;
    const {timezone} = await getRow(transaction, 'clinics', clinicId);
    const date = toClinicDate(measured_at, timezone);
    const openVisits = await selectRows(
      transaction,
      'visits',
      'WHERE patient_id = ? AND ended_at IS NULL AND entered_in_error = 0',
      [patient_id],
    );
    const sameDayVisits = openVisits.filter(
      visit => toClinicDate(visit.started_at, timezone) === date,
    );
    return sameDayVisits.length === 1 ? sameDayVisits[0].id : null;
  }
}
