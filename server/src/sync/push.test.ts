import type {Change} from '@chartwren/domain';
import {buildInserts, buildRelatedRows} from '../../../test/factories';
import {
  setUpTestServer,
  type TestMember,
  type TestReply,
} from '../../../test/support/server';

const server = setUpTestServer();

describe.each(['visits', 'change_log'])(
  'a push whose write to %s fails',
  table => {
    let head: TestMember;
    let changes: Change[];
    let reply: TestReply;

    beforeEach(async () => {
      ({head} = await server.createClinic());
      changes = buildInserts(buildRelatedRows(head));
      await server.pool.query(
        `ALTER TABLE ${table} ADD CONSTRAINT reject_rows CHECK (false) NOT VALID`,
      );
      reply = await head.client.post('/sync/push', {changes});
      await server.pool.query(
        `ALTER TABLE ${table} DROP CONSTRAINT reject_rows`,
      );
    });

    it('is applied when it is sent again', async () => {
      const results = await head.client.pushChanges(changes);

      expect(results).toMatchObject(
        changes.map(({row_id}) => ({status: 'ok', row: {id: row_id}})),
      );
    });

    it('gets 500', () => {
      expect(reply.status).toBe(500);
    });

    it('stores no patient and no log entry', async () => {
      const {rows} = await server.pool.query(
        `SELECT id FROM patients WHERE clinic_id = $1
         UNION ALL SELECT id FROM change_log WHERE clinic_id = $1`,
        [head.clinicId],
      );

      expect(rows).toEqual([]);
    });
  },
);
