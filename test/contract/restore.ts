import {
  serverRestoredErrorSchema,
  WRITABLE_TABLES,
  type SyncReply,
} from '@chartwren/domain';
import {buildInserts, buildRelatedRows, buildRestore} from '../factories';
import type {TestMember} from '../support/server';
import {listRowIds, type ContractServer} from './support';

export function defineRestoreTests(server: ContractServer) {
  let head: TestMember;
  let lastPull: SyncReply;

  beforeEach(async () => {
    ({head} = await server.createClinic());
    lastPull = await head.client.pullRows();
    await server.resetSync();
  });

  function pullWithOldGeneration() {
    return head.client.get('/sync', {
      since: lastPull.cursor,
      sync_generation: lastPull.sync_generation,
    });
  }

  it('answers an outdated pull with the restore point', async () => {
    expect(await pullWithOldGeneration()).toMatchObject({
      status: 409,
      body: {code: 'server_restored', restored_through: lastPull.cursor},
    });
  });

  it('accepts the generation that the refusal names', async () => {
    const {sync_generation} = serverRestoredErrorSchema.parse(
      (await pullWithOldGeneration()).body,
    );

    expect(await head.client.pullRows({sync_generation})).toMatchObject({
      sync_generation,
    });
  });

  it('refuses an outdated request for charts', async () => {
    const reply = await head.client.get('/charts', {
      patient_ids: buildRelatedRows(head).patients.id,
      sync_generation: lastPull.sync_generation,
    });

    expect(reply).toMatchObject({status: 409, body: {code: 'server_restored'}});
  });

  it('applies nothing of an outdated push', async () => {
    const reply = await head.client.post('/sync/push', {
      changes: buildInserts(buildRelatedRows(head)),
      sync_generation: lastPull.sync_generation,
    });

    expect(reply.status).toBe(409);
    expect((await head.client.pullRows()).patients).toEqual([]);
  });

  it('takes back the rows that a phone still holds', async () => {
    const rows = buildRelatedRows(head);

    await head.client.pushChanges(
      WRITABLE_TABLES.map(table => buildRestore(table, rows[table])),
    );

    const reply = await head.client.pullRows({since: lastPull.cursor});
    expect(listRowIds(reply)).toEqual(Object.values(rows).map(row => row.id));
  });

  it('names the first restore point to a phone that missed two restores', async () => {
    await server.addMember(head.clinicId);
    await server.resetSync();

    expect((await pullWithOldGeneration()).body.restored_through).toBe(
      lastPull.cursor,
    );
  });
}
