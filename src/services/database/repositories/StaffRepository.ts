import type {StaffMember} from '@chartwren/domain';
import {findRow, selectRows} from '../readRows';
import {upsertRows} from '../upsertRows';
import {Repository} from './Repository';

export class StaffRepository extends Repository {
  findById(id: string): Promise<StaffMember | null> {
    return findRow(this.database, 'staff_members', id);
  }

  /** Returns the members of every status, ordered by name. */
  listMembers(): Promise<StaffMember[]> {
    return selectRows(
      this.database,
      'staff_members',
      'ORDER BY display_name COLLATE NOCASE, id',
    );
  }

  /** Stores the server's `members`, unless the phone has newer versions. */
  storeMembers(members: StaffMember[]): Promise<void> {
    return this.database.transaction(transaction =>
      upsertRows(transaction, 'staff_members', members),
    );
  }
}
