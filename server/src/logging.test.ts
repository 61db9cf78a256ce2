import {buildUpdate} from '../../test/factories';
import {
  pushRelatedRows,
  setUpTestServer,
  waitUntil,
  type TestReply,
} from '../../test/support/server';
import {createLogger} from './logging';

const lines: string[] = [];
const server = setUpTestServer({
  logger: createLogger({write: line => lines.push(line)}),
});

async function findRequestLine({headers}: TestReply) {
  const findLine = () =>
    lines
      .map(line => JSON.parse(line))
      .find(
        line => line.request_id === headers.get('X-Request-Id') && line.status,
      );
  await waitUntil(() => findLine() !== undefined);
  return findLine();
}

it('logs a request under the id in its reply', async () => {
  const reply = await server.client.get('/health');

  expect(await findRequestLine(reply)).toMatchObject({
    method: 'GET',
    route: '/health',
    status: 200,
  });
});

it('logs the ids that repeat a revocation after a restore', async () => {
  const {clinic, head} = await server.createClinic();
  const {staffId} = await server.addMember(clinic.id);

  await head.client.post(`/staff/${staffId}/revoke`);

  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      msg: 'member revoked',
      clinic_id: clinic.id,
      staff_id: staffId,
    }),
  );
});

it('logs no token, body or URL text', async () => {
  const {head} = await server.createClinic();
  await pushRelatedRows(head);

  await findRequestLine(await head.client.get('/Lindqvist?name=Lindqvist'));

  expect(lines.join()).not.toContain('Lindqvist');
  expect(lines.join()).not.toContain(head.tokens.access_token);
});

describe('a database error that quotes a row', () => {
  let reply: TestReply;

  beforeAll(async () => {
    const {head} = await server.createClinic();
    const {visits: visit} = await pushRelatedRows(head);
    await server.pool.query(
      "ALTER TABLE visits ADD CONSTRAINT empty_notes CHECK (notes = '')",
    );
    reply = await head.client.post('/sync/push', {
      changes: [buildUpdate('visits', visit, {notes: 'Otitis'})],
    });
  });

  it('is logged with its code and constraint', async () => {
    expect(await findRequestLine(reply)).toMatchObject({
      level: 50,
      status: 500,
      err: {code: '23514', constraint: 'empty_notes'},
    });
  });

  it('puts the row in neither the log nor the reply', async () => {
    await findRequestLine(reply);

    expect(lines.join() + reply.bytes).not.toContain('Otitis');
  });
});
