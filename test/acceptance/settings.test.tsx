import {screen} from '@testing-library/react-native';
import {buildPatientDetails} from '../factories';
import {listStoredItems} from '../support/phone/setUpAccountTests';
import {
  findControl,
  openSettings,
  setUpAcceptanceTests,
  startHeadlessPhone,
  tap,
} from './support';

const server = setUpAcceptanceTests();

describe('Settings', () => {
  it.each([
    ['Sign out', 'Sign out and lose them'],
    ['Erase local data', 'Erase and lose them'],
  ])(
    '%s loses pending changes only after a confirmation that counts them',
    async (label, confirmLabel) => {
      const {phone} = await openSettings(server);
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
    const {head} = await openSettings(server);
    const lostPhone = await startHeadlessPhone(head);

    await tap('Erase my other phones');
    await tap('Erase other phones');
    await lostPhone.syncNow();

    expect(listStoredItems(lostPhone.services)).toEqual([]);
  });

  it('switches to Arabic at once, and says that the direction needs a restart', async () => {
    await openSettings(server);

    await tap('Language');
    await tap('العربية');

    expect(
      screen.getByText(/يتغير اتجاه الواجهة عند التشغيل التالي/),
    ).toBeVisible();
  });
});
