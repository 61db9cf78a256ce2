import {randomUUID} from 'node:crypto';
import {
  addCurrentRows,
  applyChanges,
  createPushState,
  type Change,
  type FieldValues,
  type WallTime,
  type WritableTable,
} from '@chartwren/domain';
import {buildInserts, buildUpdate} from './changes';
import {buildRelatedRows} from './chart';
import {DEFAULT_CLINIC_ID} from './rows';
import {buildTimestamp} from './schedule';

/** Returns the push rules over a clinic that has one row in every table. */
export function createPushFixture() {
  const context = {
    clinicId: DEFAULT_CLINIC_ID,
    staffId: randomUUID(),
    now: buildTimestamp('18:00'),
  };
  const state = {...createPushState(), staffIds: new Set([context.staffId])};
  const rows = buildRelatedRows(context);
  applyChanges(buildInserts(rows), state, context);

  function pushChange(change: Change) {
    const {results} = applyChanges([change], state, context);
    return addCurrentRows(results, [change], state.rows)[0];
  }

  function pushUpdate(
    table: WritableTable,
    time: WallTime,
    values: FieldValues,
  ) {
    return pushChange(
      buildUpdate(table, rows[table], {
        ...values,
        updated_at: buildTimestamp(time),
      }),
    );
  }

  return {context, state, rows, pushChange, pushUpdate};
}
