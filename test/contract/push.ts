import {randomUUID} from 'node:crypto';
import {toTimestamp} from '@chartwren/domain';
import {
  buildDelete,
  buildInsert,
  buildMeasurement,
  buildPatient,
  buildUpdate,
  type RelatedRows,
} from '../factories';
import {pushRelatedRows, type TestMember} from '../support/server';
import type {ContractServer} from './support';

const EARLIER = '2026-06-01T09:00:00.000Z';
const LATER = '2026-06-01T10:00:00.000Z';

export function definePushTests(server: ContractServer) {
  let head: TestMember;
  let rows: RelatedRows;

  beforeEach(async () => {
    ({head} = await server.createClinic());
    rows = await pushRelatedRows(head);
  });

  function buildNotesUpdate(notes: string, updatedAt: string) {
    return buildUpdate('visits', rows.visits, {notes, updated_at: updatedAt});
  }

  it('accepts an empty batch', async () => {
    expect(await head.client.pushChanges([])).toEqual([]);
  });

  it('returns the row that a pull then gives', async () => {
    const {cursor} = await head.client.pullRows();

    const result = await head.client.pushChange(
      buildNotesUpdate('Improving', LATER),
    );

    expect((await head.client.pullRows({since: cursor})).visits).toEqual([
      result.row,
    ]);
  });

  it('answers a repeated insert as it answered the first', async () => {
    const change = buildInsert('prescriptions', {
      ...rows.prescriptions,
      id: randomUUID(),
    });
    const first = await head.client.pushChange(change);

    expect(await head.client.pushChange(change)).toEqual({
      ...first,
      status: 'ok',
    });
  });

  it('does not apply a repeated update again', async () => {
    const change = buildNotesUpdate('First', LATER);
    await head.client.pushChanges([change, buildNotesUpdate('Second', LATER)]);

    expect(await head.client.pushChange(change)).toMatchObject({
      status: 'ok',
      row: {notes: 'Second'},
    });
  });

  it('repeats a conflict with its lost fields', async () => {
    const change = buildNotesUpdate('Older', EARLIER);
    await head.client.pushChanges([buildNotesUpdate('Newer', LATER), change]);

    expect(await head.client.pushChange(change)).toMatchObject({
      status: 'conflict',
      lost_fields: ['notes'],
      row: {notes: 'Newer'},
    });
  });

  it('evaluates a rejected change again', async () => {
    const patient = buildPatient({clinic_id: head.clinicId});
    const change = buildUpdate('patients', patient, {phone: '555 0100'});
    await head.client.pushChanges([change, buildInsert('patients', patient)]);

    expect(await head.client.pushChange(change)).toMatchObject({
      status: 'ok',
      row: {phone: '555 0100'},
    });
  });

  it('returns the current row with an error', async () => {
    const result = await head.client.pushChange(
      buildInsert('patients', {...rows.patients, full_name: 'Ivo Brandt'}),
    );

    expect(result).toMatchObject({
      reason: 'duplicate_id',
      row: {full_name: rows.patients.full_name},
    });
  });

  it('keeps an older edit of another field from a later push', async () => {
    await head.client.pushChange(buildNotesUpdate('Improving', LATER));

    const result = await head.client.pushChange(
      buildUpdate('visits', rows.visits, {
        diagnosis: 'Otitis',
        updated_at: EARLIER,
      }),
    );

    expect(result).toMatchObject({
      status: 'ok',
      row: {notes: 'Improving', diagnosis: 'Otitis'},
    });
  });

  it("clamps a future updated_at to the server's time", async () => {
    const result = await head.client.pushChange(
      buildNotesUpdate('Improving', '2099-01-01T00:00:00.000Z'),
    );

    expect(result.row?.updated_at).toBe(toTimestamp(server.clock.now()));
  });

  it('sets created_by to the author, whatever the payload says', async () => {
    const doctor = await server.addMember(head.clinicId);

    const result = await doctor.client.pushChange(
      buildInsert('prescriptions', {
        ...rows.prescriptions,
        id: randomUUID(),
        created_by: head.staffId,
      }),
    );

    expect(result.row).toMatchObject({created_by: doctor.staffId});
  });

  it('keeps a patient who has a visit', async () => {
    const result = await head.client.pushChange(
      buildDelete(rows.patients, LATER),
    );

    expect(result).toMatchObject({
      status: 'conflict',
      lost_fields: ['deleted'],
      row: {deleted: false},
    });
  });

  it('brings a deleted patient back with a new measurement', async () => {
    const patient = buildPatient({clinic_id: head.clinicId});
    await head.client.pushChanges([
      buildInsert('patients', patient),
      buildDelete(patient, LATER),
    ]);
    const {cursor} = await head.client.pullRows();

    await head.client.pushChange(
      buildInsert(
        'measurements',
        buildMeasurement({
          clinic_id: head.clinicId,
          patient_id: patient.id,
          type: 'glucose',
          glucose_mmol: 5.55,
        }),
      ),
    );

    expect(await head.client.pullRows({since: cursor})).toMatchObject({
      patients: [{id: patient.id, deleted: false}],
      measurements: [{glucose_mmol: 5.55}],
    });
  });

  it("stores a user's text unchanged", async () => {
    const text = `O'Dwyer "أحمد" 检验 💊 \\u0000 {a,b} $1 --\n<b>`;
    const values = {full_name: text, allergies: [text, 'NULL']};

    await head.client.pushChange(
      buildUpdate('patients', rows.patients, values),
    );

    expect((await head.client.pullRows()).patients).toMatchObject([values]);
  });

  it('accepts a full batch of 8 kB notes', async () => {
    const changes = Array.from({length: 500}, (_, index) =>
      buildNotesUpdate(String(index).padEnd(8 * 1024), LATER),
    );

    const results = await head.client.pushChanges(changes);

    expect(results.map(({id, status}) => [id, status])).toEqual(
      changes.map(({id}) => [id, 'ok']),
    );
  });
}
