import {
  WRITABLE_TABLES,
  type FieldValues,
  type UpdatePayload,
} from '@chartwren/domain';
import type {ServerState} from './serverState';
import type {LoggedWrite} from './WriteLog';

// These checks restate the rules on purpose: they call no production merge code.

interface AcceptedChange {
  rowId: string;
  /** The change's `updated_at` after the server clamped it. */
  updatedAt: string;
  payload: UpdatePayload;
  isConflict: boolean;
}

const FINAL_STATUSES: unknown[] = ['done', 'cancelled'];

/** Payload members that "last write wins" does not decide, or not alone. */
const SPECIAL_FIELDS = [
  'updated_at',
  'previous_values',
  'allergies',
  'conditions',
  'deleted',
  'status',
  'starts_at',
  'ends_at',
];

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
        isConflict: entry.status === 'conflict',
      })),
  );
}

function checkLastWrite(row: FieldValues, changes: AcceptedChange[]): string[] {
  const fields = Object.keys(row).filter(
    field => !SPECIAL_FIELDS.includes(field),
  );
  return fields
    .filter(field => {
      const lastChange = changes
        .filter(({payload}) => field in payload)
        .sort(
          (first, second) =>
            Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
        )
        .at(-1);
      return lastChange && lastChange.payload[field] !== row[field];
    })
    .map(field => `last write to ${field} lost`);
}

/** The last status and time that the server answered with `ok` must be stored. */
function checkLastAccepted(
  row: FieldValues,
  changes: AcceptedChange[],
): string[] {
  return ['status', 'starts_at', 'ends_at']
    .filter(field => {
      const lastChange = changes
        .filter(({payload, isConflict}) => field in payload && !isConflict)
        .at(-1);
      return lastChange && lastChange.payload[field] !== row[field];
    })
    .map(field => `accepted ${field} not stored`);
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
  const rows = WRITABLE_TABLES.flatMap<FieldValues>(table =>
    state[table].map(row => ({...row})),
  );
  return rows.flatMap(row => {
    const changes = acceptedChanges.filter(({rowId}) => rowId === row.id);
    const hasVisit = state.visits.some(visit => visit.patient_id === row.id);
    return [
      ...checkLastWrite(row, changes),
      ...checkLastAccepted(row, changes),
      ...checkFinalStatus(row, changes),
      ...checkAllergies(row, changes),
      ...(row.deleted && hasVisit ? ['patient with a visit deleted'] : []),
    ].map(violation => `${violation}: ${JSON.stringify(row)}`);
  });
}
