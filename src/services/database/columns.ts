import {
  clinicSchema,
  ROW_SCHEMAS,
  staffMemberSchema,
  type SyncedTable,
} from '@chartwren/domain';

function listColumns(
  schema: {shape: object},
  ...serverColumns: string[]
): string[] {
  return [...Object.keys(schema.shape), ...serverColumns, 'synced_at'];
}

/** The fields of each row type. Any other field in a server row is ignored. */
export const COLUMNS: Record<SyncedTable, string[]> = {
  clinics: listColumns(clinicSchema),
  staff_members: listColumns(staffMemberSchema),
  patients: listColumns(ROW_SCHEMAS.patients, 'created_by'),
  appointments: listColumns(ROW_SCHEMAS.appointments),
  visits: listColumns(ROW_SCHEMAS.visits),
  prescriptions: listColumns(ROW_SCHEMAS.prescriptions, 'created_by'),
  attachments: listColumns(
    ROW_SCHEMAS.attachments,
    'storage_path',
    'upload_state',
  ),
  measurements: listColumns(ROW_SCHEMAS.measurements),
};

export const BOOLEAN_COLUMNS = [
  'deleted',
  'no_known_allergies',
  'entered_in_error',
];
