import {WRITABLE_TABLES} from '@chartwren/domain';
import {buildUpdate, type RelatedRows} from '../factories';
import {pushRelatedRows, type TestMember} from '../support/server';
import type {ContractServer} from './support';

export function defineHistoryTests(server: ContractServer) {
  let head: TestMember;
  let rows: RelatedRows;

  beforeEach(async () => {
    ({head} = await server.createClinic());
    rows = await pushRelatedRows(head);
  });

  async function listEntries() {
    return (await head.client.getHistory(rows.patients.id)).entries;
  }

  it("lists only this patient's changes, newest first", async () => {
    await pushRelatedRows(head);

    const tables = (await listEntries()).map(entry => entry.table);

    expect(tables).toEqual([...WRITABLE_TABLES].reverse());
  });

  it('says who replaced which value and when', async () => {
    const doctor = await server.addMember(
      head.clinicId,
      'doctor',
      'Dr. Ada Voss',
    );
    const updatedAt = '2026-06-01T09:00:00.000Z';

    await doctor.client.pushChange(
      buildUpdate('patients', rows.patients, {
        full_name: 'Mara Berg',
        updated_at: updatedAt,
      }),
    );

    expect((await listEntries())[0]).toMatchObject({
      staff_id: doctor.staffId,
      staff_name: 'Dr. Ada Voss',
      op: 'update',
      updated_at: updatedAt,
      new_values: {full_name: 'Mara Berg'},
      replaced_values: {full_name: rows.patients.full_name},
    });
  });

  it('keeps text that lost a conflict', async () => {
    await head.client.pushChanges([
      buildUpdate('visits', rows.visits, {
        notes: 'Newer',
        updated_at: '2026-06-01T10:00:00.000Z',
      }),
      buildUpdate('visits', rows.visits, {
        notes: 'Older',
        updated_at: '2026-06-01T09:00:00.000Z',
      }),
    ]);

    expect((await listEntries())[0]).toMatchObject({
      status: 'conflict',
      lost_values: {notes: 'Older'},
    });
  });

  it('lists a repeated change once', async () => {
    const change = buildUpdate('visits', rows.visits, {notes: 'Improving'});

    await head.client.pushChanges([change, change]);
    await head.client.pushChange(change);

    expect(
      (await listEntries()).filter(entry => entry.op === 'update'),
    ).toHaveLength(1);
  });

  it('leaves out an update that changed nothing', async () => {
    await head.client.pushChange(buildUpdate('visits', rows.visits, {}));

    expect(await listEntries()).toHaveLength(WRITABLE_TABLES.length);
  });

  it('pages with next_before', async () => {
    const first = await head.client.getHistory(rows.patients.id, {limit: 3});
    const second = await head.client.getHistory(rows.patients.id, {
      limit: 3,
      before: first.next_before!,
    });

    expect([...first.entries, ...second.entries]).toEqual(await listEntries());
    expect(second.next_before).toBeNull();
  });
}
