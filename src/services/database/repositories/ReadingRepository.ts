import {
  measurementValuesSchema,
  toTimestamp,
  type Measurement,
  type MeasurementValues,
  type Timestamp,
} from '@chartwren/domain';
import type {DeviceRecord} from '../../bluetooth/deviceRecord';
import type {SqlReader, Transaction} from '../Database';
import {findRow} from '../readRows';
import {estimateServerTime, readCheckpoint} from '../syncCheckpoint';
import {MeasurementRepository} from './MeasurementRepository';
import {Repository} from './Repository';

/** A device's valid record, before or after it is saved to a chart. */
export type Reading = MeasurementValues & {
  id: string;
  device_name: string;
  state: 'unassigned' | 'assigned' | 'dismissed';
  /** Null if the device's clock could not be related to the phone's. */
  measured_at: Timestamp | null;
  received_at: Timestamp;
  /** `patient_id` and `measurement_id` are set while the reading is assigned. */
  patient_id: string | null;
  measurement_id: string | null;
};

export type ReadingTarget = Pick<Measurement, 'patient_id' | 'visit_id'>;

async function findReading(
  reader: SqlReader,
  id: string,
): Promise<Reading | null> {
  const rows = await reader.query<Reading>(
    "SELECT * FROM readings WHERE id = ? AND state <> 'discarded'",
    [id],
  );
  return rows[0] ?? null;
}

/** Every record that a Bluetooth device has sent to this phone. */
export class ReadingRepository extends Repository {
  private readonly measurements = new MeasurementRepository(this.context);

  findById(id: string): Promise<Reading | null> {
    return findReading(this.database, id);
  }

  /** Returns the unassigned readings, newest first. */
  listUnassigned(): Promise<Reading[]> {
    return this.database.query<Reading>(
      `SELECT * FROM readings WHERE state = 'unassigned'
       ORDER BY coalesce(measured_at, received_at) DESC, rowid DESC`,
    );
  }

  /** Returns false, and stores nothing, if `record` is a duplicate. */
  async storeRecord(record: DeviceRecord): Promise<boolean> {
    const {device, measurement, measuredAtMs, receivedAtMs} = record;
    const checkpoint = await readCheckpoint(this.database);
    const receivedAt = estimateServerTime(checkpoint, receivedAtMs);
    const clockCorrectionMs = Date.parse(receivedAt) - receivedAtMs;
    const values = measurement.outcome === 'reading' ? measurement : null;
    const insertedCount = await this.database.execute(
      'readings',
      `INSERT INTO readings (
         id, device_id, device_name, duplicate_key, state, measured_at, received_at,
         type, systolic, diastolic, pulse, weight_kg, glucose_mmol
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
      [
        record.id,
        device.id,
        device.name,
        record.duplicateKey,
        values ? 'unassigned' : 'discarded',
        measuredAtMs === null
          ? null
          : toTimestamp(measuredAtMs + clockCorrectionMs),
        receivedAt,
        values?.type ?? null,
        values?.systolic ?? null,
        values?.diastolic ?? null,
        values?.pulse ?? null,
        values?.weight_kg ?? null,
        values?.glucose_mmol ?? null,
      ],
    );
    return insertedCount > 0;
  }

  async markMeasuredOnArrival(id: string): Promise<void> {
    await this.database.execute(
      'readings',
      'UPDATE readings SET measured_at = received_at WHERE id = ?',
      [id],
    );
  }

  /** Saves an unassigned reading as a measurement. Any other reading is left as it is. */
  assign(id: string, target: ReadingTarget): Promise<void> {
    return this.database.transaction(transaction =>
      this.assignInTransaction(transaction, id, target),
    );
  }

  /** Like `assign`, but leaves the reading unassigned if the visit is completed. */
  assignToOpenVisit(id: string, visitId: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const visit = await findRow(transaction, 'visits', visitId);
      if (visit && visit.ended_at === null) {
        await this.assignInTransaction(transaction, id, {
          patient_id: visit.patient_id,
          visit_id: visit.id,
        });
      }
    });
  }

  /** Marks the reading's measurement as entered in error, and makes it unassigned. */
  undoAssignment(id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const reading = await findReading(transaction, id);
      if (!reading?.measurement_id) {
        return;
      }
      await this.measurements.markEnteredInErrorInTransaction(
        transaction,
        reading.measurement_id,
      );
      await transaction.execute(
        'readings',
        `UPDATE readings
         SET state = 'unassigned', patient_id = NULL, measurement_id = NULL
         WHERE id = ?`,
        [id],
      );
    });
  }

  async dismiss(ids: string[]): Promise<void> {
    await this.database.execute(
      'readings',
      `UPDATE readings SET state = 'dismissed'
       WHERE state = 'unassigned' AND id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
  }

  private async assignInTransaction(
    transaction: Transaction,
    id: string,
    target: ReadingTarget,
  ): Promise<void> {
    const reading = await findReading(transaction, id);
    if (reading?.state !== 'unassigned') {
      return;
    }
    const measurement = await this.measurements.createInTransaction(
      transaction,
      {
        ...measurementValuesSchema.parse(reading),
        ...target,
        measured_at: reading.measured_at ?? reading.received_at,
        source: 'device',
        device_name: reading.device_name,
      },
    );
    await transaction.execute(
      'readings',
      `UPDATE readings SET state = 'assigned', patient_id = ?, measurement_id = ?
       WHERE id = ?`,
      [target.patient_id, measurement.id, id],
    );
  }
}
