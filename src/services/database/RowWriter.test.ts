import {HOUR_MS, toTimestamp} from '@chartwren/domain';
import {ZodError} from 'zod';
import {FakeDatabaseAdapter} from '../../../dev/fakes/FakeDatabaseAdapter';
import {
  buildAppointment,
  buildMeasurement,
  buildPatient,
  buildVisit,
} from '../../../test/factories';
import {
  createTestStore,
  type TestStore,
} from '../../../test/support/phone/TestStore';
import {updateCheckpoint} from './syncCheckpoint';

const patient = buildPatient({allergies: ['Latex']});
const appointment = buildAppointment();
const visit = buildVisit();

let adapter: FakeDatabaseAdapter;
let store: TestStore;

beforeEach(async () => {
  adapter = new FakeDatabaseAdapter();
  store = await createTestStore(adapter);
  await store.storeRows('patients', [patient]);
  await store.storeRows('appointments', [appointment]);
  await store.storeRows('visits', [visit]);
});

async function listPayloads() {
  const changes = await store.listChanges();
  return changes.map(({payload}) => ({...payload, updated_at: undefined}));
}

describe('insert', () => {
  it('stores a row that reads back unchanged', async () => {
    const row = await store.insertRow(
      'patients',
      buildPatient({
        full_name: '"أحمد" \\ 🙂',
        phone: '007',
        conditions: ['[1]'],
      }),
    );

    expect(await store.findRow('patients', row.id)).toEqual(row);
  });

  it('rejects values that the schema refuses', async () => {
    const measurement = buildMeasurement({type: 'glucose', glucose_mmol: 50});

    await expect(store.insertRow('measurements', measurement)).rejects.toThrow(
      ZodError,
    );
  });

  it('stores no row if its change cannot be queued', async () => {
    adapter.beforeExecute = sql => {
      adapter.isDiskFull = sql.includes('pending_changes');
    };

    await expect(
      store.insertRow('measurements', buildMeasurement()),
    ).rejects.toThrow('disk is full');

    expect(await store.listRows('measurements')).toEqual([]);
  });

  it('corrects updated_at by the clock offset', async () => {
    await store.database.transaction(transaction =>
      updateCheckpoint(transaction, {clock_offset_ms: HOUR_MS}),
    );

    const row = await store.insertRow('measurements', buildMeasurement());

    expect(row.updated_at).toBe(toTimestamp(store.clock.now() + HOUR_MS));
  });

  it('stamps no time before the last pull', async () => {
    const lastPulledAt = toTimestamp(store.clock.now());
    await store.database.transaction(transaction =>
      updateCheckpoint(transaction, {last_pulled_at: lastPulledAt}),
    );
    store.clock.setTime('2000-01-01T00:00:00.000Z');

    const row = await store.insertRow('measurements', buildMeasurement());

    expect(row.updated_at).toBe(lastPulledAt);
  });
});

describe('update', () => {
  it('queues only the changed fields', async () => {
    await store.updateRow('patients', patient.id, {...patient, phone: '555'});

    expect(await listPayloads()).toEqual([{phone: '555'}]);
  });

  it('queues nothing if no field changed', async () => {
    await store.updateRow('patients', patient.id, {allergies: ['Latex']});

    expect(await listPayloads()).toEqual([]);
  });

  it('sends the previous value of a changed list', async () => {
    await store.updateRow('patients', patient.id, {allergies: []});

    expect(await listPayloads()).toEqual([
      {allergies: [], previous_values: {allergies: ['Latex']}},
    ]);
  });

  it('keeps an allergy that a sync added after the form opened', async () => {
    await store.storeRows('patients', [
      {...patient, allergies: ['Latex', 'Egg']},
    ]);

    const row = await store.updateRow(
      'patients',
      patient.id,
      {allergies: ['Iodine']},
      patient,
    );

    expect(row.allergies).toEqual(['Egg', 'Iodine']);
  });

  it('sends starts_at with a changed ends_at', async () => {
    const ends_at = '2027-02-10T10:00:00.000Z';

    await store.updateRow('appointments', appointment.id, {ends_at});

    expect(await listPayloads()).toEqual([
      {starts_at: appointment.starts_at, ends_at},
    ]);
  });

  it('rejects a change that makes the row invalid', async () => {
    const update = store.updateRow('appointments', appointment.id, {
      ends_at: appointment.starts_at,
    });

    await expect(update).rejects.toThrow(ZodError);
  });

  it('stamps an edit after its row when the clock is behind', async () => {
    store.clock.setTime('2000-01-01T00:00:00.000Z');

    const row = await store.updateRow('patients', patient.id, {phone: '555'});

    expect(Date.parse(row.updated_at)).toBe(Date.parse(patient.updated_at) + 1);
  });

  it('makes a renamed patient searchable by the new name', async () => {
    await store.updateRow('patients', patient.id, {full_name: 'Inés Ibáñez'});

    expect(await store.repositories.patients.search('ibanez', 10)).toHaveLength(
      1,
    );
  });

  it('replaces the earlier autosave of the same field only', async () => {
    await store.updateRow('visits', visit.id, {notes: 'Dry'});
    await store.updateRow('visits', visit.id, {diagnosis: 'Asthma'});
    await store.updateRow('visits', visit.id, {notes: 'Dry cough'});

    expect(await listPayloads()).toEqual([
      {diagnosis: 'Asthma'},
      {notes: 'Dry cough'},
    ]);
  });
});
