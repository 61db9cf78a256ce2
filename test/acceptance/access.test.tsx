import {screen} from '@testing-library/react-native';
import {createSmtpMailer} from '../../server/src/mail/smtpMailer';
import {listStoredItems} from '../support/phone/setUpAccountTests';
import {
  executeCommand,
  generateCredentials,
  getLatestCode,
} from '../support/server';
import {
  startSmtpServer,
  type TestSmtpServer,
} from '../support/server/startSmtpServer';
import {
  EMPTY_TODAY,
  findControl,
  inviteByEmail,
  launchSignedOutPhone,
  setUpAcceptanceTests,
  signIn,
  startHeadlessPhone,
  tap,
  typeText,
} from './support';

const server = setUpAcceptanceTests();

describe('a new clinic', () => {
  const MAIL_FROM = 'chartwren@clinic.example';
  let smtp: TestSmtpServer;

  beforeAll(async () => {
    smtp = await startSmtpServer();
    const mailer = createSmtpMailer(smtp.url, MAIL_FROM);
    jest
      .spyOn(server.mailer, 'send')
      .mockImplementation(message => mailer.send(message));
  });

  afterAll(async () => {
    jest.mocked(server.mailer.send).mockRestore();
    await smtp.close();
  });

  function runCreateClinic(headEmail: string) {
    const options = [
      '--name',
      'Elm Clinic',
      '--timezone',
      'UTC',
      '--head-email',
      headEmail,
    ];
    return executeCommand('createClinic', options, {
      DATABASE_URL: server.database.url,
      SMTP_URL: smtp.url,
      MAIL_FROM,
    });
  }

  async function joinClinic(
    {email, password}: ReturnType<typeof generateCredentials>,
    name: string,
  ) {
    const invitationCode = getLatestCode(smtp.messages, email);
    await launchSignedOutPhone();
    await tap('Create account');
    await typeText('E-mail', email);
    await tap('Send code');
    await typeText('Code from the e-mail', getLatestCode(smtp.messages, email));
    await typeText('Your name', name);
    await typeText('Password', password);
    await tap('Create account');
    await tap('Enter invitation code');
    await typeText('Invitation code', invitationCode);
    await tap('Join clinic');
  }

  it("gets from an empty database to an invited doctor's Today over SMTP", async () => {
    const [head, doctor] = [generateCredentials(), generateCredentials()];
    // The command dates its invitation by the system clock.
    server.clock.setTime(Date.now());

    await runCreateClinic(head.email);
    await joinClinic(head, 'Dr Noor Haddad');
    await tap('Settings');
    await inviteByEmail(doctor.email);
    await joinClinic(doctor, 'Dr Samir Aziz');

    expect(screen.getByText(EMPTY_TODAY)).toBeVisible();
    await tap('Settings');
    expect(screen.getByText('Doctor · Elm Clinic')).toBeVisible();
  });
});

describe('signing in', () => {
  it('[acceptance check 10: No access] shows Access not granted and the identifier without a membership', async () => {
    const account = await server.createAccount();
    await launchSignedOutPhone();

    await signIn(account);

    expect(
      screen.getByText('Access not granted. Ask your clinic head'),
    ).toBeVisible();
    expect(screen.getByText(account.accountId)).toBeVisible();
  });

  it('points to the invitation code if Check again finds no membership', async () => {
    const account = await server.createAccount();
    await launchSignedOutPhone();
    await signIn(account);

    await tap('Check again');

    expect(screen.getByText(/enter the invitation code/)).toBeVisible();
  });

  it('explains a wrong password', async () => {
    const {email} = await server.createAccount();
    await launchSignedOutPhone();

    await signIn({...generateCredentials(), email});

    expect(screen.getByText('The e-mail or password is wrong.')).toBeVisible();
  });

  it('works with a password set through Forgot password', async () => {
    const {email} = (await server.createClinic()).head;
    const {password} = generateCredentials();
    await launchSignedOutPhone();

    await tap('Forgot password');
    await typeText('E-mail', email);
    await tap('Send code');
    await typeText(
      'Code from the e-mail',
      getLatestCode(server.mailer.messages, email),
    );
    await typeText('New password', password);
    await tap('Set new password');
    await signIn({email, password});

    expect(screen.getByText(EMPTY_TODAY)).toBeVisible();
  });
});

describe('a start-up failure', () => {
  it('replaces the splash screen with a retry while the keychain is unreadable', async () => {
    const phone = await startHeadlessPhone((await server.createClinic()).head);
    phone.services.secureStorage.readError = new Error('keychain is locked');
    await phone.launchApp();
    expect(phone.services.splashScreen.isVisible).toBe(false);
    phone.services.secureStorage.readError = null;

    await tap('Retry');

    expect(screen.getByText(EMPTY_TODAY)).toBeVisible();
  });

  it('offers a confirmed erase when the key is missing', async () => {
    const {head} = await server.createClinic();
    const phone = await startHeadlessPhone(head);
    phone.services.secureStorage.items.delete(`database-key.${head.userId}`);
    await phone.launchApp();

    await tap('Erase local data');
    expect(phone.services.database.files.size).toBe(1);
    await tap('Erase local data');

    expect(await findControl('Sign in')).toBeVisible();
    expect(listStoredItems(phone.services)).toEqual([]);
  });
});
