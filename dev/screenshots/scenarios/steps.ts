import type {TFunction} from 'i18next';
import type {SeedPatient} from '../../seed/types';
import type {Preview} from '../openPreview';

export interface ScenarioContext extends Preview {
  t: TFunction;
  /** Saves the current screen under `name`, at each phone width. */
  captureScreen: (name: string) => Promise<void>;
}

/** Starts on a new phone. All scenarios share one server, so they write in airplane mode. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

export function waitForSync({phone, t}: ScenarioContext): Promise<void> {
  return phone.getControl(new RegExp(t('sync.summary.synced'))).waitFor();
}

export async function openToday(context: ScenarioContext): Promise<void> {
  await context.phone.signIn('head');
  await waitForSync(context);
}

/** Answers every request to the API's `path` with an error, until `page.unrouteAll`. */
export async function refuseRequests(
  {page}: ScenarioContext,
  path: string,
  {status, code} = {status: 400, code: 'invalid_request'},
): Promise<void> {
  await page.route(
    url => url.pathname === `/api${path}`,
    route => route.fulfill({status, json: {code, message: 'refused'}}),
  );
}

export function tapPatient(
  {phone}: ScenarioContext,
  patient: SeedPatient,
): Promise<void> {
  return phone.tap(new RegExp(patient.full_name));
}

/** Starts on Today. */
export async function openChart(
  context: ScenarioContext,
  patient: SeedPatient,
): Promise<void> {
  await tapPatient(context, patient);
  await context.phone.tap(context.t('schedule.appointment.chart'));
}

/** Starts on Today. */
export function openSyncStatus({phone, t}: ScenarioContext): Promise<void> {
  return phone.tap(new RegExp(t('sync.badge.label', {summary: ''})));
}

export async function goBack(
  {phone, t}: ScenarioContext,
  screenCount = 1,
): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) {
    await phone.tap(t('common.back'));
  }
}

export async function captureAfterTap(
  {phone, captureScreen}: ScenarioContext,
  control: string | RegExp,
  name: string,
): Promise<void> {
  await phone.tap(control);
  await captureScreen(name);
}

/** Opens a sheet with `control`, captures it and closes it. */
export async function captureSheet(
  context: ScenarioContext,
  control: string | RegExp,
  name: string,
): Promise<void> {
  await captureAfterTap(context, control, name);
  await context.phone.tap(context.t('common.close'));
}
