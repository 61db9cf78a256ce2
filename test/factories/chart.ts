import {
  createRange,
  WRITABLE_TABLES,
  type RowByTable,
  type Timestamp,
  type WritableTable,
} from '@chartwren/domain';
import {
  buildAppointment,
  buildAttachment,
  buildMeasurement,
  buildPatient,
  buildPrescription,
  buildVisit,
} from './rows';

export type RelatedRows = Pick<RowByTable, WritableTable>;

interface Author {
  clinicId: string;
  staffId: string;
}

/** Returns one row per writable table, all of one new patient and visit. */
export function buildRelatedRows(author: Author): RelatedRows {
  const patient = buildPatient({clinic_id: author.clinicId});
  const owner = {clinic_id: author.clinicId, patient_id: patient.id};
  const appointment = buildAppointment({...owner, staff_id: author.staffId});
  const visit = buildVisit({
    ...owner,
    staff_id: author.staffId,
    appointment_id: appointment.id,
  });
  return {
    patients: patient,
    appointments: appointment,
    visits: visit,
    prescriptions: buildPrescription({...owner, visit_id: visit.id}),
    attachments: buildAttachment({...owner, visit_id: visit.id}),
    measurements: buildMeasurement({...owner, visit_id: visit.id}),
  };
}

/** Returns a chart without the open visit or pending upload that prevents eviction. */
export function buildFinishedChart(
  author: Author,
  startsAt: Timestamp,
): RelatedRows {
  const rows = buildRelatedRows(author);
  const range = createRange(startsAt, 30);
  return {
    ...rows,
    appointments: {...rows.appointments, ...range},
    visits: {...rows.visits, started_at: startsAt, ended_at: range.ends_at},
    attachments: {
      ...rows.attachments,
      upload_state: 'uploaded',
      storage_path: rows.attachments.id,
    },
  };
}

/** Returns the rows of `charts` as one list per table. */
export function mergeCharts(charts: RelatedRows[]) {
  return Object.fromEntries(
    WRITABLE_TABLES.map(table => [table, charts.map(chart => chart[table])]),
  );
}
