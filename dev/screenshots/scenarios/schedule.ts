import {FEATURED_PATIENTS} from '../../seed/patients';
import {
  captureAfterTap,
  captureSheet,
  goBack,
  openToday,
  tapPatient,
  type Scenario,
} from './steps';

const {okafor, fernandez, alHashimi, weber} = FEATURED_PATIENTS;

export const captureToday: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await openToday(context);
  await captureScreen('today');
  await phone
    .getControl(new RegExp(fernandez.full_name))
    .scrollIntoViewIfNeeded();
  await captureScreen('today-long-names');
  await phone.getText(t('schedule.status.cancelled')).scrollIntoViewIfNeeded();
  await captureScreen('today-cancelled');
  await captureSheet(context, t('schedule.filter.title'), 'today-filter');

  await phone.swipeForward();
  const stackTitle = new RegExp(
    t('schedule.timeline.stack', {size: 8, time: ''}),
  );
  await phone.waitForText(stackTitle);
  await captureScreen('stack');
  await phone.getText(stackTitle).click();
  await captureScreen('stack-expanded');

  await phone.setAirplaneMode(true);
  // The first button is the title, whose text is the date.
  await captureAfterTap(context, /\d/, 'calendar');
  await phone.tap(t('schedule.calendar.nextMonth'));
  await captureAfterTap(context, '20', 'today-not-downloaded');
  await phone.setAirplaneMode(false);
  await phone.waitForText(t('schedule.today.emptyTitle'));
  await captureScreen('today-empty');

  await phone.selectOption('Database fault', 'unreadable');
  await captureAfterTap(context, t('schedule.today.goToToday'), 'today-error');
  await phone.selectOption('Database fault', 'slow');
  await captureAfterTap(context, t('common.retry'), 'today-loading');
};

export const captureAppointment: Scenario = async context => {
  const {phone, t, captureScreen} = context;
  await openToday(context);
  const patientByName = {
    done: weber,
    'long-name': fernandez,
    'arabic-name': alHashimi,
  };
  for (const [name, patient] of Object.entries(patientByName)) {
    await tapPatient(context, patient);
    await captureScreen(`appointment-${name}`);
    await goBack(context);
  }
  await tapPatient(context, okafor);
  await captureScreen('appointment');
  await captureSheet(context, t('schedule.appointment.reassign'), 'reassign');
  await captureSheet(
    context,
    t('schedule.appointment.editReason'),
    'edit-reason',
  );
  await captureSheet(context, t('schedule.appointment.editTime'), 'edit-time');
  await captureAfterTap(context, t('common.cancel'), 'cancel-appointment');
  await phone.tap(t('schedule.confirmStatus.keepScheduled'));
  await goBack(context);

  await captureAfterTap(
    context,
    t('schedule.today.addAppointment'),
    'booking-patient',
  );
  await phone.typeText(t('patients.search.label'), okafor.full_name);
  await tapPatient(context, okafor);
  await captureScreen('booking');
  await captureAfterTap(
    context,
    new RegExp(`^${t('schedule.form.time')}:`),
    'time-picker',
  );
  await phone.typeText(t('schedule.form.time'), '13:50');
  await captureAfterTap(context, t('common.done'), 'booking-overlap');
};
