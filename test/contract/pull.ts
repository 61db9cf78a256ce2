import {
  MAX_NOTE_LENGTH,
  MINUTE_MS,
  toTimestamp,
  WRITABLE_TABLES,
} from '@chartwren/domain';
import {
  buildDelete,
  buildInsert,
  buildPatient,
  buildUpdate,
  buildVisit,
} from '../factories';
import {pushRelatedRows, type TestMember} from '../support/server';
import {listRowIds, type ContractServer} from './support';

export function definePullTests(server: ContractServer) {
  let head: TestMember;
  let cursor: string;

  beforeEach(async () => {
    ({head} = await server.createClinic());
    ({cursor} = await head.client.pullRows());
  });

  it('gives a new phone the clinic, staff and patients, but no chart rows', async () => {
    const rows = await pushRelatedRows(head);

    const reply = await head.client.pullRows();

    expect(listRowIds(reply)).toEqual([
      head.clinicId,
      head.staffId,
      rows.patients.id,
    ]);
  });

  it.each(WRITABLE_TABLES)(
    'returns a row of %s as it was pushed',
    async table => {
      const rows = await pushRelatedRows(head);
      const author = 'created_by' in rows[table] && {created_by: head.staffId};

      const reply = await head.client.pullRows({since: cursor});

      expect(reply[table]).toEqual([
        {...rows[table], ...author, synced_at: expect.any(String)},
      ]);
    },
  );

  it('returns no rows and the same cursor when nothing changed', async () => {
    const reply = await head.client.pullRows({since: cursor});

    expect(listRowIds(reply)).toEqual([]);
    expect(reply).toMatchObject({cursor, has_more: false});
  });

  it("reports the server's time", async () => {
    const reply = await head.client.pullRows({since: cursor});

    expect(reply.server_time).toBe(toTimestamp(server.clock.now()));
  });

  it('pages through the rows of every table, oldest first', async () => {
    const ids = Object.values(await pushRelatedRows(head)).map(row => row.id);

    const first = await head.client.pullRows({since: cursor, limit: 3});
    const second = await head.client.pullRows({since: first.cursor, limit: 3});

    expect([first, second].map(listRowIds)).toEqual([
      ids.slice(0, 3),
      ids.slice(3),
    ]);
    expect([first.has_more, second.has_more]).toEqual([true, false]);
  });

  it('ends a page early when its rows are large', async () => {
    const {patients: patient} = await pushRelatedRows(head);
    const visits = Array.from({length: 25}, () =>
      buildVisit({
        clinic_id: head.clinicId,
        patient_id: patient.id,
        staff_id: head.staffId,
        notes: 'x'.repeat(MAX_NOTE_LENGTH),
      }),
    );
    await head.client.pushChanges(
      visits.map(visit => buildInsert('visits', visit)),
    );

    const first = await head.client.pullRows({since: cursor});
    const second = await head.client.pullRows({since: first.cursor});

    expect([first.has_more, second.has_more]).toEqual([true, false]);
    expect([...first.visits, ...second.visits]).toHaveLength(visits.length + 1);
  });

  it('leaves older chart rows out of every page of a first sync', async () => {
    const rows = await pushRelatedRows(head);
    const first = await head.client.pullRows({limit: 2});

    const second = await head.client.pullRows({
      since: first.cursor,
      baseline_cursor: first.baseline_cursor!,
    });

    expect(listRowIds(second)).toEqual([rows.patients.id]);
  });

  it('includes a chart row that changes between the pages of a first sync', async () => {
    const {visits: visit} = await pushRelatedRows(head);
    const first = await head.client.pullRows({limit: 2});
    await head.client.pushChange(
      buildUpdate('visits', visit, {notes: 'Improving'}),
    );

    const second = await head.client.pullRows({
      since: first.cursor,
      baseline_cursor: first.baseline_cursor!,
    });

    expect(second.visits).toMatchObject([{id: visit.id, notes: 'Improving'}]);
  });

  it('brings an edit that was made before the last pull and pushed after it', async () => {
    const {patients: patient} = await pushRelatedRows(head);
    const offlineEdit = buildUpdate('patients', patient, {
      allergies: ['Penicillin'],
      previous_values: {allergies: []},
      updated_at: toTimestamp(server.clock.now()),
    });
    await server.clock.advance(5 * MINUTE_MS);
    const lastPull = await head.client.pullRows({since: cursor});
    await server.clock.advance(5 * MINUTE_MS);
    await head.client.pushChange(offlineEdit);

    const reply = await head.client.pullRows({since: lastPull.cursor});

    expect(reply.patients).toMatchObject([{allergies: ['Penicillin']}]);
  });

  it("brings a row that was written after the server's clock moved back", async () => {
    const patient = buildPatient({clinic_id: head.clinicId});
    server.clock.setTime(server.clock.now() - MINUTE_MS);
    await head.client.pushChange(buildInsert('patients', patient));

    const reply = await head.client.pullRows({since: cursor});

    expect(listRowIds(reply)).toEqual([patient.id]);
  });

  it('includes a deleted patient', async () => {
    const patient = buildPatient({clinic_id: head.clinicId});
    await head.client.pushChanges([
      buildInsert('patients', patient),
      buildDelete(patient),
    ]);

    const reply = await head.client.pullRows({since: cursor});

    expect(reply.patients).toMatchObject([{id: patient.id, deleted: true}]);
  });
}
