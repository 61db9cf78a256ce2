import {getDayBounds, type Appointment, type Patient} from '@chartwren/domain';
import {
  buildAppointment,
  buildPatient,
  buildRange,
} from '../../../../test/factories';
import {createTestStore} from '../../../../test/support/phone/TestStore';
import {AppointmentStatusError} from './AppointmentRepository';

const DAY = getDayBounds('2027-02-10', 'UTC');

async function createAppointmentStore(
  appointmentValues: Partial<Appointment> = {},
  patientValues: Partial<Patient> = {},
) {
  const store = await createTestStore();
  const patient = buildPatient(patientValues);
  const appointment = buildAppointment({
    patient_id: patient.id,
    ...appointmentValues,
  });
  await store.storeRows('patients', [patient]);
  await store.storeRows('appointments', [appointment]);
  return {store, appointment, repository: store.repositories.appointments};
}

describe('listInRange', () => {
  it('adds the name and allergies of the patient', async () => {
    const {repository, appointment} = await createAppointmentStore(
      {},
      {allergies: ['Latex']},
    );

    expect(await repository.listInRange(DAY)).toEqual([
      {
        id: appointment.id,
        patient_id: appointment.patient_id,
        staff_id: appointment.staff_id,
        starts_at: appointment.starts_at,
        ends_at: appointment.ends_at,
        reason: appointment.reason,
        status: appointment.status,
        patient_name: 'Mara Lindqvist',
        allergies: ['Latex'],
      },
    ]);
  });

  it.each([
    ['2027-02-09', '16:01-00:01', 1],
    ['2027-02-09', '23:00-00:00', 0],
    ['2027-02-10', '23:30-00:45', 1],
    ['2027-02-11', '00:00-00:30', 0],
  ])('counts %s %s on 10 February as %i', async (date, times, rowCount) => {
    const {repository} = await createAppointmentStore(buildRange(times, date));

    expect(await repository.listInRange(DAY)).toHaveLength(rowCount);
  });

  it('hides the appointments of a deleted patient', async () => {
    const {repository} = await createAppointmentStore({}, {deleted: true});

    expect(await repository.listInRange(DAY)).toEqual([]);
  });

  it('includes an appointment that was pulled before its patient', async () => {
    const {repository} = await createAppointmentStore({
      patient_id: buildPatient().id,
    });

    expect(await repository.listInRange(DAY)).toMatchObject([
      {patient_name: null},
    ]);
  });

  it('reads a bounded range of an index', async () => {
    const {store, repository} = await createAppointmentStore();
    const query = jest.spyOn(store.database, 'query');
    await repository.listInRange(DAY);
    const [sql, parameters] = query.mock.calls[0];

    const plan = await store.database.query(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );

    expect(plan.map(step => step.detail)).toEqual([
      expect.stringContaining('(starts_at>? AND starts_at<?)'),
      expect.stringContaining('SEARCH patients'),
    ]);
  });
});

describe('edits', () => {
  it('queues only the times of a rescheduled appointment', async () => {
    const {store, repository, appointment} = await createAppointmentStore();
    const range = buildRange('11:00-11:20');

    await repository.reschedule(appointment.id, range);

    const [change] = await store.listChanges();
    expect(change.payload).toEqual({...range, updated_at: expect.any(String)});
  });

  it('refuses to reschedule an appointment in progress', async () => {
    const {repository, appointment} = await createAppointmentStore({
      status: 'in_progress',
    });

    await expect(
      repository.reschedule(appointment.id, buildRange('11:00-11:20')),
    ).rejects.toThrow(AppointmentStatusError);
  });

  it('refuses to reassign a cancelled appointment', async () => {
    const {store, repository, appointment} = await createAppointmentStore({
      status: 'cancelled',
    });

    await expect(
      repository.reassign(appointment.id, store.staffId),
    ).rejects.toThrow(AppointmentStatusError);
  });

  it('refuses to cancel an appointment that is done', async () => {
    const {repository, appointment} = await createAppointmentStore({
      status: 'done',
    });

    await expect(
      repository.changeStatus(appointment.id, 'cancelled'),
    ).rejects.toThrow(AppointmentStatusError);
  });

  it('edits the reason of an appointment that is done', async () => {
    const {repository, appointment} = await createAppointmentStore({
      status: 'done',
    });

    await repository.updateReason(appointment.id, 'Cough');

    expect(await repository.findById(appointment.id)).toMatchObject({
      status: 'done',
      reason: 'Cough',
    });
  });
});
