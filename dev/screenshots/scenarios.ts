import type {TFunction} from 'i18next';
import {FEATURED_PATIENTS} from '../seed/patients';
import type {PreviewPhone} from './PreviewPhone';

export interface ScenarioContext {
  phone: PreviewPhone;
  t: TFunction;
  /** Saves the current screen as `<name>-<language>-<width>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

/** Starts on a new phone. It changes no server data, which all scenarios share. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

async function openToday(phone: PreviewPhone, t: TFunction): Promise<void> {
  await phone.signIn('head');
  await phone.getControl(new RegExp(t('sync.summary.synced'))).waitFor();
}

export const SCENARIOS: Record<string, Scenario> = {
  signIn: async ({phone, t, captureScreen}) => {
    await phone.waitForText(t('auth.signIn.notice'));
    await captureScreen('sign-in');
    await phone.tap(t('auth.createAccount.title'));
    await captureScreen('create-account');
  },
  noAccess: async ({phone, t, captureScreen}) => {
    await phone.signIn('noAccess');
    await phone.waitForText(t('auth.noAccess.title'));
    await captureScreen('access-not-granted');
  },
  today: async ({phone, t, captureScreen}) => {
    await openToday(phone, t);
    await captureScreen('today');
    await phone.swipeForward();
    const stack = phone.getText(
      new RegExp(t('schedule.timeline.stack', {size: 8, time: ''})),
    );
    await stack.scrollIntoViewIfNeeded();
    await captureScreen('stack');
    await stack.click();
    await captureScreen('stack-expanded');
    await phone.tap(t('schedule.today.addAppointment'));
    await captureScreen('booking');
  },
  chart: async ({phone, t, captureScreen}) => {
    await openToday(phone, t);
    await phone.tap(new RegExp(FEATURED_PATIENTS.okafor.full_name));
    await captureScreen('appointment');
    await phone.tap(t('schedule.appointment.chart'));
    for (const tab of [
      'summary',
      'prescriptions',
      'files',
      'visits',
    ] as const) {
      await phone.tap(t(`patients.chart.tabs.${tab}`));
      await captureScreen(`chart-${tab}`);
    }
    await phone.tap(/Hypertension, not at target/);
    await captureScreen('visit');
    await phone.tap(t('visit.prescribe'));
    await captureScreen('prescription');
  },
  longNames: async ({phone, t, captureScreen}) => {
    await openToday(phone, t);
    await phone.tap(new RegExp(FEATURED_PATIENTS.fernandez.full_name));
    await captureScreen('appointment-long-name');
  },
  patients: async ({phone, t, captureScreen}) => {
    await openToday(phone, t);
    await phone.tap(t('schedule.today.patients'));
    await captureScreen('patients');
    await phone.tap(t('patients.newPatient'));
    await captureScreen('new-patient');
  },
  settings: async ({phone, t, captureScreen}) => {
    await openToday(phone, t);
    await phone.tap(t('schedule.today.settings'));
    await captureScreen('settings');
    const links = {
      devices: t('settings.devices'),
      'sync-status': t('settings.syncStatus'),
      staff: t('staff.title'),
    };
    for (const [name, title] of Object.entries(links)) {
      await phone.tap(title);
      await captureScreen(name);
      await phone.tap(t('common.back'));
    }
  },
};
