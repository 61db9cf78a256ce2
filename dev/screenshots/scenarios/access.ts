import {randomInt} from 'node:crypto';
import {
  captureAfterTap,
  captureSheet,
  goBack,
  openToday,
  refuseRequests,
  type Scenario,
} from './steps';

export const captureSignIn: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await phone.waitForText(t('auth.signIn.notice'));
  await captureScreen('sign-in');
  await captureAfterTap(context, t('auth.signIn.submit'), 'sign-in-errors');
  await captureAfterTap(
    context,
    t('auth.resetPassword.title'),
    'forgot-password',
  );
  await goBack(context);
  await captureAfterTap(
    context,
    t('auth.createAccount.title'),
    'create-account',
  );
  // The server limits the codes for each address.
  await phone.typeText(t('auth.email'), `locum.${Date.now()}@clinic.test`);
  await phone.tap(t('auth.code.send'));
  await phone.waitForText(t('auth.code.label'));
  await captureScreen('create-account-code');
  await phone.restartApp();
  await phone.waitForText(t('auth.signIn.notice'));
  await phone.signIn('noAccess');
  await phone.waitForText(t('auth.noAccess.title'));
  await captureScreen('access-not-granted');
  await captureSheet(context, t('auth.noAccess.enterCode'), 'invitation-code');
};

export const captureLock: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await openToday(context);
  await phone.selectOption('Unlock result', 'lockout');
  await phone.restartApp();
  await phone.waitForText(t('auth.lock.failed'));
  await captureScreen('lock');
  await phone.selectOption('Unlock result', 'no_passcode');
  await captureAfterTap(context, t('auth.lock.unlock'), 'passcode-required');
  await phone.selectOption('Database fault', 'unreadable');
  await phone.restartApp();
  await phone.waitForText(t('auth.startup.database_unreadable.title'));
  await captureScreen('startup-failure');
};

export const captureSettings: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await openToday(context);
  await captureAfterTap(context, t('schedule.today.settings'), 'settings');
  await captureSheet(context, t('settings.lockTimeout'), 'lock-timeout');
  await captureAfterTap(context, t('settings.syncStatus'), 'sync-status');
  await goBack(context);
  await captureAfterTap(context, t('staff.title'), 'staff');
  await captureSheet(context, /Grace Mensah/, 'staff-member');
  await captureSheet(context, t('staff.invite.title'), 'staff-invite');
  await phone.setAirplaneMode(true);
  await captureScreen('staff-offline');
  await goBack(context);
  await captureAfterTap(context, t('settings.erase.label'), 'erase-data');
};

export const captureMembership: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  const email = `locum.${randomInt(100_000)}@clinic.test`;
  await openToday(context);
  await phone.tap(t('schedule.today.settings'));
  await phone.tap(t('staff.title'));
  await phone.tap(t('staff.invite.title'));
  await phone.typeText(t('auth.email'), email);
  await phone.tap(t('staff.invite.email.submit'));
  // Dismisses the toast.
  await phone.tap(new RegExp(t('staff.invite.sent', {name: '.+'})));
  await captureScreen('staff-invited');
  await captureAfterTap(context, new RegExp(email), 'invitation-actions');
  await captureAfterTap(
    context,
    t('staff.revoke.invited.label'),
    'revoke-invitation',
  );

  await refuseRequests(context, '/sync', {status: 403, code: 'revoked'});
  await phone.restartApp();
  await phone.waitForText(t('auth.signIn.revoked'));
  await captureScreen('sign-in-revoked');
};
