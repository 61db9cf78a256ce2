import {MINUTE_MS} from '@chartwren/domain';
import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  EMPTY_TODAY,
  findField,
  launchSignedOutPhone,
  openInviteSheet,
  openSettings,
  setUpAcceptanceTests,
  signIn,
  tap,
  typeText,
  type AcceptancePhone,
} from './support';

const server = setUpAcceptanceTests();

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
    const {phone} = await openSettings(server);

    await lockOverOpenSheet(phone);

    expect(screen.getByRole('button')).toHaveTextContent('Unlock');
  });

  it('covers the screen only while the app is in the background', async () => {
    const {phone} = await openSettings(server);

    await phone.setAppState('background');
    expect(screen.getByTestId('background-cover')).toBeVisible();

    await phone.setAppState('active');
    expect(screen.queryByTestId('background-cover')).toBeNull();
  });

  it('keeps unsaved input', async () => {
    const {phone} = await openSettings(server);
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
