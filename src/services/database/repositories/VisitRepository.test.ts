import {DAY_MS, getDayBounds, MINUTE_MS} from '@chartwren/domain';
import {
  buildAppointment,
  buildPatient,
  buildVisit,
} from '../../../../test/factories';
import {
  createVisitStore,
  type VisitStore,
} from '../../../../test/support/phone/createVisitStore';
import {getRow} from '../readRows';
import {updateCheckpoint} from '../syncCheckpoint';
import {AppointmentStatusError} from './AppointmentRepository';
import {RESUME_WINDOW_MINUTES, type VisitRepository} from './VisitRepository';

const NOW = '2027-02-10T09:20:30.000Z';

let store: VisitStore;
let visits: VisitRepository;

beforeEach(async () => {
  store = await createVisitStore();
  store.clock.setTime(NOW);
  visits = store.repositories.visits;
});

describe('startForAppointment', () => {
  it('creates one visit when called twice at once', async () => {
    const appointment = buildAppointment();
    await store.storeRows('appointments', [appointment]);

    await Promise.all([
      visits.startForAppointment(appointment.id),
      visits.startForAppointment(appointment.id),
    ]);

    expect(await store.listChanges()).toMatchObject([
      {op: 'update', payload: {status: 'in_progress'}},
      {
        op: 'insert',
        payload: {appointment_id: appointment.id, started_at: NOW},
      },
    ]);
  });

  it('refuses a cancelled appointment', async () => {
    const appointment = buildAppointment({status: 'cancelled'});
    await store.storeRows('appointments', [appointment]);

    await expect(visits.startForAppointment(appointment.id)).rejects.toThrow(
      AppointmentStatusError,
    );
  });
});

describe('starting without a booking', () => {
  const patient = buildPatient();

  it('books a walk-in at the current minute', async () => {
    const visit = await visits.startWalkIn(patient.id, 'Cough');

    expect(
      await getRow(store.database, 'appointments', visit.appointment_id!),
    ).toMatchObject({
      starts_at: '2027-02-10T09:20:00.000Z',
      status: 'in_progress',
      reason: 'Cough',
    });
  });

  it.each(['startWalkIn', 'startUnscheduled'] as const)(
    '%s returns the same visit when called twice at once',
    async method => {
      const [first, second] = await Promise.all([
        visits[method](patient.id, ''),
        visits[method](patient.id, ''),
      ]);

      expect(second.id).toBe(first.id);
    },
  );

  it('does not resume a visit that was left open earlier', async () => {
    const first = await visits.startUnscheduled(patient.id);
    await store.clock.advance(RESUME_WINDOW_MINUTES * MINUTE_MS);

    const second = await visits.startUnscheduled(patient.id);

    expect(second.id).not.toBe(first.id);
  });
});

describe('complete', () => {
  it('completes the appointment', async () => {
    await visits.complete(store.visitId);

    expect((await store.getAppointment()).status).toBe('done');
  });

  it.each(['cancelled', 'no_show', 'done'] as const)(
    'ends the visit and keeps the synced appointment status %s',
    async status => {
      await store.storeRows('appointments', [
        {...store.rows.appointments, status},
      ]);

      await visits.complete(store.visitId);

      expect((await store.getVisit()).ended_at).toBe(NOW);
      expect((await store.getAppointment()).status).toBe(status);
    },
  );

  it('keeps the first end time when called again', async () => {
    await visits.complete(store.visitId);
    await store.clock.advance(MINUTE_MS);

    await visits.complete(store.visitId);

    expect((await store.getVisit()).ended_at).toBe(NOW);
  });

  it('never ends a visit before its start', async () => {
    store.clock.setTime('2027-02-10T08:40:00.000Z');

    await visits.complete(store.visitId);

    expect((await store.getVisit()).ended_at).toBe(
      store.rows.visits.started_at,
    );
  });
});

describe('completeAppointment', () => {
  it('ends the open visit', async () => {
    await visits.completeAppointment(store.appointmentId);

    expect((await store.getVisit()).ended_at).toBe(NOW);
  });
});

describe('markEnteredInError', () => {
  it.each(['visits', 'prescriptions', 'measurements', 'attachments'] as const)(
    'marks its row in %s',
    async table => {
      await visits.markEnteredInError(store.visitId);

      const row = await getRow(store.database, table, store.rows[table].id);
      expect(row.entered_in_error).toBe(true);
    },
  );

  it('completes an open visit', async () => {
    await visits.markEnteredInError(store.visitId);

    expect((await store.getVisit()).ended_at).toBe(NOW);
    expect((await store.getAppointment()).status).toBe('done');
  });

  it('keeps the appointment in progress while it has another open visit', async () => {
    await store.storeRows('visits', [
      buildVisit({
        patient_id: store.patientId,
        appointment_id: store.appointmentId,
      }),
    ]);

    await visits.markEnteredInError(store.visitId);

    expect((await store.getAppointment()).status).toBe('in_progress');
  });
});

describe('open visit lists', () => {
  it('lists only the member’s open visits as unfinished', async () => {
    await store.storeRows('visits', [
      buildVisit({patient_id: store.patientId}),
      buildVisit({
        patient_id: store.patientId,
        staff_id: store.staffId,
        ended_at: NOW,
      }),
    ]);

    expect(await visits.listUnfinished(store.staffId, NOW)).toMatchObject([
      {id: store.visitId, patient_name: store.rows.patients.full_name},
    ]);
  });

  it('lists only that day’s patients as in progress', async () => {
    await store.storeRows('visits', [
      buildVisit({started_at: '2027-02-09T09:00:00.000Z'}),
    ]);

    const patientIds = await visits.listInProgressPatientIds(
      getDayBounds('2027-02-10', 'UTC'),
    );

    expect(patientIds).toEqual([store.patientId]);
  });
});

describe('on a phone whose clock is a day behind', () => {
  const SERVER_TIME = '2027-02-11T09:20:30.000Z';

  beforeEach(() =>
    store.database.transaction(transaction =>
      updateCheckpoint(transaction, {clock_offset_ms: DAY_MS}),
    ),
  );

  it("starts a walk-in at the server's time", async () => {
    const visit = await visits.startWalkIn(store.patientId, 'Cough');

    expect(visit.started_at).toBe(SERVER_TIME);
    expect(
      await getRow(store.database, 'appointments', visit.appointment_id),
    ).toMatchObject({starts_at: '2027-02-11T09:20:00.000Z'});
  });

  it("ends a visit at the server's time", async () => {
    await visits.complete(store.visitId);

    expect((await store.getVisit()).ended_at).toBe(SERVER_TIME);
  });
});
