import type {Clinic} from '@chartwren/domain';
import {getRow} from '../readRows';
import {upsertRows} from '../upsertRows';
import {Repository} from './Repository';

export class ClinicRepository extends Repository {
  getClinic(): Promise<Clinic> {
    return getRow(this.database, 'clinics', this.context.clinicId);
  }

  /** Stores the server's `clinic`, unless the phone has a newer version. */
  storeClinic(clinic: Clinic): Promise<void> {
    return this.database.transaction(transaction =>
      upsertRows(transaction, 'clinics', [clinic]),
    );
  }
}
