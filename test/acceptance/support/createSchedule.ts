import type {Appointment} from '@chartwren/domain';
import {buildPatient} from '../../factories';
import type {TestServer} from '../../support/server';

/** Creates a clinic whose head has one appointment for each named patient. */
export async function createSchedule(
  server: TestServer,
  appointmentsByName: Record<string, Appointment>,
  timezone = 'UTC',
) {
  const {clinic, head} = await server.createClinic({timezone});
  const entries = Object.entries(appointmentsByName);
  const patients = entries.map(([full_name, {patient_id}]) =>
    buildPatient({id: patient_id, full_name}),
  );
  const appointments = entries.map(([, appointment]) => ({
    ...appointment,
    staff_id: head.staffId,
  }));
  await server.insertRows(clinic.id, {patients, appointments});
  return {clinic, head, patients, appointments};
}
