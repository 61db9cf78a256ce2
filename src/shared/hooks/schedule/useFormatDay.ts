import type {CalendarDate} from '@chartwren/domain';
import {useFormatter} from '../useFormatter';
import {useToday} from '../useToday';

/** Returns a formatter for "Fri 8 Jan" that adds the year unless it is the current one. */
export function useFormatDay(): (date: CalendarDate) => string {
  const {formatDate} = useFormatter();
  const today = useToday();
  return date => {
    const text = formatDate(date, 'weekdayDayMonth');
    const year = date.slice(0, 4);
    return today.startsWith(year) ? text : `${text} ${year}`;
  };
}
