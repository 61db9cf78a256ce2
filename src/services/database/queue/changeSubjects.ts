import {WRITABLE_TABLES, type Patient} from '@chartwren/domain';
import type {SqlReader} from '../Database';
import {selectRows} from '../readRows';
import type {WritableRow} from '../rowFields';
import type {NewChange} from './pendingChange';

/** What a change is about, for describing it to the user. */
export interface ChangeSubject {
  row: WritableRow | undefined;
  patient: Patient | undefined;
}

export async function addChangeSubjects<
  Item extends Pick<NewChange, 'row_id' | 'patient_id'>,
>(reader: SqlReader, items: Item[]): Promise<(Item & ChangeSubject)[]> {
  const idsJson = JSON.stringify(
    items.flatMap(item => [item.row_id, item.patient_id]),
  );
  const rowsById = new Map<string, WritableRow>();
  for (const table of WRITABLE_TABLES) {
    const rows = await selectRows(
      reader,
      table,
      'WHERE id IN (SELECT value FROM json_each(?))',
      [idsJson],
    );
    rows.forEach(row => rowsById.set(row.id, row));
  }
  return items.map(item => ({
    ...item,
    row: rowsById.get(item.row_id),
    patient: rowsById.get(item.patient_id) as Patient | undefined,
  }));
}
