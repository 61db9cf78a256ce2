import type {FieldValues} from '@chartwren/domain';
import {addChangeSubjects, type ChangeSubject} from '../queue/changeSubjects';
import type {NewChange} from '../queue/pendingChange';
import {Repository} from './Repository';

/** A change of which the server did not apply every field. */
interface Conflict<Values> extends Omit<NewChange, 'payload'> {
  id: string;
  lost_values: Values;
  /** The server's values of the same fields. */
  kept_values: Values;
}

export type ConflictItem = Conflict<FieldValues> & ChangeSubject;

export class ConflictRepository extends Repository {
  async listItems(): Promise<ConflictItem[]> {
    const rows = await this.database.query<Conflict<string>>(
      `SELECT id, table_name AS "table", row_id, patient_id, op, created_at,
         lost_values, kept_values
       FROM conflicts ORDER BY rowid`,
    );
    const conflicts = rows.map(row => ({
      ...row,
      lost_values: JSON.parse(row.lost_values) as FieldValues,
      kept_values: JSON.parse(row.kept_values) as FieldValues,
    }));
    return addChangeSubjects(this.database, conflicts);
  }

  async dismissConflict(id: string): Promise<void> {
    await this.database.execute(
      'conflicts',
      'DELETE FROM conflicts WHERE id = ?',
      [id],
    );
  }
}
