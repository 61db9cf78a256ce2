import {
  isPrescriptionActive,
  type CalendarDate,
  type Prescription,
  type PrescriptionDetails,
} from '@chartwren/domain';
import type {Transaction} from '../Database';
import {getRow, selectRows} from '../readRows';
import {Repository} from './Repository';
import {revertRenewal} from './revertRenewal';

export interface NewPrescription extends PrescriptionDetails {
  visit_id: string;
  start_date: CalendarDate;
}

export class PrescriptionRepository extends Repository {
  /** Returns the patient's prescriptions, newest first. */
  listByPatient(patientId: string): Promise<Prescription[]> {
    return selectRows(
      this.database,
      'prescriptions',
      'WHERE patient_id = ? ORDER BY start_date DESC, updated_at DESC',
      [patientId],
    );
  }

  listByVisit(visitId: string): Promise<Prescription[]> {
    return selectRows(
      this.database,
      'prescriptions',
      `WHERE patient_id = (SELECT patient_id FROM visits WHERE id = ?)
         AND visit_id = ?
       ORDER BY rowid`,
      [visitId, visitId],
    );
  }

  /** Returns the drug names on this phone, most prescribed first. */
  async listDrugNames(): Promise<string[]> {
    const rows = await this.database.query<{drug: string}>(
      `SELECT drug FROM prescriptions WHERE entered_in_error = 0
       GROUP BY drug ORDER BY count(*) DESC, drug`,
    );
    return rows.map(({drug}) => drug);
  }

  /** Stores `values` and ends the prescription `renewedId` if it is active. */
  create(values: NewPrescription, renewedId?: string): Promise<Prescription> {
    return this.database.transaction(async transaction => {
      const visit = await getRow(transaction, 'visits', values.visit_id);
      const hasEndedPrior =
        renewedId !== undefined &&
        (await this.endIfActive(transaction, renewedId, values.start_date));
      return this.writer.insert(transaction, 'prescriptions', {
        ...values,
        patient_id: visit.patient_id,
        status: 'active',
        prior_prescription_id: hasEndedPrior ? renewedId : null,
      });
    });
  }

  stop(id: string): Promise<Prescription> {
    return this.database.transaction(transaction =>
      this.writer.update(transaction, 'prescriptions', id, {status: 'ended'}),
    );
  }

  /** Marks the prescription, and reactivates the one that it renewed. */
  markEnteredInError(id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const prescription = await this.writer.update(
        transaction,
        'prescriptions',
        id,
        {entered_in_error: true},
      );
      await revertRenewal(transaction, this.writer, prescription);
    });
  }

  /** Ends the prescription if it is active on `date`. Returns whether it was. */
  private async endIfActive(
    transaction: Transaction,
    id: string,
    date: CalendarDate,
  ): Promise<boolean> {
    const prescription = await getRow(transaction, 'prescriptions', id);
    const isActive = isPrescriptionActive(prescription, date);
    if (isActive) {
      await this.writer.update(transaction, 'prescriptions', id, {
        status: 'ended',
      });
    }
    return isActive;
  }
}
