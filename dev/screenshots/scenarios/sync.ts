import {randomInt} from 'node:crypto';
import {MINUTE_MS} from '@chartwren/domain';
import {FEATURED_PATIENTS} from '../../seed/patients';
import {
  goBack,
  openChart,
  openSyncStatus,
  openToday,
  waitForSync,
  type Scenario,
  type ScenarioContext,
} from './steps';

/** The only patient whom a scenario changes on the server. */
const PATIENT = FEATURED_PATIENTS.rossi;

/** Starts and ends on Today. The values are random, so that two calls conflict. */
async function editChart(context: ScenarioContext): Promise<void> {
  const {phone, t} = context;
  await openChart(context, PATIENT);
  await phone.tap(t('common.moreActions'));
  await phone.tap(t('patients.editPatient'));
  await phone.typeText(
    t('patients.form.recordNumber'),
    `R-${randomInt(100_000)}`,
  );
  await phone.tap(t('patients.form.save'));
  await phone.tap(t('patients.chart.tabs.visits'));
  await phone.tap(/at target/);
  await phone.typeText(
    t('visit.fields.notes'),
    `Sent sample ${randomInt(100_000)} to the lab.`,
  );
  await goBack(context);
  await phone.waitForText(t('patients.chart.title'));
  await goBack(context, 2);
}

export const captureSync: Scenario = async context => {
  const {page, phone, secondPhone, t, captureScreen} = context;
  await openToday(context);
  await phone.setAirplaneMode(true);
  await editChart(context);
  await page.clock.fastForward(4 * MINUTE_MS);
  await captureScreen('today-offline');
  await openChart(context, FEATURED_PATIENTS.fernandez);
  await captureScreen('chart-offline');
  await goBack(context, 2);

  const secondContext = {...context, phone: secondPhone};
  await page.getByLabel('Second phone').check();
  await openToday(secondContext);
  await editChart(secondContext);
  await waitForSync(secondContext);
  await page.getByLabel('Second phone').uncheck();

  await openSyncStatus(context);
  await page.route('**/api/sync/push', route =>
    route.fulfill({
      status: 400,
      json: {code: 'invalid_request', message: 'refused'},
    }),
  );
  await phone.setAirplaneMode(false);
  await phone.getControl(t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreen('sync-failed');
  await page.unrouteAll();
  await phone.tap(t('common.retry'));
  await phone.getText(t('sync.conflict.keptValues')).scrollIntoViewIfNeeded();
  await captureScreen('sync-conflict');
  await phone
    .getControl(t('visit.replacedText.append'))
    .scrollIntoViewIfNeeded();
  await captureScreen('sync-replaced-text');
};
