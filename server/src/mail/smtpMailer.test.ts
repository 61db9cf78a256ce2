import {
  startSmtpServer,
  type TestSmtpServer,
} from '../../../test/support/server/startSmtpServer';
import {createLogger} from '../logging';
import type {MailMessage} from './Mailer';
import {buildInvitationMessage, buildVerificationMessage} from './messages';
import {sendMail} from './sendMail';
import {createSmtpMailer} from './smtpMailer';

const RECIPIENT = {
  email: 'lina@clinic.example',
  code: '01234567',
  language: 'en',
} as const;

let smtpServer: TestSmtpServer;
let logText: string;

beforeAll(async () => {
  smtpServer = await startSmtpServer();
});

beforeEach(() => {
  smtpServer.isRejecting = false;
  logText = '';
});

afterAll(() => smtpServer.close());

async function deliverMessage(message: MailMessage) {
  const mailer = createSmtpMailer(smtpServer.url, 'no-reply@clinic.example');
  const logger = createLogger({write: line => (logText += line)});
  await sendMail({mailer, logger}, message);
  return smtpServer.messages[smtpServer.messages.length - 1];
}

function deliverInvitation(clinicName: string) {
  return deliverMessage(
    buildInvitationMessage({...RECIPIENT, role: 'doctor', clinicName}),
  );
}

it('delivers a verification code in the subject and both bodies', async () => {
  expect(await deliverMessage(buildVerificationMessage(RECIPIENT))).toEqual({
    from: 'no-reply@clinic.example',
    to: 'lina@clinic.example',
    subject: '01234567 is your Chartwren code',
    text: expect.stringContaining('01234567'),
    html: expect.stringContaining('01234567'),
  });
});

it('delivers an Arabic invitation from right to left', async () => {
  const message = buildInvitationMessage({
    ...RECIPIENT,
    language: 'ar',
    role: 'doctor',
    clinicName: 'عيادة النور',
  });

  expect(await deliverMessage(message)).toMatchObject({
    subject: 'انضم إلى عيادة النور على Chartwren',
    html: expect.stringContaining('lang="ar" dir="rtl"'),
  });
});

it('keeps markup in a clinic name as text', async () => {
  const {html} = await deliverInvitation('Hill & <b>Dale');

  expect(html).toContain('Hill &#38; &#60;b&#62;Dale');
});

it('keeps a line break in a clinic name out of the headers', async () => {
  expect(
    await deliverInvitation('Hill\r\nBcc: sam@clinic.example'),
  ).toMatchObject({
    to: 'lina@clinic.example',
    subject: 'Join Hill Bcc: sam@clinic.example on Chartwren',
  });
});

it('logs a refusal by its SMTP status, without the address or the code', async () => {
  smtpServer.isRejecting = true;

  await expect(
    deliverMessage(buildVerificationMessage(RECIPIENT)),
  ).rejects.toMatchObject({status: 502});

  expect(logText).toContain('"responseCode":550');
  expect(logText).not.toMatch(/lina|01234567/);
});
