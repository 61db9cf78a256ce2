import {DAY_MS, SECOND_MS} from '@chartwren/domain';
import {FEATURED_PATIENTS} from '../../seed/patients';
import {
  captureAfterTap,
  captureSheet,
  goBack,
  openSyncStatus,
  openToday,
  tapPatient,
  type Scenario,
  type ScenarioContext,
} from './steps';

export const MONITOR = 'Demo monitor';
const SCALE = 'Demo scale';
const METER = 'Demo meter';

async function startOfflineVisit(context: ScenarioContext): Promise<void> {
  const {phone, t} = context;
  await openToday(context);
  await phone.setAirplaneMode(true);
  await tapPatient(context, FEATURED_PATIENTS.okafor);
  await phone.tap(t('schedule.appointment.startVisit'));
  await phone.waitForText(t('visit.prescribe'));
}

export async function typeVisitText({
  phone,
  t,
}: ScenarioContext): Promise<void> {
  await phone.typeText(t('visit.fields.complaint'), 'Morning headaches');
  await phone.typeText(
    t('visit.fields.notes'),
    'Home readings near 140/85. No ankle swelling.',
  );
  await phone.typeText(t('visit.fields.diagnosis'), 'Hypertension');
}

/** Starts on Devices. */
export async function pairDevice(
  {phone, t}: ScenarioContext,
  name: string,
): Promise<void> {
  await phone.pressButton(name, 'Pairing mode');
  await phone.tap(t('devices.nearby.pairDevice', {name}));
  // Dismisses the toast.
  await phone.tap(new RegExp(t('devices.nearby.paired', {name: '.+'})));
}

/** Starts on Take reading, with MONITOR paired. */
export async function takeReading({
  page,
  phone,
  t,
}: ScenarioContext): Promise<void> {
  await phone.waitForText(t('devices.ready.title'));
  // A device's timestamp has whole seconds, and must follow the screen's opening.
  await page.clock.fastForward(5 * SECOND_MS);
  await phone.pressButton(MONITOR, 'Reading');
  await phone.waitForText(t('common.undo'));
}

async function capturePrescriptionForm(
  context: ScenarioContext,
): Promise<void> {
  const {phone, t, captureScreen} = context;
  const saveLabel = t('prescriptions.form.save');
  await captureAfterTap(context, t('visit.prescribe'), 'prescription');
  await phone.typeText(t('prescriptions.form.drug'), 'Penicillin V');
  await phone.typeText(t('prescriptions.form.dose'), '.5 g');
  await captureAfterTap(context, saveLabel, 'prescription-errors');
  await phone.typeText(t('prescriptions.form.frequency'), 'Twice daily');
  await captureAfterTap(context, saveLabel, 'prescription-allergy');
  await phone.tap(t('common.discardPrompt.keepEditing'));
  await phone.typeText(t('prescriptions.form.drug'), 'Ramipril');
  await phone.typeText(t('prescriptions.form.dose'), '2.5 mg');
  await captureScreen('prescription-filled');
  await phone.tap(saveLabel);
}

export const captureVisit: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await startOfflineVisit(context);
  await captureScreen('visit-empty');
  await typeVisitText(context);
  await capturePrescriptionForm(context);
  await phone.waitForText(t('visit.prescribe'));
  await captureScreen('visit');
  await captureSheet(context, t('files.attach'), 'attach-file');
  await captureSheet(context, t('visit.followUp'), 'follow-up');
  await captureSheet(context, t('common.moreActions'), 'visit-menu');

  await phone.selectOption('Database fault', 'full');
  await phone.typeText(t('visit.fields.complaint'), 'Headaches');
  await phone.waitForText(t('visit.saveStatus.failed'));
  await captureScreen('visit-not-saved');
  await phone.selectOption('Database fault', 'none');
  await captureAfterTap(context, t('visit.complete.action'), 'complete-visit');
  await captureAfterTap(context, t('visit.complete.confirm'), 'toast');
  await goBack(context);
  await openSyncStatus(context);
  await captureScreen('sync-pending');
};

export const captureVisitStates: Scenario = async context => {
  const {page, phone, t, captureScreen} = context;
  await startOfflineVisit(context);
  await typeVisitText(context);
  await phone.tap(t('visit.prescribe'));
  await captureAfterTap(context, /Amlodipine/, 'prescription-repeat');
  await captureAfterTap(context, t('common.back'), 'discard-changes');
  await phone.tap(t('common.discardPrompt.keepEditing'));
  await phone.tap(t('prescriptions.form.save'));
  await phone.getControl(t('prescriptions.pdf.share')).scrollIntoViewIfNeeded();
  await captureScreen('visit-records');
  await captureAfterTap(context, t('common.back'), 'appointment-in-progress');
  await goBack(context);

  await page.clock.fastForward(DAY_MS);
  await captureScreen('today-unfinished-visit');
  await phone.tap(new RegExp(t('schedule.today.unfinishedVisit')));
  await phone.tap(t('common.moreActions'));
  await phone.tap(t('common.enteredInError'));
  await captureAfterTap(
    context,
    t('visit.enteredInError.confirm'),
    'visit-entered-in-error',
  );
};

async function captureDevices(context: ScenarioContext): Promise<void> {
  const {phone, t, captureScreen} = context;
  await phone.tap(t('devices.none.action'));
  await phone.pressButton(MONITOR, 'Pairing mode');
  await captureScreen('devices-nearby');
  for (const name of [MONITOR, SCALE, METER]) {
    await pairDevice(context, name);
  }
  await captureScreen('devices');
  await captureAfterTap(context, MONITOR, 'device-actions');
  await captureSheet(context, t('devices.paired.rename'), 'rename-device');
  await goBack(context);
}

export const captureReadings: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await startOfflineVisit(context);
  await captureAfterTap(
    context,
    t('devices.takeReading'),
    'reading-no-devices',
  );
  await captureDevices(context);
  await captureScreen('reading-ready');
  await takeReading(context);
  await captureScreen('reading-saved');
  await phone.pressButton(METER, 'Faulty reading');
  await phone.waitForText(t('devices.discarded.too_high'));
  await captureScreen('reading-discarded');
  await phone.pressButton(SCALE, 'Stored history');
  await phone.getText(t('devices.unassigned.hint')).scrollIntoViewIfNeeded();
  await captureScreen('readings-unassigned');
  await captureAfterTap(context, /kg/, 'reading-assignment');
  await captureSheet(
    context,
    t('devices.reading.anotherPatient'),
    'reading-patient',
  );
  await phone.tap(t('common.close'));
  await phone.controls.getByLabel('Permission denied').check();
  await phone.getControl(t('common.openSettings')).scrollIntoViewIfNeeded();
  await captureScreen('bluetooth-denied');
  await captureAfterTap(context, t('devices.enterByHand'), 'manual-reading');
  await phone.typeText(t('measurements.fields.systolic'), '400');
  await captureAfterTap(
    context,
    t('measurements.form.save'),
    'manual-reading-errors',
  );
};
