import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {createI18n} from '../../src/shared/i18n/createI18n';
import {FEATURED_PATIENTS} from '../seed/patients';
import {PROJECT_DIRECTORY} from '../server/paths';
import type {PreviewOpener} from './openPreview';
import {
  captureAfterTap,
  goBack,
  openToday,
  tapPatient,
  type Scenario,
} from './scenarios/steps';
import {
  MONITOR,
  pairDevice,
  takeReading,
  typeVisitText,
} from './scenarios/visit';

const OVERVIEW_IMAGE_NAMES = ['today', 'appointment', 'chart', 'reading'];

const OVERVIEW_STYLE = `
  main { display: inline-flex; gap: 24px; padding: 24px; background: #cfd8d9 }
  img { width: 330px; border-radius: 28px }`;

function getImagePath(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'docs/images', `${name}.png`);
}

const captureGuide: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await openToday(context);
  await phone.getText('09:00').evaluate(label => label.scrollIntoView());
  await captureScreen('today');
  await tapPatient(context, FEATURED_PATIENTS.okafor);
  await captureScreen('appointment');
  await captureAfterTap(context, t('schedule.appointment.chart'), 'chart');
  await goBack(context);
  await phone.tap(t('schedule.appointment.startVisit'));
  await typeVisitText(context);
  await captureAfterTap(context, t('visit.prescribe'), 'prescription');
  await goBack(context);
  await phone.tap(t('devices.takeReading'));
  await phone.tap(t('devices.none.action'));
  await pairDevice(context, MONITOR);
  await goBack(context);
  await takeReading(context);
  await captureScreen('reading');
  await goBack(context);
  await captureScreen('visit');
};

async function saveOverview(page: Page): Promise<void> {
  const imageTags = await Promise.all(
    OVERVIEW_IMAGE_NAMES.map(async name => {
      const base64 = await readFile(getImagePath(name), 'base64');
      return `<img src="data:image/png;base64,${base64}">`;
    }),
  );
  await page.setContent(
    `<style>${OVERVIEW_STYLE}</style><main>${imageTags.join('')}</main>`,
  );
  await page
    .locator('main')
    .screenshot({path: getImagePath('overview'), scale: 'css'});
}

/** Overwrites the pictures of the README and the user guide. */
export async function captureDocsImages(
  openPhone: PreviewOpener,
): Promise<void> {
  const preview = await openPhone({width: '412', language: 'en'});
  await captureGuide({
    ...preview,
    t: createI18n('en').t,
    captureScreen: name => preview.phone.saveScreenshot(getImagePath(name)),
  });
  await saveOverview(preview.page);
}
