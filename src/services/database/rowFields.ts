import type {
  EditableField,
  RowByTable,
  ROW_SCHEMAS,
  WritableTable,
} from '@chartwren/domain';
import type {z} from 'zod';

export type WritableRow = RowByTable[WritableTable];

/** A new row without the fields that `RowWriter` fills in. */
export type NewRow<Table extends WritableTable> = Omit<
  z.input<(typeof ROW_SCHEMAS)[Table]>,
  'id' | 'clinic_id' | 'updated_at'
> & {id?: string};

export type RowChanges<Table extends WritableTable> = Partial<
  Pick<RowByTable[Table], EditableField<Table> & keyof RowByTable[Table]>
>;

export function getPatientId(row: WritableRow): string {
  return 'patient_id' in row ? row.patient_id : row.id;
}
