import {
  areNamesSimilar,
  type Patient,
  type PatientDetails,
} from '@chartwren/domain';
import type {SqlReader} from '../Database';
import {isChartDownloaded} from '../downloadMarks';
import {findRow, selectRows} from '../readRows';
import {Repository} from './Repository';
import {searchPatients, type PatientListItem} from './searchPatients';

type DeletionBlocker = 'has_visits' | 'chart_not_downloaded';

async function findDeletionBlocker(
  reader: SqlReader,
  id: string,
): Promise<DeletionBlocker | null> {
  const visits = await reader.query(
    'SELECT 1 FROM visits WHERE patient_id = ? LIMIT 1',
    [id],
  );
  if (visits.length > 0) {
    return 'has_visits';
  }
  return (await isChartDownloaded(reader, id)) ? null : 'chart_not_downloaded';
}

export class PatientRepository extends Repository {
  /** Returns null if the patient is missing or deleted. */
  async findById(id: string): Promise<Patient | null> {
    const patient = await findRow(this.database, 'patients', id);
    return patient?.deleted ? null : patient;
  }

  /**
   * Returns up to `limit` patients that match `query`, by name, with matches at
   * the start of a word first. A blank `query` matches every patient.
   */
  search(query: string, limit: number): Promise<PatientListItem[]> {
    return searchPatients(this.database, query, limit);
  }

  /** Returns the patients with the same birth date and a similar name. */
  async listPossibleDuplicates(
    details: Pick<Patient, 'full_name' | 'birth_date'>,
  ): Promise<Patient[]> {
    const patients = await selectRows(
      this.database,
      'patients',
      'WHERE birth_date = ? AND deleted = 0',
      [details.birth_date],
    );
    return patients.filter(patient =>
      areNamesSimilar(patient.full_name, details.full_name),
    );
  }

  create(details: PatientDetails): Promise<Patient> {
    return this.database.transaction(transaction =>
      this.writer.insert(transaction, 'patients', details),
    );
  }

  /**
   * Writes the differences between `initialPatient` and `details`, so a change
   * that a sync stored while the form was open is kept.
   */
  update(initialPatient: Patient, details: PatientDetails): Promise<Patient> {
    return this.database.transaction(transaction =>
      this.writer.update(
        transaction,
        'patients',
        initialPatient.id,
        details,
        initialPatient,
      ),
    );
  }

  /** A chart that is not downloaded blocks deletion, as it may have visits. */
  findDeletionBlocker(id: string): Promise<DeletionBlocker | null> {
    return findDeletionBlocker(this.database, id);
  }

  delete(id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const blocker = await findDeletionBlocker(transaction, id);
      if (blocker !== null) {
        throw new Error(`Cannot delete patient ${id}: ${blocker}`);
      }
      await this.writer.deletePatient(transaction, id);
    });
  }
}
