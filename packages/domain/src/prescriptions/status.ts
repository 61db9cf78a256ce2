import type {Prescription} from '../rows';
import {addDays, type CalendarDate} from '../time';

type Course = Pick<Prescription, 'start_date' | 'duration_days'>;

type PrescriptionState = Course &
  Pick<Prescription, 'status' | 'entered_in_error'>;

/** Returns the last day of `course`, or null if it is ongoing. `start_date` is day 1. */
export function getCourseEndDate(course: Course): CalendarDate | null {
  return course.duration_days === null
    ? null
    : addDays(course.start_date, course.duration_days - 1);
}

/** A prescription past its duration is ended, whatever its stored `status`. */
export function isPrescriptionActive(
  prescription: PrescriptionState,
  today: CalendarDate,
): boolean {
  if (prescription.status !== 'active' || prescription.entered_in_error) {
    return false;
  }
  const endDate = getCourseEndDate(prescription);
  return endDate === null || today <= endDate;
}
