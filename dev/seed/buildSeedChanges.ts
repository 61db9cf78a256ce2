import {
  addDays,
  addMinutes,
  countDaysBetween,
  fromClinicTime,
  listDates,
  toClinicDate,
  type CalendarDate,
  type Change,
  type Timestamp,
} from '@chartwren/domain';
import {buildInsert, buildUpdate} from './buildChange';
import {buildVisitChanges} from './buildVisitChanges';
import {planDay} from './dayPlans';
import {PAST_VISITS} from './pastVisits';
import {ALL_PATIENTS} from './patients';
import {getPatientId, getSeedId, getStaffId} from './seedIds';
import type {
  PastVisit,
  PlannedAppointment,
  SeedClinic,
  SeedPatient,
} from './types';

const PAST_DAY_COUNT = 4;
const FUTURE_DAY_COUNT = 7;
const PATIENT_CREATED_AT = '2024-01-02T12:00:00.000Z';

/** How long before its start an appointment is booked. No booking is in the future. */
export const BOOKING_LEAD_MINUTES = (FUTURE_DAY_COUNT + 1) * 24 * 60;

export interface SeedContext extends SeedClinic {
  now: Timestamp;
  /** These keep their status: a developer or an earlier run has changed them. */
  changedAppointmentIds: Set<string>;
}

function buildPatientInsert(patient: SeedPatient, index: number): Change {
  const values = {
    // A range that is reserved for fiction.
    phone: `+44 7700 900${100 + index}`,
    record_number: `R-${1001 + index}`,
    allergies: [],
    conditions: [],
    ...patient,
  };
  return buildInsert(
    'patients',
    getPatientId(patient),
    values,
    PATIENT_CREATED_AT,
  );
}

function buildPastVisitChanges(
  visit: PastVisit,
  {anchorDate, timezone}: SeedClinic,
): Change[] {
  const date = addDays(anchorDate, -visit.daysAgo);
  const startedAt = fromClinicTime(date, '10:00', timezone);
  const header = {
    id: getSeedId('visit', visit.patient.full_name, date),
    appointment_id: null,
    patient_id: getPatientId(visit.patient),
    staff_id: getStaffId('head'),
    started_at: startedAt,
    ended_at: addMinutes(startedAt, 20),
  };
  return buildVisitChanges(header, visit, timezone);
}

/** Books `plan`, and records its outcome if that is known at `context.now`. */
function buildAppointmentChanges(
  plan: PlannedAppointment,
  date: CalendarDate,
  context: SeedContext,
): Change[] {
  const {now, timezone, changedAppointmentIds} = context;
  const {patient, visit, outcome = 'done'} = plan;
  const id = getSeedId('appointment', patient.full_name, date, plan.time);
  const starts_at = fromClinicTime(date, plan.time, timezone);
  const ends_at = addMinutes(starts_at, plan.minutes);
  const participants = {
    patient_id: getPatientId(patient),
    staff_id: getStaffId(plan.clinician),
  };
  const booking = buildInsert(
    'appointments',
    id,
    {
      ...participants,
      starts_at,
      ends_at,
      reason: visit.complaint,
      status: 'scheduled',
    },
    addMinutes(starts_at, -BOOKING_LEAD_MINUTES),
  );

  const outcomeAt = outcome === 'cancelled' ? now : ends_at;
  if (outcomeAt > now || changedAppointmentIds.has(id)) {
    return [booking];
  }
  const header = {
    ...participants,
    id: getSeedId('visit', id),
    appointment_id: id,
    started_at: starts_at,
    ended_at: ends_at,
  };
  return [
    booking,
    buildUpdate('appointments', id, {status: outcome}, outcomeAt),
    ...(outcome === 'done' ? buildVisitChanges(header, visit, timezone) : []),
  ];
}

/** Returns the changes in time order, because History lists them in the order applied. */
export function buildSeedChanges(context: SeedContext): Change[] {
  const today = toClinicDate(context.now, context.timezone);
  const dates = listDates(
    addDays(today, -PAST_DAY_COUNT),
    addDays(today, FUTURE_DAY_COUNT),
  );
  return [
    ...ALL_PATIENTS.map(buildPatientInsert),
    ...PAST_VISITS.flatMap(visit => buildPastVisitChanges(visit, context)),
    ...dates.flatMap(date =>
      planDay(countDaysBetween(context.anchorDate, date)).flatMap(plan =>
        buildAppointmentChanges(plan, date, context),
      ),
    ),
  ].sort((first, second) => first.created_at.localeCompare(second.created_at));
}
