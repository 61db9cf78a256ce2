import {MINUTE_MS} from '@chartwren/domain';
import {screen} from '@testing-library/react-native';
import {createSmtpMailer} from '../../server/src/mail/smtpMailer';
import {buildPatientDetails} from '../factories';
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
  advanceTime,
  createPhone,
  findControl,
  findField,
  setUpAcceptanceTests,
  signIn,
  startHeadlessPhone,
  startPhone,
  tap,
  typeText,
  type AcceptancePhone,
} from './support';

const EMPTY_TODAY = 'No appointments';

const server = setUpAcceptanceTests();

async function launchSignedOutPhone() {
  const phone = createPhone();
  await phone.launchApp();
  return phone;
}

async function openSettings() {
  const {head} = await server.createClinic();
  const phone = await startPhone(head);
  await tap('Settings');
  return {head, phone};
}

async function openInviteSheet() {
  await tap('Staff');
  await tap('Invite a colleague');
}

async function inviteByEmail(email: string) {
  await openInviteSheet();
  await typeText('E-mail', email);
  await tap('Send invitation');
}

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

describe('Staff', () => {
  it('[acceptance check 11: Revoke] revokes a doctor, whose phone erases and returns to Sign-in at its next sync', async () => {
    const {clinic, head} = await server.createClinic();
    const doctorPhone = await startHeadlessPhone(
      await server.addMember(clinic.id, 'doctor', 'Dr Samir Aziz'),
    );
    await doctorPhone.setAirplaneMode(true);
    await startPhone(head);
    await tap('Settings');
    await tap('Staff');

    await tap('Dr Samir Aziz');
    await tap('Revoke access');
    await tap('Revoke access');
    await doctorPhone.launchApp();
    expect(screen.getByText(EMPTY_TODAY)).toBeVisible();
    await doctorPhone.setAirplaneMode(false);

    expect(await findControl('Sign in')).toBeVisible();
    expect(listStoredItems(doctorPhone.services)).toEqual([]);
  });

  it('adds a member by an account identifier as it is typed', async () => {
    const {accountId} = await server.createAccount('Dr Samir Aziz');
    await openSettings();
    await openInviteSheet();

    await tap('By identifier');
    await typeText('Account identifier', ` ${accountId.toLowerCase()} `);
    await tap('Grant access');

    expect(await findControl('Dr Samir Aziz')).toHaveTextContent(/Doctor/);
  });

  it("changes a member's role", async () => {
    const {head} = await openSettings();
    await server.addMember(head.clinicId, 'doctor', 'Dr Samir Aziz');
    await tap('Staff');

    await tap('Dr Samir Aziz');
    await tap('Set role: Head');

    expect(await findControl('Dr Samir Aziz')).toHaveTextContent(/Head/);
  });

  it('resends an invitation whose e-mail failed', async () => {
    const {email} = generateCredentials();
    await openSettings();
    jest
      .spyOn(server.mailer, 'send')
      .mockRejectedValueOnce(new Error('connection refused'));
    await inviteByEmail(email);
    expect(screen.getByText(/its e-mail could not be sent/)).toBeVisible();

    await tap('Resend invitation');

    expect(server.mailer.findLastMessage(email)).toBeDefined();
  });
});

describe('Settings', () => {
  it.each([
    ['Sign out', 'Sign out and lose them'],
    ['Erase local data', 'Erase and lose them'],
  ])(
    '%s loses pending changes only after a confirmation that counts them',
    async (label, confirmLabel) => {
      const {phone} = await openSettings();
      await phone.setAirplaneMode(true);
      await phone.account.repositories.patients.create(buildPatientDetails());
      await phone.account.repositories.patients.create(buildPatientDetails());

      await tap(label);
      await tap('Cancel');
      await tap(label);
      expect(screen.getByText(/2 pending changes/)).toBeVisible();
      await tap(confirmLabel);

      expect(await findControl('Sign in')).toBeVisible();
      expect(listStoredItems(phone.services)).toEqual([]);
    },
  );

  it('erases a lost phone at its next sync', async () => {
    const {head} = await openSettings();
    const lostPhone = await startHeadlessPhone(head);

    await tap('Erase my other phones');
    await tap('Erase other phones');
    await lostPhone.syncNow();

    expect(listStoredItems(lostPhone.services)).toEqual([]);
  });

  it('switches to Arabic at once, and says that the direction needs a restart', async () => {
    await openSettings();

    await tap('Language');
    await tap('العربية');

    expect(
      screen.getByText(/يتغير اتجاه الواجهة عند التشغيل التالي/),
    ).toBeVisible();
  });
});

describe('the app lock', () => {
  async function lockOverOpenSheet(phone: AcceptancePhone) {
    const {deviceAuthentication} = phone.services;
    await openInviteSheet();
    await typeText('E-mail', 'half.typed@');
    deviceAuthentication.result = 'cancelled';
    await phone.setAppState('background');
    await advanceTime(5 * MINUTE_MS);
    await phone.setAppState('active');
  }

  it('hides the screen and its open sheet from screen readers', async () => {
    const {phone} = await openSettings();

    await lockOverOpenSheet(phone);

    expect(screen.getByRole('button')).toHaveTextContent('Unlock');
  });

  it('covers the screen only while the app is in the background', async () => {
    const {phone} = await openSettings();

    await phone.setAppState('background');
    expect(screen.getByTestId('background-cover')).toBeVisible();

    await phone.setAppState('active');
    expect(screen.queryByTestId('background-cover')).toBeNull();
  });

  it('keeps unsaved input', async () => {
    const {phone} = await openSettings();
    await lockOverOpenSheet(phone);
    phone.services.deviceAuthentication.result = 'success';

    await tap('Unlock');

    expect(await findField('E-mail')).toHaveDisplayValue('half.typed@');
  });

  it('asks for a passcode on a phone without one', async () => {
    const {head} = await server.createClinic();
    const {services} = await launchSignedOutPhone();
    services.deviceAuthentication.result = 'no_passcode';

    await signIn(head);

    expect(screen.getByText('Set a passcode on this phone')).toBeVisible();
    expect(screen.queryByText(EMPTY_TODAY)).toBeNull();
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
