import {z} from 'zod';
import {MAX_PUSH_CHANGE_COUNT} from '../limits';
import {idSchema, WRITABLE_TABLES, type WritableTable} from '../rows';
import type {Timestamp} from '../time';
import type {ListField} from './editableFields';
import type {ServerRow} from './pull';

export type FieldValues = Record<string, unknown>;

/** The changed fields, and for a changed list the list that was edited. */
export type UpdatePayload = FieldValues & {
  updated_at: Timestamp;
  previous_values?: Partial<Record<ListField, string[]>>;
};

export const changeSchema = z.object({
  id: idSchema,
  table: z.enum(WRITABLE_TABLES),
  row_id: idSchema,
  // `restore` resends a whole row after the server was restored from a backup.
  op: z.enum(['insert', 'update', 'delete', 'restore']),
  payload: z.record(z.string(), z.unknown()),
  created_at: z.iso.datetime({offset: true}),
});

export type Change = z.infer<typeof changeSchema>;
export type ChangeOperation = Change['op'];

/** Checks only the envelope, so that an invalid change cannot fail its batch. */
export const pushRequestSchema = z.object({
  changes: z.array(z.looseObject({id: z.string()})).max(MAX_PUSH_CHANGE_COUNT),
  sync_generation: idSchema.optional(),
});

export type UnvalidatedChange = FieldValues & {id: string};

export interface PushRequest {
  changes: Change[];
  sync_generation?: string;
}

export type PushErrorReason =
  | 'invalid_change'
  | 'invalid_value'
  | 'unknown_field'
  | 'immutable_field'
  | 'duplicate_id'
  | 'row_not_found'
  | 'reference_not_found'
  | 'patient_mismatch'
  | 'wrong_clinic';

export interface PushResult {
  id: string;
  status: 'ok' | 'conflict' | 'error';
  /** The clinic's row after the whole batch, if there is one. */
  row?: ServerRow<WritableTable>;
  /** For `conflict`: the fields that did not take the change's value. */
  lost_fields?: string[];
  /** For `error`: the code that the app translates. */
  reason?: PushErrorReason;
  /** For `error`: the field at fault. */
  field?: string;
  /** For `error`: a description for developers. */
  message?: string;
}

export interface PushReply {
  results: PushResult[];
}
