import {
  executeCommand,
  setUpTestServer,
  type TestMember,
} from '../../../test/support/server';

const server = setUpTestServer();
let head: TestMember;
let doctor: TestMember;
let oldGeneration: string;

beforeAll(async () => {
  ({head} = await server.createClinic());
  doctor = await server.addMember(head.clinicId);
  oldGeneration = (await head.client.pullRows()).sync_generation;
  await executeCommand('resetSync', [], {DATABASE_URL: server.database.url});
});

it('ends a session without making its phone erase', async () => {
  expect((await doctor.client.get('/sync')).status).toBe(401);
});

it('tells a phone that signs in again that the server was restored', async () => {
  await head.client.signIn(head);

  const {body} = await head.client.get('/sync', {
    sync_generation: oldGeneration,
  });

  expect(body.code).toBe('server_restored');
});
