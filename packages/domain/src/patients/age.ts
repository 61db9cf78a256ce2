import {addMonths, countDaysBetween, type CalendarDate} from '../time';

const ADULT_AGE_YEARS = 18;

interface Age {
  unit: 'days' | 'months' | 'years';
  count: number;
}

function countCompletedMonths(from: CalendarDate, to: CalendarDate): number {
  const [fromYear, fromMonth] = from.split('-').map(Number);
  const [toYear, toMonth] = to.split('-').map(Number);
  const monthCount = (toYear - fromYear) * 12 + toMonth - fromMonth;
  return addMonths(from, monthCount) > to ? monthCount - 1 : monthCount;
}

/** Returns the age on `date`: in days under 2 months, in months under 2 years. */
export function getAge(birthDate: CalendarDate, date: CalendarDate): Age {
  const monthCount = countCompletedMonths(birthDate, date);
  if (monthCount >= 24) {
    return {unit: 'years', count: Math.floor(monthCount / 12)};
  }
  if (monthCount >= 2) {
    return {unit: 'months', count: monthCount};
  }
  return {unit: 'days', count: Math.max(0, countDaysBetween(birthDate, date))};
}

export function isAdult(birthDate: CalendarDate, date: CalendarDate): boolean {
  return countCompletedMonths(birthDate, date) >= ADULT_AGE_YEARS * 12;
}
