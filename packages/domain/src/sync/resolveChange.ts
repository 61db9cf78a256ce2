import type {Timestamp} from '../time';
import {filterFields} from './fieldValues';
import {mergeCopyIntoRow} from './mergeCopy';
import {mergeIntoRow, type Resolution} from './mergeRow';
import type {Change, ChangeOperation, FieldValues, UpdatePayload} from './push';
import type {PushContext, PushState, StoredRow} from './pushState';
import {
  ChangeError,
  checkReferences,
  listsSchema,
  parseRowPayload,
  parseUpdatePayload,
  parseValues,
  restoreMetadataSchema,
  updateMetadataSchema,
} from './validateChange';

type Resolver = (
  change: Change,
  state: PushState,
  context: PushContext,
) => Resolution;

const IDENTITY_FIELDS = ['id', 'clinic_id', 'patient_id', 'updated_at'];

function clampUpdatedAt(payload: UpdatePayload, max: Timestamp): UpdatePayload {
  return payload.updated_at > max ? {...payload, updated_at: max} : payload;
}

function getExistingRow(change: Change, state: PushState): StoredRow {
  const row = state.rows[change.table].get(change.row_id);
  if (!row) {
    throw new ChangeError('row_not_found', 'row_id', 'does not exist');
  }
  return row;
}

function getServerFields(change: Change, context: PushContext): FieldValues {
  if (change.table === 'attachments') {
    return {storage_path: null, upload_state: 'pending'};
  }
  if (change.table !== 'patients' && change.table !== 'prescriptions') {
    return {};
  }
  // Any phone can restore a row, but it cannot vouch for another author.
  const isAuthor =
    change.op === 'insert' || change.payload.created_by === context.staffId;
  return {created_by: isAuthor ? context.staffId : null};
}

const resolveInsert: Resolver = (change, state, context) => {
  const values = clampUpdatedAt(
    parseRowPayload(change, context.clinicId),
    context.now,
  );
  if (state.rows[change.table].has(change.row_id)) {
    throw new ChangeError('duplicate_id', 'row_id', 'already exists');
  }
  checkReferences(state, values, values.patient_id);
  return {
    row: {
      id: change.row_id,
      field_updated_at: {},
      synced_at: null,
      ...values,
      ...getServerFields(change, context),
    },
    updatedAt: values.updated_at,
    newValues: filterFields(values, field => !IDENTITY_FIELDS.includes(field)),
    replacedValues: {},
    lostValues: {},
  };
};

const resolveUpdate: Resolver = (change, state, context) => {
  const row = getExistingRow(change, state);
  const payload = clampUpdatedAt(
    parseUpdatePayload(change.table, row, change.payload),
    context.now,
  );
  checkReferences(state, payload, row.patient_id);
  const resolution =
    change.op === 'restore'
      ? mergeCopyIntoRow(
          change.table,
          row,
          payload,
          state.changesByRowId.get(row.id) ?? [],
        )
      : mergeIntoRow(change.table, row, payload);
  // Two lists within the item limit can merge into one above it.
  parseValues(listsSchema, resolution.newValues);
  return resolution;
};

const resolveDelete: Resolver = (change, state, context) => {
  if (change.table !== 'patients') {
    throw new ChangeError('invalid_change', 'op', 'only patients are deleted');
  }
  const row = getExistingRow(change, state);
  const metadata = clampUpdatedAt(
    parseValues(updateMetadataSchema, change.payload),
    context.now,
  );
  return state.patientIdsWithVisits.has(row.id)
    ? {...mergeIntoRow('patients', row, metadata), lostValues: {deleted: true}}
    : mergeIntoRow('patients', row, {...metadata, deleted: true});
};

/**
 * Inserts a phone's copy of a row, or merges it into the server's. The copy may
 * be stale, so it counts as written at its `synced_at` and deletes no stored patient.
 */
const resolveRestore: Resolver = (change, state, context) => {
  const copy = parseValues(restoreMetadataSchema, change.payload);
  const payload = {
    ...change.payload,
    updated_at: copy.synced_at ?? copy.updated_at,
  };
  const row = state.rows[change.table].get(change.row_id);
  if (!row) {
    return resolveInsert({...change, payload}, state, context);
  }
  const update = filterFields(payload, field => field !== 'deleted');
  const resolution = resolveUpdate(
    {...change, payload: update},
    state,
    context,
  );
  const author = row.created_by === null && getServerFields(change, context);
  return {...resolution, row: {...resolution.row, ...author}};
};

const RESOLVERS: Record<ChangeOperation, Resolver> = {
  insert: resolveInsert,
  update: resolveUpdate,
  delete: resolveDelete,
  restore: resolveRestore,
};

/** Returns the effect of `change`, or throws `ChangeError`. Modifies nothing. */
export const resolveChange: Resolver = (change, state, context) =>
  RESOLVERS[change.op](change, state, context);
