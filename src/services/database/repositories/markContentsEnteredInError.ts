import type {Visit} from '@chartwren/domain';
import type {Transaction} from '../Database';
import {selectRows} from '../readRows';
import type {RowWriter} from '../RowWriter';
import {revertRenewal} from './revertRenewal';

const CONTENT_TABLES = [
  'prescriptions',
  'measurements',
  'attachments',
] as const;

const UNMARKED_ROWS =
  'WHERE patient_id = ? AND visit_id = ? AND entered_in_error = 0';

/** Marks each row that is linked to `visit`, and reverts the visit's renewals. */
export async function markContentsEnteredInError(
  transaction: Transaction,
  writer: RowWriter,
  visit: Visit,
): Promise<void> {
  const parameters = [visit.patient_id, visit.id];
  const prescriptions = await selectRows(
    transaction,
    'prescriptions',
    UNMARKED_ROWS,
    parameters,
  );
  for (const table of CONTENT_TABLES) {
    const rows = await selectRows(
      transaction,
      table,
      UNMARKED_ROWS,
      parameters,
    );
    for (const {id} of rows) {
      await writer.update(transaction, table, id, {entered_in_error: true});
    }
  }
  for (const prescription of prescriptions) {
    await revertRenewal(transaction, writer, prescription);
  }
}
