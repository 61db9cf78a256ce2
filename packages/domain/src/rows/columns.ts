import {clinicSchema} from './clinic';
import {staffMemberSchema} from './staffMember';
import {ROW_SCHEMAS, type SyncedTable} from './tables';

function listColumns(
  schema: {shape: object},
  ...serverColumns: string[]
): string[] {
  return [...Object.keys(schema.shape), ...serverColumns, 'synced_at'];
}

/** The columns that the server sends and the phone stores. The phone ignores any other. */
export const SYNCED_COLUMNS: Record<SyncedTable, string[]> = {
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
