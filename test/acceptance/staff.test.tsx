import {screen} from '@testing-library/react-native';
import {listStoredItems} from '../support/phone/setUpAccountTests';
import {generateCredentials} from '../support/server';
import {
  EMPTY_TODAY,
  findControl,
  inviteByEmail,
  openInviteSheet,
  openSettings,
  setUpAcceptanceTests,
  startHeadlessPhone,
  startPhone,
  tap,
  typeText,
} from './support';

const server = setUpAcceptanceTests();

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
    await openSettings(server);
    await openInviteSheet();

    await tap('By identifier');
    await typeText('Account identifier', ` ${accountId.toLowerCase()} `);
    await tap('Grant access');

    expect(await findControl('Dr Samir Aziz')).toHaveTextContent(/Doctor/);
  });

  it("changes a member's role", async () => {
    const {head} = await openSettings(server);
    await server.addMember(head.clinicId, 'doctor', 'Dr Samir Aziz');
    await tap('Staff');

    await tap('Dr Samir Aziz');
    await tap('Set role: Head');

    expect(await findControl('Dr Samir Aziz')).toHaveTextContent(/Head/);
  });

  it('resends an invitation whose e-mail failed', async () => {
    const {email} = generateCredentials();
    await openSettings(server);
    jest
      .spyOn(server.mailer, 'send')
      .mockRejectedValueOnce(new Error('connection refused'));
    await inviteByEmail(email);
    expect(screen.getByText(/its e-mail could not be sent/)).toBeVisible();

    await tap('Resend invitation');

    expect(server.mailer.findLastMessage(email)).toBeDefined();
  });
});
