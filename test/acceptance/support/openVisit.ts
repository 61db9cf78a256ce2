import type {Prescription} from '@chartwren/domain';
import {
  buildAppointment,
  buildPatient,
  buildPrescription,
  buildVisit,
} from '../../factories';
import type {TestServer} from '../../support/server';
import {startPhone} from './environment';
import {tap} from './interactions';

/** From Today, opens the visit that `openVisit` created. */
export async function navigateToVisit() {
  await tap(/^Mara Lindqvist/);
  await tap('Continue visit');
}

/** Shows an open visit of Mara Lindqvist, who is allergic to penicillin. */
export async function openVisit(
  server: TestServer,
  earlierPrescriptions: Partial<Prescription>[] = [],
) {
  const {clinic, head} = await server.createClinic();
  const patient = buildPatient({allergies: ['Penicillin']});
  const owner = {patient_id: patient.id, staff_id: head.staffId};
  const startedAt = '2027-02-10T08:00:00.000Z';
  const appointment = buildAppointment({
    ...owner,
    starts_at: startedAt,
    status: 'in_progress',
  });
  const visit = buildVisit({
    ...owner,
    appointment_id: appointment.id,
    started_at: startedAt,
  });
  const earlierVisit = buildVisit({
    ...owner,
    started_at: '2027-01-20T09:00:00.000Z',
    ended_at: '2027-01-20T09:20:00.000Z',
  });
  await server.insertRows(clinic.id, {
    patients: [patient],
    appointments: [appointment],
    visits: [earlierVisit, visit],
    prescriptions: earlierPrescriptions.map(overrides =>
      buildPrescription({
        patient_id: patient.id,
        visit_id: earlierVisit.id,
        start_date: '2027-01-20',
        ...overrides,
      }),
    ),
  });

  const phone = await startPhone(head);
  await navigateToVisit();
  return {phone, head, visit};
}
