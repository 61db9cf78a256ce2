import {randomInt} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@chartwren/domain';
import {FEATURED_PATIENTS} from '../../seed/patients';
import {
  captureAfterTap,
  goBack,
  openChart,
  openSyncStatus,
  openToday,
  refuseRequests,
  tapPatient,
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
  // The other language's run edits the same chart, so this push can conflict too.
  await secondPhone
    .getControl(
      new RegExp(
        `${t('sync.summary.synced')}|${t('sync.summary.needs_review')}`,
      ),
    )
    .waitFor();
  await page.getByLabel('Second phone').uncheck();

  await openSyncStatus(context);
  await refuseRequests(context, '/sync/push');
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
  await goBack(context);
  await openChart(context, PATIENT);
  await phone.tap(t('common.moreActions'));
  await phone.tap(t('history.title'));
  await phone.getText(t('history.lostValue')).scrollIntoViewIfNeeded();
  await captureScreen('history-conflict');
};

export const captureSyncNotices: Scenario = async context => {
  const {page, phone, t, captureScreen} = context;
  await refuseRequests(context, '/charts', {status: 503, code: 'unavailable'});
  await phone.signIn('head');
  await tapPatient(context, FEATURED_PATIENTS.okafor);
  await phone.setAirplaneMode(true);
  await phone.waitForText(t('sync.download.chart.missingTitle'));
  await captureScreen('appointment-not-downloaded');
  await captureAfterTap(
    context,
    t('schedule.appointment.chart'),
    'chart-not-downloaded',
  );
  await goBack(context, 2);

  await page.unrouteAll();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await phone.setAirplaneMode(false);
  await phone.waitForText(t('sync.wrongDate.title'));
  await captureScreen('wrong-clock');
};

export const captureUpload: Scenario = async context => {
  const {page, phone, t, captureScreen} = context;
  const attachFile = async (name: string, mimeType: string): Promise<void> => {
    await phone.tap(t('files.attach'));
    await phone.chooseFile(t('files.sources.documents'), {
      name,
      mimeType,
      buffer: Buffer.alloc(50_000),
    });
    // Dismisses the toast.
    await phone.tap(t('files.attached'));
  };
  await openToday(context);
  await openChart(context, PATIENT);
  await phone.tap(t('patients.chart.tabs.visits'));
  await phone.tap(/at target/);

  await refuseRequests(context, '/attachments');
  await attachFile('Corrupt photo.png', 'image/png');
  const failedStatus = new RegExp(t('files.status.upload_failed'));
  await phone.getControl(failedStatus).scrollIntoViewIfNeeded();
  await captureScreen('upload-failed');
  await phone.tap(failedStatus);
  await phone.waitForText(t('files.image.unsupportedTitle'));
  await captureScreen('image-unsupported');
  await goBack(context);

  // A route that is never fulfilled stalls the upload.
  await page.route('**/api/attachments', () => undefined);
  await attachFile('Referral.pdf', 'application/pdf');
  await phone
    .getText(new RegExp(t('files.uploading', {percent: ''})))
    .scrollIntoViewIfNeeded();
  await captureScreen('upload-progress');
};
