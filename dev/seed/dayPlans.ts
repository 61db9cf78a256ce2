import type {WallTime} from '@chartwren/domain';
import {FEATURED_PATIENTS, ROUTINE_PATIENTS} from './patients';
import {ROUTINE_VISITS} from './routineVisits';
import type {PlannedAppointment, SeedPatient, VisitContent} from './types';

const {okafor, rossi, weber, haddad, nair, cote, alHashimi, fernandez} =
  FEATURED_PATIENTS;
const {
  cough,
  bloodPressure,
  rash,
  diabetes,
  backPain,
  testResults,
  vaccination,
} = ROUTINE_VISITS;

function planAppointment(
  time: WallTime,
  minutes: number,
  patient: SeedPatient,
  visit: VisitContent,
  overrides: Partial<PlannedAppointment> = {},
): PlannedAppointment {
  return {time, minutes, patient, visit, clinician: 'head', ...overrides};
}

const FIRST_DAY = [
  planAppointment('08:20', 40, ROUTINE_PATIENTS[11], testResults),
  planAppointment('09:00', 30, weber, cough),
  planAppointment('10:00', 30, haddad, testResults),
  planAppointment('10:15', 30, nair, rash, {clinician: 'doctor'}),
  planAppointment('10:20', 30, cote, vaccination, {
    clinician: 'staff',
    outcome: 'no_show',
  }),
  planAppointment('10:50', 35, okafor, bloodPressure),
  planAppointment('11:55', 30, rossi, diabetes),
  planAppointment('13:30', 30, alHashimi, bloodPressure),
  planAppointment('14:00', 45, fernandez, testResults, {clinician: 'doctor'}),
  planAppointment('14:45', 30, ROUTINE_PATIENTS[12], cough, {
    outcome: 'cancelled',
  }),
  planAppointment('15:25', 5, ROUTINE_PATIENTS[21], vaccination, {
    clinician: 'staff',
  }),
  planAppointment('15:30', 30, ROUTINE_PATIENTS[15], backPain),
  planAppointment('16:00', 30, ROUTINE_PATIENTS[19], rash, {
    clinician: 'doctor',
  }),
];

const VACCINATION_STACK = ROUTINE_PATIENTS.slice(0, 8).map(patient =>
  planAppointment('08:00', 30, patient, vaccination, {clinician: 'staff'}),
);

const ROUTINE_TIMES = [
  '09:00',
  '09:30',
  '10:20',
  '11:00',
  '11:15',
  '13:30',
  '14:30',
  '15:00',
];

/** Returns `items[index]`, wrapping an `index` that is out of bounds or negative. */
function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[((index % items.length) + items.length) % items.length];
}

function planRoutineDay(dayOffset: number): PlannedAppointment[] {
  const freeTime = getCyclicItem(ROUTINE_TIMES, dayOffset);
  return ROUTINE_TIMES.map((time, timeIndex) => {
    const index = dayOffset * ROUTINE_TIMES.length + timeIndex;
    return planAppointment(
      time,
      30,
      getCyclicItem(ROUTINE_PATIENTS, index),
      getCyclicItem<VisitContent>(
        [cough, rash, backPain, testResults, bloodPressure],
        index,
      ),
      {clinician: timeIndex % 2 === 0 ? 'head' : 'doctor'},
    );
  }).filter(appointment => appointment.time !== freeTime);
}

/** Returns the appointments `dayOffset` days after the clinic's `anchorDate`. */
export function planDay(dayOffset: number): PlannedAppointment[] {
  if (dayOffset === 0) {
    return FIRST_DAY;
  }
  const stack = dayOffset === 1 ? VACCINATION_STACK : [];
  return [...stack, ...planRoutineDay(dayOffset)];
}
