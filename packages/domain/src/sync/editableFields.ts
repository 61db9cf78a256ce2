import type {RowByTable, WritableTable} from '../rows';

/** The fields that an update can change. */
export const EDITABLE_FIELDS = {
  patients: [
    'full_name',
    'birth_date',
    'sex',
    'phone',
    'record_number',
    'allergies',
    'no_known_allergies',
    'conditions',
  ],
  appointments: ['staff_id', 'starts_at', 'ends_at', 'reason', 'status'],
  visits: [
    'appointment_id',
    'staff_id',
    'started_at',
    'ended_at',
    'complaint',
    'notes',
    'diagnosis',
    'entered_in_error',
  ],
  prescriptions: ['status', 'entered_in_error'],
  attachments: ['entered_in_error'],
  measurements: ['entered_in_error'],
} as const satisfies {
  [Table in WritableTable]: readonly (keyof RowByTable[Table])[];
};

export type EditableField<Table extends WritableTable> =
  (typeof EDITABLE_FIELDS)[Table][number];

export function isEditableField(table: WritableTable, field: string): boolean {
  return (EDITABLE_FIELDS[table] as readonly string[]).includes(field);
}

/** The fields that merge item by item. */
export const LIST_FIELDS = ['allergies', 'conditions'] as const;

export type ListField = (typeof LIST_FIELDS)[number];

export function isListField(field: string): field is ListField {
  return (LIST_FIELDS as readonly string[]).includes(field);
}
