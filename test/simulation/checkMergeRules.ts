import type {FieldValues, UpdatePayload} from '@chartwren/domain';
import type {ServerState} from './serverState';
import type {LoggedWrite} from './WriteLog';

// These checks restate the rules on purpose: they call no production merge code.

interface AcceptedChange {
  rowId: string;
  /** The change's `updated_at` after the server clamped it. */
  updatedAt: string;
  payload: UpdatePayload;
}

const FINAL_STATUSES: unknown[] = ['done', 'cancelled'];
const LAST_WRITE_FIELDS = ['phone', 'reason', 'notes'];

/** Returns the payloads that the phones sent, in arrival order. */
function listAcceptedChanges(
  writes: LoggedWrite[],
  state: ServerState,
): AcceptedChange[] {
  return state.changeLog.flatMap(entry =>
    writes
      .filter(({change}) => change.id === entry.id)
      .map(({change}) => ({
        rowId: change.row_id,
        updatedAt: entry.updated_at,
        payload: change.payload as UpdatePayload,
      })),
  );
}

function checkLastWrite(row: FieldValues, changes: AcceptedChange[]): string[] {
  return LAST_WRITE_FIELDS.filter(field => {
    const lastChange = changes
      .filter(({payload}) => field in payload)
      .sort(
        (first, second) =>
          Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
      )
      .at(-1);
    return lastChange && lastChange.payload[field] !== row[field];
  }).map(field => `last write to ${field} lost`);
}

function checkFinalStatus(
  row: FieldValues,
  changes: AcceptedChange[],
): string[] {
  const wasFinal = changes.some(({payload}) =>
    FINAL_STATUSES.includes(payload.status),
  );
  return wasFinal && !FINAL_STATUSES.includes(row.status)
    ? ['final status undone']
    : [];
}

function subtractList(
  items: unknown = [],
  excludedItems: unknown = [],
): string[] {
  return (items as string[]).filter(
    item => !(excludedItems as string[]).includes(item),
  );
}

function checkAllergies(row: FieldValues, changes: AcceptedChange[]): string[] {
  const additions = changes.flatMap(({payload}) =>
    subtractList(payload.allergies, payload.previous_values?.allergies),
  );
  const removals = changes.flatMap(({payload}) =>
    subtractList(payload.previous_values?.allergies, payload.allergies),
  );
  return subtractList(subtractList(additions, removals), row.allergies).map(
    allergy => `added allergy missing ${allergy}`,
  );
}

export function checkMergeRules(
  writes: LoggedWrite[],
  state: ServerState,
): string[] {
  const acceptedChanges = listAcceptedChanges(writes, state);
  const rows: FieldValues[] = [
    ...state.patients,
    ...state.appointments,
    ...state.visits,
  ].map(row => ({...row}));
  return rows.flatMap(row => {
    const changes = acceptedChanges.filter(({rowId}) => rowId === row.id);
    const hasVisit = state.visits.some(visit => visit.patient_id === row.id);
    return [
      ...checkLastWrite(row, changes),
      ...checkFinalStatus(row, changes),
      ...checkAllergies(row, changes),
      ...(row.deleted && hasVisit ? ['patient with a visit deleted'] : []),
    ].map(violation => `${violation}: ${JSON.stringify(row)}`);
  });
}
