import {randomBytes} from 'node:crypto';
import {buildInsert, buildPatient} from '../../../test/factories';
import {
  createEmptyDatabase,
  openWrite,
  pushRelatedRows,
  setUpTestServer,
  TestClient,
  type TestMember,
} from '../../../test/support/server';
import {ServerProcess} from '../../../test/support/server/ServerProcess';
import {startSmtpServer} from '../../../test/support/server/startSmtpServer';

const server = setUpTestServer();
const processes: ServerProcess[] = [];
let smtpServer: Awaited<ReturnType<typeof startSmtpServer>>;

beforeAll(async () => {
  smtpServer = await startSmtpServer();
});

afterEach(() => Promise.all(processes.splice(0).map(child => child.stop())));

afterAll(() => smtpServer.close());

function startProcess(environment: Record<string, string> = {}) {
  const child = new ServerProcess({
    DATABASE_URL: server.database.url,
    ATTACHMENT_DIRECTORY: server.attachmentDirectory,
    SMTP_URL: smtpServer.url,
    ...environment,
  });
  processes.push(child);
  return child;
}

async function signIn(child: ServerProcess, member: TestMember) {
  const client = new TestClient(await child.waitForUrl());
  await client.signIn(member);
  return client;
}

it('migrates once when two processes start on an empty database', async () => {
  const {url} = await createEmptyDatabase();
  const children = [
    startProcess({DATABASE_URL: url}),
    startProcess({DATABASE_URL: url}),
  ];

  const lines = await Promise.all(
    children.map(child => child.waitForLog('migrations applied')),
  );

  expect(lines.map(line => line.migrations).sort()).toEqual([
    [],
    expect.arrayContaining(['0002_clinic_data']),
  ]);
});

it('serves a file that another process received', async () => {
  const {head} = await server.createClinic();
  const {id, size_bytes} = (await pushRelatedRows(head)).attachments;
  const bytes = randomBytes(size_bytes);
  await head.client.uploadFile(id, bytes);

  const client = await signIn(startProcess(), head);

  expect((await client.get(`/attachments/${id}`)).bytes).toEqual(bytes);
});

it('finishes an open request before it exits on SIGTERM', async () => {
  const {clinic, head} = await server.createClinic();
  const child = startProcess();
  const client = await signIn(child, head);
  const write = await openWrite(server, clinic.id);
  const push = client.pushChange(
    buildInsert('patients', buildPatient({clinic_id: clinic.id})),
  );
  await write.waitForBlockedWriter();

  const exitCode = child.stop();
  await child.waitForLog('server stopping');
  await write.commit();

  expect((await push).status).toBe('ok');
  expect(await exitCode).toBe(0);
});

it('exits with a message that names an unusable variable', async () => {
  const child = startProcess({ATTACHMENT_DIRECTORY: __filename});

  expect(await child.exitCode).toBe(1);
  expect(child.errorOutput).toMatch(/^ATTACHMENT_DIRECTORY is not usable/);
});
