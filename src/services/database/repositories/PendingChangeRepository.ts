import {listChangedFields} from '@chartwren/domain';
import type {Transaction} from '../Database';
import {retryFailedUploads} from '../files/uploadQueue';
import {deleteChanges} from '../queue/changeQueue';
import {addChangeSubjects, type ChangeSubject} from '../queue/changeSubjects';
import {enqueueChange} from '../queue/enqueueChange';
import {
  CHANGE_STATUS_SQL,
  selectChanges,
  type PendingChange,
} from '../queue/pendingChange';
import {Repository} from './Repository';

export type PendingItem = PendingChange & ChangeSubject;

/** Removes from the phone's row what the rejected `change` wrote. */
async function revertChange(
  transaction: Transaction,
  change: PendingChange,
): Promise<void> {
  const {table, op, payload} = change;
  if (op === 'insert' || op === 'restore') {
    await transaction.execute(
      table,
      `DELETE FROM ${table} WHERE id = ? AND synced_at IS NULL`,
      [change.row_id],
    );
    return;
  }
  // An `error` result has already reverted the row, but a refused request has no
  // result. An update without fields changes nothing and returns the server's row.
  const hasEditedRow = op === 'delete' || listChangedFields(payload).length > 0;
  if (change.last_error === 'request_refused' && hasEditedRow) {
    await enqueueChange(transaction, {
      ...change,
      op: 'update',
      payload: {updated_at: payload.updated_at},
    });
  }
}

export class PendingChangeRepository extends Repository {
  /** Returns every queued change in queue order, failed ones included. */
  async listItems(): Promise<PendingItem[]> {
    return addChangeSubjects(this.database, await selectChanges(this.database));
  }

  /** Makes every failed or rejected change and upload pending again. */
  async retryFailedChanges(): Promise<void> {
    await this.database.execute(
      'pending_changes',
      `UPDATE pending_changes SET is_rejected = 0, attempts = 0, last_error = NULL
       WHERE ${CHANGE_STATUS_SQL} <> 'pending'`,
    );
    await retryFailedUploads(this.database);
  }

  /** Has no effect unless the change is rejected: the server may have any other. */
  discardChange(changeId: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const [change] = await selectChanges(
        transaction,
        'id = ? AND is_rejected',
        [changeId],
      );
      if (change) {
        await deleteChanges(transaction, [changeId]);
        await revertChange(transaction, change);
      }
    });
  }
}
