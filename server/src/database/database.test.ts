import {WRITABLE_TABLES} from '@chartwren/domain';
import {escapeIdentifier} from 'pg';
import {withAdministrationClient} from '../../../dev/database/administration';
import {buildInsert, buildPatient, buildUpdate} from '../../../test/factories';
import {
  BLOCKED_SESSIONS_SQL,
  openWrite,
  pushRelatedRows,
  setUpTestServer,
  waitUntil,
  type TestMember,
} from '../../../test/support/server';

const server = setUpTestServer();
let head: TestMember;

beforeEach(async () => {
  ({head} = await server.createClinic());
});

function buildPatientInsert() {
  return buildInsert('patients', buildPatient({clinic_id: head.clinicId}));
}

describe('concurrent requests', () => {
  it('brings both rows after a push and a pull overlapped an open write', async () => {
    const write = await openWrite(server, head.clinicId);
    const change = buildPatientInsert();
    const push = head.client.pushChange(change);
    await write.waitForBlockedWriter();
    const {cursor} = await head.client.pullRows();
    await write.commit();
    await push;

    const {patients} = await head.client.pullRows({since: cursor});

    expect(patients.map(({id}) => id)).toEqual([
      write.patient.id,
      change.row_id,
    ]);
  });

  it("does not wait for another clinic's open write", async () => {
    const write = await openWrite(
      server,
      (
        await server.createClinic()
      ).clinic.id,
    );

    const result = await head.client.pushChange(buildPatientInsert());
    await write.commit();

    expect(result.status).toBe('ok');
  });

  it('applies once a change that arrives twice at the same time', async () => {
    const change = buildPatientInsert();

    const [first, second] = await Promise.all([
      head.client.pushChange(change),
      head.client.pushChange(change),
    ]);

    expect(second).toEqual({...first, status: 'ok'});
  });

  it('keeps every allergy that parallel pushes add', async () => {
    const {patients: patient} = await pushRelatedRows(head);
    const allergies = ['Aspirin', 'Iodine', 'Latex', 'Penicillin'];

    await Promise.all(
      allergies.map(allergy =>
        head.client.pushChange(
          buildUpdate('patients', patient, {
            allergies: [allergy],
            previous_values: {allergies: []},
          }),
        ),
      ),
    );

    const {patients} = await head.client.pullRows();
    expect(patients[0].allergies.sort()).toEqual(allergies);
  });
});

describe('a PostgreSQL restart', () => {
  function setAllowConnections(isAllowed: boolean) {
    return withAdministrationClient(client =>
      client.query(
        `ALTER DATABASE ${escapeIdentifier(
          server.database.name,
        )} ALLOW_CONNECTIONS ${isAllowed}`,
      ),
    );
  }

  async function runDuringOutage<Result>(operation: () => Promise<Result>) {
    await setAllowConnections(false);
    await withAdministrationClient(client =>
      client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [server.database.name],
      ),
    );
    await waitUntil(() => server.pool.totalCount === 0);
    return operation().finally(() => setAllowConnections(true));
  }

  it.each(['/health', '/sync'])(
    'answers %s with 503 during the outage',
    async path => {
      const reply = await runDuringOutage(() => head.client.get(path));

      expect(reply).toMatchObject({status: 503, body: {code: 'unavailable'}});
    },
  );

  it('accepts a push after the outage', async () => {
    await runDuringOutage(() => head.client.get('/sync'));

    expect((await head.client.pushChange(buildPatientInsert())).status).toBe(
      'ok',
    );
  });

  it('answers 503 to a push whose connection is lost in its transaction', async () => {
    const write = await openWrite(server, head.clinicId);
    const push = head.client.post('/sync/push', {
      changes: [buildPatientInsert()],
    });
    await write.waitForBlockedWriter();

    await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM (${BLOCKED_SESSIONS_SQL}) AS blocked`,
    );
    const reply = await push;
    await write.commit();

    expect(reply.status).toBe(503);
  });
});

it('reads dates and timestamps as text, and decimals as numbers', async () => {
  const {rows} = await server.pool.query(
    "SELECT date '1984-03-01', timestamptz '2027-02-10 09:00+05:45', numeric '68.5'",
  );

  expect(Object.values(rows[0])).toEqual([
    '1984-03-01',
    '2027-02-10T03:15:00.000Z',
    68.5,
  ]);
});

it.each(WRITABLE_TABLES)(
  'checks a reference to %s by primary key, also without statistics',
  async table => {
    const {rows} = await server.pool.query(
      `EXPLAIN SELECT FROM ${table} WHERE id = $1 AND clinic_id = $1 FOR KEY SHARE`,
      [head.clinicId],
    );

    expect(JSON.stringify(rows)).toContain(`${table}_pkey`);
  },
);
