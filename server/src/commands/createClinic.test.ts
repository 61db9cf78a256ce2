import {
  createEmptyDatabase,
  executeCommand,
  generateCredentials,
  getLatestCode,
  setUpTestServer,
} from '../../../test/support/server';
import {
  startSmtpServer,
  type TestSmtpServer,
} from '../../../test/support/server/startSmtpServer';

const server = setUpTestServer();
let smtpServer: TestSmtpServer;

beforeEach(async () => {
  smtpServer = await startSmtpServer();
});

afterEach(() => smtpServer.close());

function createClinic({
  email = generateCredentials().email,
  timezone = 'Asia/Amman',
  databaseUrl = server.database.url,
}) {
  return executeCommand(
    'createClinic',
    ['--name', 'Hill Clinic', '--timezone', timezone, '--head-email', email],
    {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'no-reply@clinic.example',
    },
  );
}

it('e-mails a code that makes its recipient the head', async () => {
  // The command stamps the code's expiry from the system clock.
  server.clock.setTime(Date.now());
  const {client, email} = await server.createAccount();

  await createClinic({email});

  await client.post('/invitations/accept', {
    code: getLatestCode(smtpServer.messages, email),
  });
  expect((await client.get('/me')).body).toMatchObject({
    staff_member: {role: 'head', status: 'active'},
    clinic: {name: 'Hill Clinic', timezone: 'Asia/Amman'},
  });
});

it('prints the clinic id and the code, starting from an empty database', async () => {
  const database = await createEmptyDatabase();

  const {stdout} = await createClinic({databaseUrl: database.url}).finally(
    database.drop,
  );

  expect(stdout).toMatch(
    /^clinic_id: [\da-f-]{36}\ninvitation_code: [\dA-Z-]{14}\n$/,
  );
});

it('succeeds with a warning when the e-mail fails', async () => {
  smtpServer.isRejecting = true;

  expect(await createClinic({})).toMatchObject({
    exitCode: 0,
    stderr: expect.stringContaining('The e-mail failed'),
  });
});

it('names an unknown timezone', async () => {
  expect(await createClinic({timezone: 'Asia/Nowhere'})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--timezone "Asia/Nowhere"'),
  });
});
