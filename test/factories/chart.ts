import type {RowByTable, WritableTable} from '@chartwren/domain';
import {
  buildAppointment,
  buildAttachment,
  buildMeasurement,
  buildPatient,
  buildPrescription,
  buildVisit,
} from './rows';

export type RelatedRows = Pick<RowByTable, WritableTable>;

/** Returns one row per writable table, all of one new patient and visit. */
export function buildRelatedRows(author: {
  clinicId: string;
  staffId: string;
}): RelatedRows {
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
