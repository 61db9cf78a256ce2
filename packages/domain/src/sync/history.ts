import {z} from 'zod';
import {MAX_HISTORY_PAGE_ENTRY_COUNT} from '../limits';
import type {WritableTable} from '../rows';
import type {Timestamp} from '../time';
import type {ChangeOperation, FieldValues} from './push';

/** One accepted change, as `change_log` records it. */
export interface ChangeLogEntry {
  /** The change's id. */
  id: string;
  clinic_id: string;
  patient_id: string;
  /** The author. Null for an imported patient. */
  staff_id: string | null;
  table: WritableTable;
  row_id: string;
  op: ChangeOperation;
  status: 'ok' | 'conflict';
  /** When the author made the change. */
  updated_at: Timestamp;
  received_at: Timestamp;
  /** The stored value of each field that changed; every field of a new row. */
  new_values: FieldValues;
  /** The values that `new_values` replaced; empty for a new row. */
  replaced_values: FieldValues;
  /** The change's values that lost a conflict. */
  lost_values: FieldValues;
  /** Whether the change brought a deleted patient back. */
  restored_patient: boolean;
}

export interface HistoryEntry extends ChangeLogEntry {
  /** Rises with each entry of the clinic. */
  sequence: number;
  staff_name: string | null;
}

export const historyQuerySchema = z.object({
  before: z.coerce.number<number>().int().min(1).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_HISTORY_PAGE_ENTRY_COUNT)
    .default(MAX_HISTORY_PAGE_ENTRY_COUNT),
});

export type HistoryQuery = z.input<typeof historyQuerySchema>;
export type ParsedHistoryQuery = z.output<typeof historyQuerySchema>;

export interface HistoryReply {
  /** Newest first. */
  entries: HistoryEntry[];
  /** The `before` of the next page, or null on the last page. */
  next_before: number | null;
}

/** Returns the first `limit` of `entries`. Any more mean that a next page exists. */
export function toHistoryReply(
  entries: HistoryEntry[],
  limit: number,
): HistoryReply {
  return {
    entries: entries.slice(0, limit),
    next_before: entries.length > limit ? entries[limit - 1].sequence : null,
  };
}
