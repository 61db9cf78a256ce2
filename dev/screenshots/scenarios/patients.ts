import {FEATURED_PATIENTS} from '../../seed/patients';
import {
  captureAfterTap,
  captureSheet,
  goBack,
  openChart,
  openToday,
  tapPatient,
  type Scenario,
} from './steps';

const {okafor, fernandez, cote} = FEATURED_PATIENTS;

export const capturePatients: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await openToday(context);
  await phone.setAirplaneMode(true);
  await captureAfterTap(context, t('schedule.today.patients'), 'patients');
  await phone.selectOption('Database fault', 'unreadable');
  await phone.typeText(t('patients.search.label'), 'Mariam Okafor');
  await phone.waitForText(t('common.errors.loadFailedTitle'));
  await captureScreen('patients-error');
  await phone.selectOption('Database fault', 'none');
  await captureAfterTap(context, t('common.retry'), 'patients-no-match');

  await captureAfterTap(context, t('patients.newPatient'), 'new-patient');
  await captureAfterTap(context, t('patients.form.save'), 'new-patient-errors');
  const [year, month, day] = okafor.birth_date.split('-');
  await phone.typeText(t('patients.form.day'), day);
  await phone.typeText(t('patients.form.month'), month);
  await phone.typeText(t('patients.form.year'), year);
  await phone.tap(t('patients.form.save'));
  await phone.waitForText(t('patients.duplicates.title'));
  await captureScreen('duplicate-patient');
};

export const captureChart: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await openToday(context);
  await openChart(context, okafor);
  await captureScreen('chart-summary');
  await captureAfterTap(
    context,
    new RegExp(t('measurements.types.bp')),
    'measurements',
  );
  await goBack(context);
  await captureSheet(context, t('measurements.add'), 'add-measurement');
  await captureAfterTap(
    context,
    t('patients.chart.tabs.visits'),
    'chart-visits',
  );
  await captureAfterTap(
    context,
    t('patients.chart.tabs.prescriptions'),
    'chart-prescriptions',
  );
  await captureSheet(context, /Amlodipine/, 'prescription-actions');
  await captureAfterTap(context, t('patients.chart.tabs.files'), 'chart-files');
  await captureSheet(
    context,
    new RegExp(t('files.actions', {name: ''})),
    'file-actions',
  );
  await phone.tap(/Resting ECG/);
  await phone.getControl(t('files.image.zoomIn')).waitFor();
  await captureScreen('image-viewer');
  await goBack(context);

  await captureAfterTap(context, t('common.moreActions'), 'chart-menu');
  await captureAfterTap(context, t('patients.editPatient'), 'edit-patient');
  await goBack(context);
  await phone.setAirplaneMode(true);
  await phone.tap(t('common.moreActions'));
  await captureAfterTap(context, t('history.title'), 'history-offline');
  await phone.setAirplaneMode(false);
  await phone.getText(t('history.offlineTitle')).waitFor({state: 'hidden'});
  await captureScreen('history');
};

export const captureChartStates: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await openToday(context);
  await openChart(context, fernandez);
  await captureScreen('chart-long-name');
  await goBack(context, 2);
  await phone.tap(t('schedule.today.patients'));
  await phone.typeText(t('patients.search.label'), cote.full_name);
  await tapPatient(context, cote);
  for (const tab of ['summary', 'visits', 'prescriptions', 'files'] as const) {
    await captureAfterTap(
      context,
      t(`patients.chart.tabs.${tab}`),
      `chart-${tab}-empty`,
    );
  }
};
