import {MINUTE_MS} from '@chartwren/domain';
import type {Browser} from 'playwright-core';
import {
  findChromium,
  launchChromium,
} from '../../dev/screenshots/launchChromium';
import {openPreview} from '../../dev/screenshots/openPreview';
import type {PreviewPhone} from '../../dev/screenshots/PreviewPhone';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/seed/testLogins';
import {DevelopmentProcess} from '../../dev/server/DevelopmentProcess';
import type {DevelopmentUrls} from '../../dev/server/startDevelopmentServer';

/** Allows for a cold Metro cache while the other tests use every core. */
const START_TIMEOUT_MS = 10 * MINUTE_MS;
const BROWSER_TIMEOUT_MS = 5 * MINUTE_MS;

const PATIENT_NAME = 'Wilma Thornquist';

async function createPatient(phone: PreviewPhone) {
  await phone.tap('Patients');
  await phone.tap('New patient');
  await phone.typeText('Full name', PATIENT_NAME);
  await phone.typeText('Day', '1');
  await phone.typeText('Month', '3');
  await phone.typeText('Year', '1984');
  await phone.tap('Female');
  await phone.tap('Save patient');
}

async function bookAndStartVisit(phone: PreviewPhone) {
  await phone.tap('Book');
  await phone.tap('Book appointment');
  await phone.tap('Start visit');
}

async function addPrescription(phone: PreviewPhone) {
  await phone.tap('Prescribe');
  await phone.typeText('Drug', 'Cetirizine');
  await phone.typeText('Dose', '10 mg');
  await phone.typeText('Frequency', 'Once daily');
  await phone.tap('Save prescription');
  await phone.waitForText('Cetirizine 10 mg');
}

async function openPrescriptions(phone: PreviewPhone) {
  await phone.tap('Patients');
  await phone.typeText('Search by name or birth date', PATIENT_NAME);
  await phone.tap(PATIENT_NAME);
  await phone.tap('Prescriptions');
}

describe('npm run dev', () => {
  let browser: Browser;
  let development: DevelopmentProcess;
  let urls: DevelopmentUrls;

  beforeAll(async () => {
    browser = await launchChromium();
    development = new DevelopmentProcess();
    urls = await development.waitForUrls();
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    await browser?.close();
    await development?.dispose();
  });

  it('prints the test logins', () => {
    expect(development.output).toContain(TEST_LOGINS.head.email);
    expect(development.output).toContain(TEST_PASSWORD);
  });

  it('serves the API', async () => {
    const response = await fetch(`${urls.apiUrl}/health`);

    expect(response.status).toBe(200);
  });

  it('tells a debug build that Metro is running', async () => {
    const response = await fetch(`${urls.metroUrl}/status`);

    expect(await response.text()).toBe('packager-status:running');
  });

  it(
    'carries an offline prescription through a reload to a second phone',
    async () => {
      const {page, phone, secondPhone, consoleErrors} = await openPreview(
        browser,
        urls.metroUrl,
      );
      await phone.signIn('head');
      await createPatient(phone);
      await bookAndStartVisit(phone);

      await phone.setAirplaneMode(true);
      await addPrescription(phone);
      await page.reload();
      await phone.getControl(/Sync status: Offline.*pending/).waitFor();
      await phone.setAirplaneMode(false);
      await phone.getControl('Sync status: Up to date').waitFor();
      await page.getByLabel('Second phone').check();
      await secondPhone.signIn('doctor');
      await openPrescriptions(secondPhone);

      expect(await secondPhone.getText(/Cetirizine/).textContent()).toBe(
        'Cetirizine 10 mg',
      );
      expect(consoleErrors).toEqual([]);
    },
    BROWSER_TIMEOUT_MS,
  );

  it('stops every server on Ctrl-C', async () => {
    expect(await development.sendInterrupt()).toBe(0);

    await expect(fetch(urls.apiUrl)).rejects.toMatchObject({
      message: 'fetch failed',
    });
    await expect(fetch(urls.metroUrl)).rejects.toMatchObject({
      message: 'fetch failed',
    });
  });
});

describe('a missing prerequisite', () => {
  it('reports unreachable PostgreSQL in one line that names DATABASE_URL', async () => {
    // This directory has no PostgreSQL socket.
    const development = new DevelopmentProcess({
      DATABASE_URL: `postgresql://${encodeURIComponent(__dirname)}/postgres`,
    });

    expect(await development.exitCode).toBe(1);
    expect(development.output).toMatch(/^.*PostgreSQL.*DATABASE_URL.*\n$/);
  });

  it('reports missing Chromium with the variable that locates it', () => {
    expect(() => findChromium(`${__dirname}/chromium`)).toThrow(
      /Chromium was not found.*CHROMIUM_PATH/,
    );
  });
});
