import {HOUR_MS, MINUTE_MS} from '@chartwren/domain';
import {createFakeServices} from '../../../dev/fakes';
import {
  DEFAULT_PREFERENCES,
  preferencesChanged,
} from '../../shared/redux/preferencesSlice';
import {createAppStore} from '../../shared/redux/store';
import {AppLock} from './AppLock';

const PROMPT = {
  message: 'Unlock',
  cancelLabel: 'Cancel',
  passcodeLabel: 'Use passcode',
};

function createLock() {
  const services = createFakeServices();
  const store = createAppStore();
  const lock = new AppLock(services, store);
  services.appState.subscribe(status => lock.handleAppStateChange(status));

  async function runInBackground(action: () => unknown) {
    services.appState.setStatus('background');
    await action();
    services.appState.setStatus('active');
  }

  const getStatus = () => store.getState().lock.status;
  return {...services, store, lock, runInBackground, getStatus};
}

async function createUnlockedLock() {
  const context = createLock();
  await context.lock.requestUnlock(PROMPT);
  return context;
}

describe('unlocking', () => {
  it('is needed at a cold start', () => {
    expect(createLock().getStatus()).toBe('locked');
  });

  it.each([
    ['success', 'unlocked'],
    ['cancelled', 'locked'],
    ['lockout', 'authentication_failed'],
    ['no_passcode', 'passcode_required'],
  ] as const)(
    'turns the prompt result %s into %s',
    async (result, expected) => {
      const {lock, deviceAuthentication, getStatus} = createLock();
      deviceAuthentication.result = result;

      await lock.requestUnlock(PROMPT);

      expect(getStatus()).toBe(expected);
    },
  );

  it('opens one prompt at a time', async () => {
    const {lock, deviceAuthentication} = createLock();

    await Promise.all([lock.requestUnlock(PROMPT), lock.requestUnlock(PROMPT)]);

    expect(deviceAuthentication.prompts).toHaveLength(1);
  });

  it('needs no prompt after a sign-in', async () => {
    const {lock, deviceAuthentication, getStatus} = createLock();
    deviceAuthentication.result = 'cancelled';

    await lock.unlockAfterSignIn();

    expect(getStatus()).toBe('unlocked');
  });

  it('needs a passcode on the phone even after a sign-in', async () => {
    const {lock, deviceAuthentication, getStatus} = createLock();
    deviceAuthentication.result = 'no_passcode';

    await lock.unlockAfterSignIn();

    expect(getStatus()).toBe('passcode_required');
  });
});

describe('the background timeout', () => {
  it.each([
    [5 * MINUTE_MS - 1, 'unlocked'],
    [5 * MINUTE_MS, 'locked'],
  ])('after %i ms leaves the app %s', async (durationMs, expected) => {
    const {clock, runInBackground, getStatus} = await createUnlockedLock();

    await runInBackground(() => clock.advance(durationMs));

    expect(getStatus()).toBe(expected);
  });

  it('follows the preference', async () => {
    const {clock, store, runInBackground, getStatus} =
      await createUnlockedLock();
    store.dispatch(
      preferencesChanged({...DEFAULT_PREFERENCES, lockTimeoutMinutes: 1}),
    );

    await runInBackground(() => clock.advance(MINUTE_MS));

    expect(getStatus()).toBe('locked');
  });

  it.each([
    ['before', -HOUR_MS],
    ['just after', MINUTE_MS],
  ])(
    'locks when the clock is set back to %s the app was left',
    async (_name, offsetMs) => {
      const {clock, runInBackground, getStatus} = await createUnlockedLock();
      const backgroundStartMs = clock.now();

      await runInBackground(async () => {
        await clock.advance(HOUR_MS);
        clock.setTime(backgroundStartMs + offsetMs);
      });

      expect(getStatus()).toBe('locked');
    },
  );

  it('starts again at each return to the background', async () => {
    const {clock, runInBackground, getStatus} = await createUnlockedLock();

    await runInBackground(() => clock.advance(4 * MINUTE_MS));
    await runInBackground(() => clock.advance(4 * MINUTE_MS));

    expect(getStatus()).toBe('unlocked');
  });

  it('does not run during a system dialog', async () => {
    const {appState, clock, getStatus} = await createUnlockedLock();

    appState.setStatus('inactive');
    await clock.advance(HOUR_MS);
    appState.setStatus('active');

    expect(getStatus()).toBe('unlocked');
  });

  it("does not run on the phone's passcode screen", async () => {
    const {lock, appState, clock, deviceAuthentication, getStatus} =
      createLock();
    jest
      .spyOn(deviceAuthentication, 'authenticate')
      .mockImplementation(async () => {
        appState.setStatus('background');
        await clock.advance(HOUR_MS);
        return true;
      });

    await lock.requestUnlock(PROMPT);
    appState.setStatus('active');

    expect(getStatus()).toBe('unlocked');
  });
});
